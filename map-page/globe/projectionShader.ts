import type { Program } from '../webgl/program';
import type { Projection } from './projection';

/** The GLSL counterpart of projection.ts. Offsets are CSS pixels from the screen centre, y up. */
export const PROJECTION_GLSL = `
uniform vec2 u_viewportSize;
uniform float u_globeRadius;
uniform float u_focalLength;
uniform float u_horizonRadius;
uniform mat3 u_cameraBasis;

// 1 at the centre of the globe's disc, 0 on the horizon and beyond it.
float getFacing(vec2 offset) {
  return sqrt(max(0.0, 1.0 - dot(offset, offset) / (u_horizonRadius * u_horizonRadius)));
}

vec3 unprojectOffset(vec2 offset) {
  float altitude = u_focalLength / u_globeRadius;
  float depth = altitude * (2.0 + altitude) / (1.0 + altitude + getFacing(offset));
  return u_cameraBasis * vec3(offset * depth / u_focalLength, 1.0 + altitude - depth);
}

// The z component is negative behind the horizon.
vec3 projectVector(vec3 vector) {
  vec3 local = vector * u_cameraBasis;
  float scale = u_focalLength * u_globeRadius / (u_focalLength + u_globeRadius * (1.0 - local.z));
  float horizon = u_globeRadius / (u_globeRadius + u_focalLength);
  return vec3(local.xy * scale, (local.z - horizon) / (1.0 - horizon));
}
`;

export function setProjectionUniforms({ gl, getUniform }: Program, projection: Projection): void {
  const { width, height, east, north, up } = projection;
  gl.uniform2f(getUniform('u_viewportSize'), width, height);
  gl.uniform1f(getUniform('u_globeRadius'), projection.globeRadius);
  gl.uniform1f(getUniform('u_focalLength'), projection.focalLength);
  gl.uniform1f(getUniform('u_horizonRadius'), projection.horizonRadius);
  gl.uniformMatrix3fv(getUniform('u_cameraBasis'), false, [...east, ...north, ...up]);
}
