import { expect } from '@playwright/test';

import type { BuoyMarker } from '@/map/messages';
import { palettes } from '@/ui/palette';

import { CENTER, countPixels, expectColor, OPEN_PACIFIC, POLL_OPTIONS, test } from './fixtures';

const WHITE = '#FFFFFF';
const { lat, lon } = OPEN_PACIFIC;
const buoy: BuoyMarker = { id: '46042', lat, lon, heightMeters: 2, label: '2.0 m', isStale: false };
/** Inside a capsule, above its text. */
const CAPSULE_POINT = { x: CENTER.x + 10, y: CENTER.y - 9 };

test('a buoy dot has a 44 pt touch target', async ({ map, page }) => {
  await map.start({ lat, lon, zoom: 4 }, { buoys: [buoy] });
  await expectColor(page, WHITE);

  expect(await map.tap({ x: CENTER.x + 21, y: CENTER.y - 21 })).toEqual({
    type: 'buoyTapped',
    id: buoy.id,
  });
});

test('a tap beyond the touch target selects the water', async ({ map, page }) => {
  await map.start({ lat, lon, zoom: 4 }, { buoys: [buoy] });
  await expectColor(page, WHITE);

  expect(await map.tap({ x: CENTER.x + 25, y: CENTER.y })).toMatchObject({ type: 'pointTapped' });
});

test('a buoy capsule has a touch target 44 pt high', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { buoys: [buoy] });
  await expectColor(page, palettes.light.card, CAPSULE_POINT);

  expect(await map.tap({ x: CENTER.x + 28, y: CENTER.y + 21 })).toMatchObject({ id: buoy.id });
});

test('a stale buoy is muted', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { buoys: [{ ...buoy, isStale: true }] });

  await expectColor(page, palettes.light.controlFill, CAPSULE_POINT);
});

test('a selected buoy takes the accent colour', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { buoys: [buoy] });

  await map.updateScene({ selection: { kind: 'buoy', id: buoy.id } });

  await expectColor(page, palettes.light.accent, CAPSULE_POINT);
});

test('a live buoy wins over a stale one at the same position', async ({ map, page }) => {
  await map.start(OPEN_PACIFIC, { buoys: [{ ...buoy, id: 'stale', isStale: true }, buoy] });
  await expectColor(page, palettes.light.card, CAPSULE_POINT);

  expect(await map.tap(CENTER)).toMatchObject({ id: buoy.id });
});

test('a tap on overlapping blobs lists their reports, newest first', async ({ map, page }) => {
  const reports = [
    { id: 'newer', lat, lon, ageFraction: 0.1 },
    { id: 'older', lat: lat + 0.01, lon, ageFraction: 0.5 },
  ];
  await map.start(OPEN_PACIFIC, { reports });
  await expect
    .poll(() => countPixels(page, palettes.light.report), POLL_OPTIONS)
    .toBeGreaterThan(0);

  expect(await map.tap({ x: CENTER.x + 20, y: CENTER.y })).toEqual({
    type: 'reportsTapped',
    ids: ['newer', 'older'],
  });
});

test('a marker far from the centre of the globe lies where a tap resolves', async ({
  map,
  page,
}) => {
  const screenPoint = { x: 60, y: 540 };
  await map.start({ lat: 35, lon: -140, zoom: 1.8 });
  const point = await map.tapPoint(screenPoint);

  await map.updateScene({ selection: { kind: 'spot', point, modelPoint: null } });

  await expectColor(page, palettes.light.text, screenPoint, 6);
});
