import { expect, type Page } from '@playwright/test';

import { palettes } from '@/ui/palette';
import { getHeightColor } from '@/waves/heightScale';

import {
  CENTER,
  countPixels,
  expectColor,
  NEVADA_DESERT,
  OPEN_PACIFIC,
  POLL_OPTIONS,
  readPixels,
  test,
} from './fixtures';
import { createUniformTextures } from './textures';

const textures = createUniformTextures(2);
const SEA_COLOR = getHeightColor(2);
const SAMPLE_SIZE = 100;
const OBSERVATION_MS = 1000;

async function waitForTrails(page: Page): Promise<void> {
  await expectColor(page, SEA_COLOR, { x: 1, y: 1 });
  await expect
    .poll(() => countPixels(page, SEA_COLOR, CENTER, SAMPLE_SIZE), POLL_OPTIONS)
    .toBeLessThan(SAMPLE_SIZE * SAMPLE_SIZE - 100);
}

/** Returns the draw calls of the wave, wind and basemap canvases during one observation. */
function countDrawCalls(page: Page): Promise<number[]> {
  return page.evaluate(async (duration) => {
    const counts = [0, 0, 0];
    document.querySelectorAll('canvas').forEach((canvas, index) => {
      const gl = canvas.getContext('webgl2')!;
      const drawArrays = gl.drawArrays.bind(gl);
      gl.drawArrays = (...parameters) => {
        counts[index]!++;
        drawArrays(...parameters);
      };
    });
    await new Promise((resolve) => setTimeout(resolve, duration));
    await new Promise(requestAnimationFrame);
    return counts;
  }, OBSERVATION_MS);
}

test('particles move', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, windMode: 'particles' });
  await waitForTrails(page);
  const firstFrame = await readPixels(page, CENTER, 40);

  await expect.poll(() => readPixels(page, CENTER, 40), POLL_OPTIONS).not.toEqual(firstFrame);
});

test('particles repaint only the wind canvas', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, windMode: 'particles' });
  await waitForTrails(page);

  await expect(async () => {
    const [waveCount, windCount, basemapCount] = await countDrawCalls(page);
    expect({ waveCount, basemapCount }).toEqual({ waveCount: 0, basemapCount: 0 });
    expect(windCount).toBeGreaterThan(0);
  }).toPass(POLL_OPTIONS);
});

test('land hides the particles', async ({ map, page }) => {
  await map.start(NEVADA_DESERT, { textures, windMode: 'particles' });
  await map.takeMessage('texturesDrawn');

  await expectColor(page, palettes.light.mapLand, CENTER, SAMPLE_SIZE);
});

test('turning the wind off clears it', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, windMode: 'particles' });
  await waitForTrails(page);

  await map.updateScene({ windMode: 'off' });

  await expectColor(page, SEA_COLOR, CENTER, SAMPLE_SIZE);
});

test('a paused map draws no frames', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, windMode: 'particles' });
  await waitForTrails(page);

  await map.updateScene({ isPaused: true });

  await expect.poll(() => countDrawCalls(page), POLL_OPTIONS).toEqual([0, 0, 0]);
});

test('a paused map still draws new waves, which show above a tall sheet', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, isPaused: true });

  await expect
    .poll(() => countPixels(page, SEA_COLOR, CENTER, 20), POLL_OPTIONS)
    .toBeGreaterThan(300);
});

test('arrows are static', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures, windMode: 'arrows' });
  await waitForTrails(page);

  await expect.poll(() => countDrawCalls(page), POLL_OPTIONS).toEqual([0, 0, 0]);
});
