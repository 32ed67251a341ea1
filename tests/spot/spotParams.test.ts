import { parseSpotParams } from '@/spot/spotParams';

test('parses the point and trims the name', () => {
  expect(parseSpotParams({ lat: '36.9', lon: '-122', name: ' The Lane ' })).toEqual({
    point: { lat: 36.9, lon: -122 },
    name: 'The Lane',
  });
});

test.each([undefined, '', ' ', 'north', 'NaN', 'Infinity', '0x10', '90.1', ['1', '2']])(
  'rejects the latitude %p',
  (lat) => expect(parseSpotParams({ lat, lon: '0' })).toBeNull(),
);

test('rejects a longitude beyond 180', () => {
  expect(parseSpotParams({ lat: '0', lon: '-180.1' })).toBeNull();
});

test('ignores a blank name', () => {
  expect(parseSpotParams({ lat: '0', lon: '0', name: ' ' })?.name).toBeUndefined();
});
