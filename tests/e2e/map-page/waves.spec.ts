import { expect } from '@playwright/test';

import { palettes } from '@/ui/palette';
import { getHeightColor } from '@/waves/heightScale';

import { CENTER, expectColor, NEVADA_DESERT, OPEN_PACIFIC, test } from './fixtures';
import { createTextures, createUniformTextures } from './textures';

const twoMeterTextures = createUniformTextures(2);

test('colours the sea by wave height', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures: twoMeterTextures });

  expect(await map.takeMessage('texturesDrawn')).toMatchObject({ id: twoMeterTextures.id });
  await expectColor(page, getHeightColor(2));
});

test('draws water without data in the neutral colour', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures: createTextures('ice', { getHeight: () => null }) });
  await map.takeMessage('texturesDrawn');

  await expectColor(page, palettes.light.mapWaterWithoutData);
});

test('interpolates values, not colours, between cells', async ({ map, page }) => {
  const textures = createTextures('step', { getHeight: ({ lon }) => (lon <= -130 ? 1 : 5) });
  await map.start({ lat: 10, lon: -129.875, zoom: 11 }, { textures });

  await expectColor(page, getHeightColor(3));
});

for (const lon of [0, 180]) {
  test(`has no seam at longitude ${lon}`, async ({ map, page }) => {
    await map.start({ lat: -40, lon, zoom: 8 }, { textures: twoMeterTextures });

    await expectColor(page, getHeightColor(2), CENTER, 60);
  });
}

test('fills a resized screen', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures: twoMeterTextures });
  await map.takeMessage('texturesDrawn');

  await page.setViewportSize({ width: 700, height: 500 });

  await expectColor(page, getHeightColor(2), { x: 690, y: 490 });
});

test('draws a lake as water without data', async ({ map, page }) => {
  await map.start({ lat: -1.2, lon: 33, zoom: 6 }, { textures: twoMeterTextures });
  await map.takeMessage('texturesDrawn');

  await expectColor(page, palettes.light.mapWaterWithoutData, { x: CENTER.x, y: CENTER.y - 30 });
});

test('recolours the land when the colour scheme changes', async ({ map, page }) => {
  await map.start(NEVADA_DESERT);
  await expectColor(page, palettes.light.mapLand);

  await map.updateScene({ colorScheme: 'dark' });

  await expectColor(page, palettes.dark.mapLand);
});

test('cross-fades through the heights between two steps', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { textures: createUniformTextures(1), isMotionReduced: false });
  await map.takeMessage('texturesDrawn');
  await page.evaluate('performance.now = () => 1e6');
  await map.updateScene({ textures: createUniformTextures(5) });
  await map.takeMessage('texturesDrawn');

  await page.evaluate('performance.now = () => 1e6 + 150');

  await expectColor(page, getHeightColor(3));
});

test('ends on the last of several quick steps', async ({ map, page }) => {
  const steps = [3, 4, 5, 6].map(createUniformTextures);
  await map.start(OPEN_PACIFIC, { textures: twoMeterTextures, isMotionReduced: false });

  for (const textures of steps) await map.updateScene({ textures });

  await expectColor(page, getHeightColor(6));
});

const { height } = createUniformTextures(5);
const invalidHeightTextures = {
  'a corrupt PNG': { ...height, pngBase64: Buffer.from('<html>').toString('base64') },
  'a truncated PNG': { ...height, pngBase64: height.pngBase64.slice(0, 2000) },
  'a PNG of the wrong size': { ...height, layout: { ...height.layout, rowCount: 361 } },
};
for (const [description, invalidHeight] of Object.entries(invalidHeightTextures)) {
  test(`keeps the last layer after ${description}`, async ({ map, page }) => {
    await map.start(OPEN_PACIFIC, { textures: twoMeterTextures });
    await map.takeMessage('texturesDrawn');

    await map.updateScene({ textures: { ...twoMeterTextures, id: 'bad', height: invalidHeight } });

    expect(await map.takeMessage('texturesInvalid', 'texturesDrawn')).toEqual({
      type: 'texturesInvalid',
      id: 'bad',
    });
    await expectColor(page, getHeightColor(2));
  });
}

test('answers sampleTextures before the first frame', async ({ map }) => {
  await map.start(OPEN_PACIFIC, { textures: twoMeterTextures });

  expect(await map.request('sampleTextures', { lat: 10.1, lon: -130.2 })).toEqual({
    point: { lat: 10, lon: -130.25 },
    hs: 2,
    wind: { speed: 10, direction: 270 },
  });
});
