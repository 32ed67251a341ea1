import { MAX_SCALE_METERS } from '@/waves/heightScale';

import { ATMOSPHERE_GLSL } from '../globe/atmosphere';
import { PROJECTION_GLSL } from '../globe/projectionShader';
import { COVERAGE_FADE } from '../textures/field';

export const WAVE_FRAGMENT_SHADER = `
${PROJECTION_GLSL}
${ATMOSPHERE_GLSL}
uniform sampler2D u_colorRamp;
uniform sampler2D u_previousField;
uniform sampler2D u_currentField;
// West, north and spacing of each field, in degrees.
uniform vec3 u_previousLayout;
uniform vec3 u_currentLayout;
uniform float u_fadeProgress;
uniform vec3 u_neutralColor;
in vec2 v_position;
out vec4 fragmentColor;

// Returns height and coverage by a cubic B-spline, evaluated as 4 bilinear reads.
vec2 sampleField(sampler2D field, vec3 fieldLayout, vec2 lonLat) {
  vec2 position = vec2(lonLat.x - fieldLayout.x, fieldLayout.y - lonLat.y) / fieldLayout.z;
  vec2 cell = floor(position);
  vec2 t = position - cell;
  vec2 s = 1.0 - t;
  vec2 weight1 = 2.0 / 3.0 - 0.5 * t * t * (2.0 - t);
  vec2 weight3 = t * t * t / 6.0;
  vec2 lowWeight = s * s * s / 6.0 + weight1;
  vec2 size = vec2(textureSize(field, 0));
  vec2 low = (cell - 0.5 + weight1 / lowWeight) / size;
  vec2 high = (cell + 1.5 + weight3 / (1.0 - lowWeight)) / size;
  vec2 texel = mix(
    mix(textureLod(field, high, 0.0).rg, textureLod(field, vec2(low.x, high.y), 0.0).rg, lowWeight.x),
    mix(textureLod(field, vec2(high.x, low.y), 0.0).rg, textureLod(field, low, 0.0).rg, lowWeight.x),
    lowWeight.y
  );
  float coverage = 1.0 - smoothstep(float(${COVERAGE_FADE.startGap}), float(${COVERAGE_FADE.endGap}), texel.g);
  return vec2(texel.r, coverage);
}

vec3 getWaterColor(vec2 offset) {
  vec3 vector = unprojectOffset(offset);
  vec2 lonLat = degrees(vec2(atan(vector.x, vector.z), atan(vector.y, length(vector.xz))));
  vec2 wave = sampleField(u_currentField, u_currentLayout, lonLat);
  if (u_fadeProgress < 1.0) {
    // Weighted by coverage, so that water without data does not count as a flat sea.
    vec2 previous = sampleField(u_previousField, u_previousLayout, lonLat);
    vec2 weights = vec2(previous.y * (1.0 - u_fadeProgress), wave.y * u_fadeProgress);
    float coverage = weights.x + weights.y;
    wave = vec2(dot(weights, vec2(previous.x, wave.x)) / max(coverage, 1e-4), coverage);
  }
  vec3 waveColor = textureLod(u_colorRamp, vec2(wave.x / float(${MAX_SCALE_METERS}), 0.5), 0.0).rgb;
  return mix(u_neutralColor, waveColor, wave.y);
}

void main() {
  vec2 offset = v_position * u_viewportSize;
  float globeAlpha = clamp(u_horizonRadius - length(offset) + 0.5, 0.0, 1.0);
  vec3 color = vec3(0.0);
  if (globeAlpha > 0.0) color = applyHaze(getWaterColor(offset), offset);
  if (globeAlpha < 1.0) color = mix(getSkyColor(offset), color, globeAlpha);
  // Interleaved gradient noise hides the 8-bit steps of slow gradients.
  float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
  fragmentColor = vec4(color + (noise - 0.5) / 255.0, 1.0);
}
`;
