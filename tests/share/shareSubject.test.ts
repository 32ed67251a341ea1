import { parseShareSubject } from '@/share/shareSubject';

test('reads a spot with its name and time', () => {
  const time = '2027-02-20T14:00:00Z';

  const actual = parseShareSubject({ subject: 'spot', lat: '1.5', lon: '-2', name: 'Reef', time });

  expect(actual).toEqual({
    kind: 'spot',
    spot: { point: { lat: 1.5, lon: -2 }, name: 'Reef', time: Date.parse(time) },
  });
});

test('accepts a buoy id in lower case', () => {
  expect(parseShareSubject({ subject: 'buoy', id: 'ljpc1' })).toEqual({
    kind: 'buoy',
    id: 'LJPC1',
  });
});

test.each([
  { subject: 'spot', lat: '91', lon: '0' },
  { subject: 'spot', lat: '1', lon: '2', time: 'tomorrow' },
  { subject: 'buoy' },
  { subject: 'report' },
])('rejects %j', (params) => {
  expect(parseShareSubject(params)).toBeNull();
});
