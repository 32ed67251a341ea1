import type { Camera } from '@/map/messages';

import { getVisibleBounds } from '../../map-page/globe/bounds';
import {
  createProjection,
  projectVector,
  toVector,
  unprojectPoint,
} from '../../map-page/globe/projection';

const createPhoneProjection = (camera: Camera) => createProjection(camera, 390, 844);

describe('projection', () => {
  const projection = createPhoneProjection({ lat: 40, lon: -150, zoom: 1 });

  test('projectVector inverts unprojectPoint', () => {
    const actual = projectVector(projection, unprojectPoint(projection, { x: 80, y: 500 })!);

    expect(actual).toEqual({ x: expect.closeTo(80), y: expect.closeTo(500) });
  });

  test('a point behind the globe has no screen position', () => {
    expect(projectVector(projection, toVector({ lat: -40, lon: 30 }))).toBeNull();
  });

  test('a point in space has no position on the globe', () => {
    expect(unprojectPoint(projection, { x: 195, y: 10 })).toBeNull();
  });
});

describe('getVisibleBounds', () => {
  test('west exceeds east across the antimeridian', () => {
    const bounds = getVisibleBounds(createPhoneProjection({ lat: 0, lon: 180, zoom: 6 }));

    expect(bounds).toMatchObject({
      west: expect.closeTo(177.85, 1),
      east: expect.closeTo(-177.85, 1),
    });
  });

  test('spans all longitudes when a pole is visible', () => {
    const bounds = getVisibleBounds(createPhoneProjection({ lat: -60, lon: 20, zoom: 1 }));

    expect(bounds).toMatchObject({ west: -180, east: 180, south: -90 });
  });

  test('ends at the horizon when the whole globe is visible', () => {
    const bounds = getVisibleBounds(createPhoneProjection({ lat: 0, lon: 0, zoom: 1 }));

    const horizon = 84.6;
    expect(bounds).toEqual({
      west: expect.closeTo(-horizon, 0),
      south: expect.closeTo(-horizon, 0),
      east: expect.closeTo(horizon, 0),
      north: expect.closeTo(horizon, 0),
    });
  });
});
