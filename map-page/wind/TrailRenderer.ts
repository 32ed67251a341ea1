import type { Projection } from '../globe/projection';
import { PROJECTION_GLSL, setProjectionUniforms } from '../globe/projectionShader';
import { createContext, createTexture, releaseContext, resizeViewport } from '../webgl/context';
import { createProgram } from '../webgl/program';
import { NUMBERS_PER_TRAIL, POINTS_PER_TRAIL, type Trails } from './trails';

/** Each drawn point lies between two stored points. */
const DRAWN_POINT_COUNT = POINTS_PER_TRAIL - 1;
/** Two for each point, and a repeated first and last one that separate trails in the strip. */
const VERTICES_PER_TRAIL = DRAWN_POINT_COUNT * 2 + 2;

/** A faint dark edge keeps the white line readable on the pale colours of the scale. */
const EDGE_GLSL = 'const float EDGE_WIDTH = 1.0;';

const VERTEX_SHADER = `
${PROJECTION_GLSL}
${EDGE_GLSL}
uniform sampler2D u_points;
uniform float u_stepProgress;
uniform float u_lengthScale;
uniform float u_halfWidths[${DRAWN_POINT_COUNT}];
uniform float u_opacities[${DRAWN_POINT_COUNT}];
out float v_distance;
out float v_halfWidth;
out float v_opacity;

vec4 readPoint(int trail, int index) {
  return texelFetch(u_points, ivec2(index, trail), 0);
}

void main() {
  int trail = gl_VertexID / ${VERTICES_PER_TRAIL};
  int vertex = clamp(gl_VertexID % ${VERTICES_PER_TRAIL} - 1, 0, ${DRAWN_POINT_COUNT * 2 - 1});
  int index = vertex / 2;

  vec4 head = mix(readPoint(trail, 1), readPoint(trail, 0), u_stepProgress);
  vec3 point = mix(readPoint(trail, index + 1).xyz, readPoint(trail, index).xyz, u_stepProgress);
  vec3 projectedHead = projectVector(head.xyz);
  vec2 offset = projectVector(point).xy - projectedHead.xy;
  // Trails bend little, so one normal serves the whole trail.
  vec2 chord = projectVector(readPoint(trail, ${POINTS_PER_TRAIL - 1}).xyz).xy - projectedHead.xy;
  vec2 normal = vec2(-chord.y, chord.x) / max(length(chord), 1e-3);

  v_halfWidth = u_halfWidths[index];
  v_distance = (v_halfWidth + EDGE_WIDTH) * (vertex % 2 == 0 ? 1.0 : -1.0);
  float trailOpacity = head.w * smoothstep(0.05, 0.35, projectedHead.z);
  v_opacity = trailOpacity * u_opacities[index];
  vec2 position = projectedHead.xy + offset * u_lengthScale + normal * v_distance;
  gl_Position = vec4(trailOpacity > 0.0 ? position * 2.0 / u_viewportSize : vec2(0.0), 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = `
${EDGE_GLSL}
uniform float u_pixelRatio;
in float v_distance;
in float v_halfWidth;
in float v_opacity;
out vec4 fragmentColor;

void main() {
  float outside = abs(v_distance) - v_halfWidth;
  float line = clamp(0.5 - outside * u_pixelRatio, 0.0, 1.0);
  float edge = 0.22 * clamp(1.0 - outside / EDGE_WIDTH, 0.0, 1.0);
  fragmentColor = v_opacity * vec4(vec3(line), line + edge * (1.0 - line));
}
`;

/** Draws all trails with one call. A frame between two simulation steps uploads only uniforms. */
export class TrailRenderer {
  private readonly gl;
  private readonly program;

  constructor(
    canvas: HTMLCanvasElement,
    private readonly pixelRatio: number,
  ) {
    const gl = createContext(canvas);
    this.gl = gl;
    this.program = createProgram(gl, VERTEX_SHADER, FRAGMENT_SHADER);
    gl.useProgram(this.program.handle);
    gl.uniform1f(this.program.getUniform('u_pixelRatio'), pixelRatio);
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    createTexture(gl, gl.NEAREST);
  }

  uploadTrails({ points, profile }: Trails): void {
    const { gl, program } = this;
    const count = points.length / NUMBERS_PER_TRAIL;
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.RGBA32F,
      POINTS_PER_TRAIL,
      count,
      0,
      gl.RGBA,
      gl.FLOAT,
      points,
    );
    gl.uniform1fv(program.getUniform('u_halfWidths'), profile.halfWidths);
    gl.uniform1fv(program.getUniform('u_opacities'), profile.opacities);
  }

  /** `stepProgress` runs from 0, the previous step's positions, to 1, the uploaded ones. */
  drawTrails(trails: Trails, projection: Projection, stepProgress: number): void {
    const { gl, program } = this;
    resizeViewport(gl, projection, this.pixelRatio);
    setProjectionUniforms(program, projection);
    gl.uniform1f(program.getUniform('u_stepProgress'), stepProgress);
    gl.uniform1f(program.getUniform('u_lengthScale'), trails.globeRadius / projection.globeRadius);
    this.clear();
    const count = trails.points.length / NUMBERS_PER_TRAIL;
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, count * VERTICES_PER_TRAIL);
  }

  clear(): void {
    this.gl.clear(this.gl.COLOR_BUFFER_BIT);
  }

  destroy(): void {
    releaseContext(this.gl);
  }
}
