import { dequantizeField } from '../../map-page/textures/dequantize';
import { MAX_GAP, sampleField, type Field } from '../../map-page/textures/field';
import { sampleFields } from '../../map-page/textures/sampleFields';
import { createFields, createHeightField } from './fields';

const readHeight = (field: Field, lon: number) => sampleField(field, { lat: 0, lon })[0]!;
const readGap = (field: Field, lon: number) => sampleField(field, { lat: 0, lon })[1]!;

/** Sea from 180° W to the prime meridian, land east of it. */
const coast = createHeightField(({ lon }) => (lon <= 0 ? 2 : null));

describe('createField', () => {
  test('extends the values under the land', () => {
    expect(readHeight(coast, 1)).toBeCloseTo(2);
  });

  test('measures the gap to the nearest data in cells', () => {
    expect([0, 0.25, 0.75, 5].map((lon) => readGap(coast, lon))).toEqual([0, 1, 3, MAX_GAP]);
  });

  test('extends the values across the antimeridian', () => {
    expect(readHeight(coast, 179.5)).toBeCloseTo(2);
  });

  test('treats a flat sea as data', () => {
    const flatSea = createHeightField(() => 0);

    expect(readGap(flatSea, 0)).toBe(0);
  });
});

describe('dequantizeField', () => {
  test('recovers a slope that rounding made into terraces', () => {
    const getHeight = (lon: number) => 1 + Math.abs(lon) * 0.04;
    const field = createHeightField(({ lon }) => getHeight(lon));

    dequantizeField(field);

    const longitudes = Array.from({ length: 40 }, (_, index) => 10 + index / 4);
    const errors = longitudes.map((lon) => readHeight(field, lon) - getHeight(lon));
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.015);
  });

  test('keeps a sharp peak', () => {
    const field = createHeightField(({ lat, lon }) => (lat === 0 && lon === 0 ? 8 : 1));

    dequantizeField(field);

    expect(readHeight(field, 0)).toBeGreaterThan(7.95);
  });
});

describe('sampleFields', () => {
  const fields = createFields(coast, [0, -5]);

  test('finds the nearest texel with data from a beach', () => {
    expect(sampleFields(fields, { lat: 0.05, lon: 0.3 })?.point).toEqual({ lat: 0, lon: 0 });
  });

  test('finds nothing beyond 35 km', () => {
    expect(sampleFields(fields, { lat: 0, lon: 0.32 })).toBeNull();
  });

  test('searches across the antimeridian', () => {
    expect(sampleFields(fields, { lat: 0, lon: 179.8 })?.point).toEqual({ lat: 0, lon: -180 });
  });

  test('gives the direction that the wind comes from', () => {
    expect(sampleFields(fields, { lat: 0, lon: -5 })?.wind).toEqual({ speed: 5, direction: 0 });
  });

  test('gives the height without wind where the wind has no data', () => {
    expect(sampleFields(createFields(coast, null), { lat: 0, lon: -5 })).toMatchObject({
      hs: 2,
      wind: null,
    });
  });

  test('gives the stored height of a dequantized field', () => {
    const field = createHeightField(({ lon }) => (lon <= 0 ? 1.3 : 4));
    dequantizeField(field);

    expect(sampleFields(createFields(field, null), { lat: 0, lon: 0 })?.hs).toBe(1.3);
  });
});
