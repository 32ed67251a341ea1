import { palettes, type ColorScheme } from '@/ui/palette';

import { setColorUniform, type Program } from '../webgl/program';

const ATMOSPHERE_COLORS: Record<ColorScheme, string> = { light: '#FFFFFF', dark: '#5AA2F0' };

/** Shared by the water and the land, so that both take the same haze. Needs PROJECTION_GLSL. */
export const ATMOSPHERE_GLSL = `
uniform vec3 u_spaceColor;
uniform vec3 u_atmosphereColor;

vec3 applyHaze(vec3 surfaceColor, vec2 offset) {
  float grazing = 1.0 - getFacing(offset);
  float grazingSquared = grazing * grazing;
  return mix(surfaceColor, u_atmosphereColor, 0.5 * grazingSquared * grazingSquared);
}

vec3 getSkyColor(vec2 offset) {
  float altitude = max(0.0, length(offset) / u_horizonRadius - 1.0);
  float glow = 0.42 * exp(-altitude * 55.0) + 0.2 * exp(-altitude * 7.0);
  return mix(u_spaceColor, u_atmosphereColor, glow);
}
`;

export function setAtmosphereUniforms(program: Program, colorScheme: ColorScheme): void {
  setColorUniform(program, 'u_spaceColor', palettes[colorScheme].mapSpace);
  setColorUniform(program, 'u_atmosphereColor', ATMOSPHERE_COLORS[colorScheme]);
}
