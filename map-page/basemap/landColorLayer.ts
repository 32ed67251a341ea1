import type { CustomLayerInterface } from 'maplibre-gl';

import { palettes, type ColorScheme } from '@/ui/palette';

import { ATMOSPHERE_GLSL, setAtmosphereUniforms } from '../globe/atmosphere';
import type { Projection } from '../globe/projection';
import { PROJECTION_GLSL, setProjectionUniforms } from '../globe/projectionShader';
import {
  createProgram,
  setColorUniform,
  VIEWPORT_VERTEX_SHADER,
  type Program,
} from '../webgl/program';

const FRAGMENT_SHADER = `
${PROJECTION_GLSL}
${ATMOSPHERE_GLSL}
uniform vec3 u_landColor;
in vec2 v_position;
out vec4 fragmentColor;

void main() {
  fragmentColor = vec4(applyHaze(u_landColor, v_position * u_viewportSize), 1.0);
}
`;

/**
 * Returns a layer that repaints what is drawn so far in the land colour. Unlike a fill layer, it
 * gives the land the same haze near the horizon as the water.
 */
export function createLandColorLayer(
  getState: () => { projection: Projection; colorScheme: ColorScheme },
): CustomLayerInterface {
  let program: Program | undefined;
  return {
    id: 'landColor',
    type: 'custom',
    render(gl) {
      const { projection, colorScheme } = getState();
      program ??= createProgram(gl, VIEWPORT_VERTEX_SHADER, FRAGMENT_SHADER);
      gl.useProgram(program.handle);
      setProjectionUniforms(program, projection);
      setAtmosphereUniforms(program, colorScheme);
      setColorUniform(program, 'u_landColor', palettes[colorScheme].mapLand);
      gl.blendFunc(gl.DST_ALPHA, gl.ZERO);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    },
  };
}
