import { rgb } from 'd3-color';

export interface Program {
  gl: WebGL2RenderingContext;
  handle: WebGLProgram;
  getUniform(name: string): WebGLUniformLocation | null;
}

const SHADER_HEADER = '#version 300 es\nprecision highp float;\nprecision highp sampler2D;\n';

/** Covers the viewport when drawn as 3 vertices. `v_position` runs from -0.5 to 0.5, y up. */
export const VIEWPORT_VERTEX_SHADER = `
out vec2 v_position;
void main() {
  v_position = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.0 - 0.5;
  gl_Position = vec4(v_position * 2.0, 0.0, 1.0);
}
`;

export function createProgram(
  gl: WebGL2RenderingContext,
  vertexSource: string,
  fragmentSource: string,
): Program {
  const handle = gl.createProgram();
  const shaders = [
    compileShader(gl, gl.VERTEX_SHADER, vertexSource),
    compileShader(gl, gl.FRAGMENT_SHADER, fragmentSource),
  ];
  shaders.forEach((shader) => gl.attachShader(handle, shader));
  gl.linkProgram(handle);
  if (!gl.getProgramParameter(handle, gl.LINK_STATUS)) {
    const logs = [gl.getProgramInfoLog(handle), ...shaders.map((s) => gl.getShaderInfoLog(s))];
    throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
  }

  const locations: Record<string, WebGLUniformLocation | null> = {};
  return {
    gl,
    handle,
    getUniform: (name) => (locations[name] ??= gl.getUniformLocation(handle, name)),
  };
}

function compileShader(gl: WebGL2RenderingContext, type: GLenum, source: string): WebGLShader {
  const shader = gl.createShader(type)!;
  gl.shaderSource(shader, SHADER_HEADER + source);
  gl.compileShader(shader);
  return shader;
}

export function setColorUniform({ gl, getUniform }: Program, name: string, color: string): void {
  const { r, g, b } = rgb(color);
  gl.uniform3f(getUniform(name), r / 255, g / 255, b / 255);
}
