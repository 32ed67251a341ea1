import { palettes, type ColorScheme } from '@/ui/palette';
import { HEIGHT_STOPS, MAX_SCALE_METERS } from '@/waves/heightScale';

import { setAtmosphereUniforms } from '../globe/atmosphere';
import type { Projection } from '../globe/projection';
import { setProjectionUniforms } from '../globe/projectionShader';
import { MAX_GAP, type Field } from '../textures/field';
import { createContext, createTexture, releaseContext, resizeViewport } from '../webgl/context';
import { createProgram, setColorUniform, VIEWPORT_VERTEX_SHADER } from '../webgl/program';
import { WAVE_FRAGMENT_SHADER } from './waveShader';

const COLOR_RAMP_WIDTH = 1024;
const COLOR_RAMP_UNIT = 2;

const EMPTY_FIELD: Field = {
  layout: {
    columnCount: 1,
    rowCount: 1,
    west: 0,
    north: 90,
    spacingDegrees: 360,
    scale: 1,
    offset: 0,
  },
  stride: 2,
  texels: Float32Array.of(0, MAX_GAP),
};

/** Draws space, the atmosphere and the water. It holds two fields: the current and the previous. */
export class WaveLayer {
  readonly canvas = document.createElement('canvas');
  private readonly gl = createContext(this.canvas);
  private readonly program = createProgram(this.gl, VIEWPORT_VERTEX_SHADER, WAVE_FRAGMENT_SHADER);
  private previous = this.createSlot(0);
  private current = this.createSlot(1);

  constructor(private readonly pixelRatio: number) {
    const { gl, program } = this;
    gl.useProgram(program.handle);
    gl.activeTexture(gl.TEXTURE0 + COLOR_RAMP_UNIT);
    createTexture(gl, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, drawColorRamp());
    gl.uniform1i(program.getUniform('u_colorRamp'), COLOR_RAMP_UNIT);
    this.pushField(null);
  }

  /** Makes `field` the current field and the current field the previous one. */
  pushField(field: Field | null): void {
    const { gl } = this;
    const { layout, texels } = field ?? EMPTY_FIELD;
    [this.previous, this.current] = [this.current, { unit: this.previous.unit, layout }];
    gl.activeTexture(gl.TEXTURE0 + this.current.unit);
    const { columnCount, rowCount } = layout;
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RG16F, columnCount, rowCount, 0, gl.RG, gl.FLOAT, texels);
  }

  /** `fadeProgress` is 0 for the previous field and 1 for the current one. */
  draw(projection: Projection, colorScheme: ColorScheme, fadeProgress: number): void {
    const { gl, program, previous, current } = this;
    resizeViewport(gl, projection, this.pixelRatio);
    setProjectionUniforms(program, projection);
    setAtmosphereUniforms(program, colorScheme);
    setColorUniform(program, 'u_neutralColor', palettes[colorScheme].mapWaterWithoutData);
    gl.uniform1f(program.getUniform('u_fadeProgress'), fadeProgress);
    for (const [name, { unit, layout }] of Object.entries({ previous, current })) {
      const { west, north, spacingDegrees } = layout;
      gl.uniform1i(program.getUniform(`u_${name}Field`), unit);
      gl.uniform3f(program.getUniform(`u_${name}Layout`), west, north, spacingDegrees);
    }
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }

  destroy(): void {
    releaseContext(this.gl);
  }

  private createSlot(unit: number) {
    this.gl.activeTexture(this.gl.TEXTURE0 + unit);
    createTexture(this.gl, this.gl.LINEAR);
    return { unit, layout: EMPTY_FIELD.layout };
  }
}

function drawColorRamp(): ImageData {
  const context = new OffscreenCanvas(COLOR_RAMP_WIDTH, 1).getContext('2d', {
    willReadFrequently: true,
  })!;
  const gradient = context.createLinearGradient(0, 0, COLOR_RAMP_WIDTH, 0);
  HEIGHT_STOPS.forEach(({ meters, color }) =>
    gradient.addColorStop(meters / MAX_SCALE_METERS, color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, COLOR_RAMP_WIDTH, 1);
  return context.getImageData(0, 0, COLOR_RAMP_WIDTH, 1);
}
