import { expect } from '@playwright/test';

import { getDistanceMeters } from '@/geo/coordinates';
import { palettes } from '@/ui/palette';
import { getHeightColor } from '@/waves/heightScale';

import { CENTER, expectColor, OPEN_PACIFIC, test } from './fixtures';
import { createUniformTextures } from './textures';

const SHEET_INSETS = { top: 100, bottom: 444 };
const CENTER_ABOVE_SHEET = { x: CENTER.x, y: 250 };
/** Longer than the page waits for a second tap. */
const TAP_TIMEOUT_MS = 1000;

test('a tap on the sea reports its position', async ({ map }) => {
  await map.start(OPEN_PACIFIC);

  expect(await map.tap(CENTER)).toEqual({
    type: 'pointTapped',
    point: { lat: expect.closeTo(10), lon: expect.closeTo(-130) },
  });
});

test('an estuary is drawn as water', async ({ map, page }) => {
  const columbiaRiver = { lat: 46.222, lon: -123.87, zoom: 10 };
  await map.start(columbiaRiver, { textures: createUniformTextures(2) });
  await expectColor(page, palettes.light.mapLand, { x: 380, y: 250 });

  await expectColor(page, getHeightColor(2));
});

test('a tap past the antimeridian has a wrapped longitude', async ({ map }) => {
  await map.start({ lat: 0, lon: 179.9, zoom: 6 });

  expect(await map.tap({ x: CENTER.x + 91, y: CENTER.y })).toMatchObject({
    point: { lon: expect.closeTo(-179.1, 1) },
  });
});

test('a tap in space is ignored', async ({ map, page }) => {
  await map.start({ lat: 0, lon: -130, zoom: 1 });
  await page.touchscreen.tap(CENTER.x, 20);
  await page.waitForTimeout(TAP_TIMEOUT_MS);

  expect(await map.tap(CENTER)).toMatchObject({ point: { lat: expect.closeTo(0) } });
});

test('a double tap zooms without selecting', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC);
  await map.takeMessage('cameraChanged');

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  expect((await map.takeMessage('cameraChanged')).camera.zoom).toBeCloseTo(9);
  await page.waitForTimeout(TAP_TIMEOUT_MS);
  expect(map.messages).toEqual([]);
});

for (const isMotionReduced of [true, false]) {
  test(`moveCamera centres between the insets, isMotionReduced ${isMotionReduced}`, async ({
    map,
  }) => {
    const point = { lat: 50, lon: -30 };
    await map.start(OPEN_PACIFIC, { insets: SHEET_INSETS, isMotionReduced });
    await map.takeMessage('cameraChanged');

    await map.send({ type: 'moveCamera', point, zoom: 8 });
    await map.takeMessage('cameraChanged');

    expect(getDistanceMeters(await map.tapPoint(CENTER_ABOVE_SHEET), point)).toBeLessThan(500);
  });
}

test('a small globe opens on its camera far from the equator', async ({ map }) => {
  const camera = { lat: 55, lon: -30, zoom: 1 };

  await map.start(camera);

  expect((await map.takeMessage('cameraChanged')).camera).toEqual({
    lat: expect.closeTo(55),
    lon: expect.closeTo(-30),
    zoom: expect.closeTo(1),
  });
});

test('a moveCamera that precedes the style reaches its point', async ({ map }) => {
  const point = { lat: 55, lon: -30 };

  await map.start(OPEN_PACIFIC, {}, [{ type: 'moveCamera', point, zoom: 1 }]);
  await map.takeMessage('cameraChanged');

  expect(getDistanceMeters(await map.tapPoint(CENTER), point)).toBeLessThan(500);
});

test('revealPoint pans to a point under the sheet', async ({ map }) => {
  const point = { lat: 9.5, lon: -130 };
  await map.start(OPEN_PACIFIC, { insets: SHEET_INSETS });

  await map.send({ type: 'revealPoint', point });

  expect(getDistanceMeters(await map.tapPoint(CENTER_ABOVE_SHEET), point)).toBeLessThan(500);
});

test('revealPoint reaches a point on the far side of a small globe', async ({ map }) => {
  const point = { lat: 20, lon: 65 };
  await map.start({ lat: 0, lon: -130, zoom: 1.5 }, { insets: SHEET_INSETS });

  await map.send({ type: 'revealPoint', point });

  expect(getDistanceMeters(await map.tapPoint(CENTER_ABOVE_SHEET), point)).toBeLessThan(100_000);
});

test('revealPoint leaves a visible point where it is', async ({ map }) => {
  await map.start(OPEN_PACIFIC, { insets: SHEET_INSETS });

  await map.send({ type: 'revealPoint', point: { lat: 10.3, lon: -130.1 } });

  expect(getDistanceMeters(await map.tapPoint(CENTER), OPEN_PACIFIC)).toBeLessThan(1);
});

test('revealPoint lets a flight finish', async ({ map }) => {
  const point = { lat: 0, lon: -20 };
  await map.start(OPEN_PACIFIC, { isMotionReduced: false });
  await map.takeMessage('cameraChanged');

  await map.send({ type: 'moveCamera', point, zoom: 10 });
  await map.send({ type: 'revealPoint', point });

  expect((await map.takeMessage('cameraChanged')).camera.zoom).toBeCloseTo(10);
});
