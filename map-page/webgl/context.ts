import type { Projection } from '../globe/projection';

export function createContext(canvas: HTMLCanvasElement): WebGL2RenderingContext {
  const gl = canvas.getContext('webgl2', { antialias: false, depth: false });
  if (!gl) throw new Error('WebGL2 context creation failed.');
  return gl;
}

/** Frees the GPU memory at once; browsers cap the number of live contexts. */
export function releaseContext(gl: WebGL2RenderingContext): void {
  gl.getExtension('WEBGL_lose_context')?.loseContext();
}

export function resizeViewport(
  gl: WebGL2RenderingContext,
  projection: Projection,
  pixelRatio: number,
): void {
  const width = Math.round(projection.width * pixelRatio);
  const height = Math.round(projection.height * pixelRatio);
  if (gl.canvas.width === width && gl.canvas.height === height) return;
  gl.canvas.width = width;
  gl.canvas.height = height;
  gl.viewport(0, 0, width, height);
}

/** Creates a texture without mipmaps and leaves it bound to the active texture unit. */
export function createTexture(gl: WebGL2RenderingContext, filter: GLenum): WebGLTexture {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, filter);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, filter);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}
