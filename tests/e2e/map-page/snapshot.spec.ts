import { expect } from '@playwright/test';

import type { AppMessage, SnapshotRequest } from '@/map/messages';
import { palettes } from '@/ui/palette';
import { getHeightColor } from '@/waves/heightScale';

import {
  CENTER,
  countPixels,
  expectColor,
  NEVADA_DESERT,
  OPEN_PACIFIC,
  readPixels,
  test,
} from './fixtures';
import type { MapPageHarness } from './MapPageHarness';
import { createUniformTextures } from './textures';

const textures = createUniformTextures(2);
const request: SnapshotRequest = {
  camera: OPEN_PACIFIC,
  textures,
  colorScheme: 'light',
  width: 390,
  height: 844,
  pixelRatio: 1,
  bottomInset: 0,
  marker: null,
};

/** Replaces the map with its snapshot, so that the pixel helpers can read it. */
async function showSnapshot(map: MapPageHarness, changes: Partial<SnapshotRequest>) {
  const dataUrl = await map.request('snapshot', { ...request, ...changes });
  await map.page.setContent(`<body style="margin: 0"><img src="${dataUrl}"></body>`);
}

test('has the requested size in pixels', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures });

  await showSnapshot(map, { width: 360, height: 450, pixelRatio: 3 });

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1080);
  await expect(page.locator('img')).toHaveJSProperty('naturalHeight', 1350);
});

test('shows waves with wind trails while the map is paused', async ({ map, page }) => {
  await map.start(NEVADA_DESERT, { textures, isPaused: true });

  await showSnapshot(map, {});

  const seaFraction = (await countPixels(page, getHeightColor(2), CENTER, 100)) / 100 ** 2;
  expect(seaFraction).toBeGreaterThan(0.3);
  expect(seaFraction).toBeLessThan(0.95);
});

test('draws the requested step instead of the visible one', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures });

  await showSnapshot(map, { textures: createUniformTextures(5) });

  expect(await countPixels(page, getHeightColor(5), CENTER, 100)).toBeGreaterThan(0.3 * 100 ** 2);
});

test('leaves out report blobs', async ({ map, page }) => {
  const reports = [{ id: 'report', ...NEVADA_DESERT, ageFraction: 0 }];
  await map.start(NEVADA_DESERT, { textures, reports });

  await showSnapshot(map, { camera: NEVADA_DESERT });

  await expectColor(page, palettes.light.mapLand, CENTER, 40);
});

test('places no label across its edge', async ({ map, page }) => {
  const camera = { lat: 51.2, lon: 7.2, zoom: 7 };
  await map.start(camera, { textures });

  await showSnapshot(map, { camera, width: 300, height: 300 });

  const pixels = await readPixels(page, { x: 150, y: 150 }, 300);
  const textIndexes = pixels.flatMap(([red], index) => (red < 130 ? [index] : []));
  const isOnEdge = (index: number) =>
    [index % 300, Math.floor(index / 300)].some((offset) => offset < 2 || offset >= 298);
  expect(textIndexes.length).toBeGreaterThan(100);
  expect(textIndexes.filter(isOnEdge)).toEqual([]);
});

test('centres its marker above the bottom inset', async ({ map, page }) => {
  await map.start(NEVADA_DESERT, { textures });

  await showSnapshot(map, { marker: OPEN_PACIFIC, bottomInset: 300 });

  await expectColor(page, palettes.light.text, { x: CENTER.x, y: CENTER.y - 150 });
});

test('leaves the visible map where it is', async ({ map, page }) => {
  await map.start(NEVADA_DESERT, { textures });
  await map.takeMessage('cameraChanged');

  await map.request('snapshot', request);

  await expectColor(page, palettes.light.mapLand);
  expect(map.messages.map(({ type }) => type)).not.toContain('cameraChanged');
});

test('simultaneous requests leave the visible map its WebGL contexts', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures });
  await map.takeMessage('texturesDrawn');
  const visibleCanvas = await page.locator('canvas').first().elementHandle();
  // Chromium allows 16 contexts, and each map takes 3.
  const requests = Array.from({ length: 5 }, (_, requestId): AppMessage => ({
    type: 'request',
    requestId,
    name: 'snapshot',
    input: { ...request, width: 100, height: 100 },
  }));

  await map.send(...requests);
  await Promise.all(requests.map(() => map.takeMessage('reply')));

  expect(await visibleCanvas?.evaluate((canvas) => canvas.isConnected)).toBe(true);
});

test('fails when its wave canvas loses the WebGL context', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures });
  await map.takeMessage('texturesDrawn');
  await page.evaluate(`new MutationObserver(([{ addedNodes: [container] }]) => {
    container?.querySelector('canvas').getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
  }).observe(document.body, { childList: true })`);

  await expect(map.request('snapshot', request)).rejects.toThrow('lost a WebGL context');
});
