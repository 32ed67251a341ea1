import { expect } from '@playwright/test';

import type { AppMessage } from '@/map/messages';
import { getHeightColor } from '@/waves/heightScale';

import { expectColor, OPEN_PACIFIC, POLL_OPTIONS, test } from './fixtures';
import { createUniformTextures } from './textures';

test('reports that WebGL is unavailable', async ({ map, page }) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');

  await map.start(OPEN_PACIFIC);

  expect(await map.takeMessage('webglUnavailable', 'cameraChanged')).toEqual({
    type: 'webglUnavailable',
  });
});

const LOSE_CONTEXTS = `document.querySelectorAll('canvas').forEach((canvas) =>
  canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext())`;

test('redraws after losing its WebGL contexts', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures: createUniformTextures(2) });
  await map.takeMessage('texturesDrawn');

  await page.evaluate(LOSE_CONTEXTS);

  await map.takeMessage('texturesDrawn');
  await expectColor(page, getHeightColor(2));
});

test('reports a context that cannot be replaced', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC);
  await map.takeMessage('cameraChanged');

  await page.evaluate(`${LOSE_CONTEXTS}; HTMLCanvasElement.prototype.getContext = () => null`);

  expect(await map.takeMessage('contextLost', 'cameraChanged')).toEqual({ type: 'contextLost' });
});

test('carries out a camera move that arrives while it has no contexts', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC);
  await map.takeMessage('cameraChanged');
  const move: AppMessage = { type: 'moveCamera', point: { lat: 0, lon: -20 }, zoom: 6 };
  await page.evaluate((data) => {
    const sendMove = () => window.dispatchEvent(new MessageEvent('message', { data }));
    const options = { capture: true, once: true };
    window.addEventListener('webglcontextlost', () => setTimeout(sendMove), options);
  }, JSON.stringify(move));

  await page.evaluate(LOSE_CONTEXTS);

  await expect
    .poll(() => map.messages.at(-1), POLL_OPTIONS)
    .toMatchObject({ camera: { lon: expect.closeTo(-20), zoom: expect.closeTo(6) } });
});
