import { preventBreaksInPhrases } from '@/ui/lineBreaks';

test.each([
  ['1.3 km · 13 s from NW', ['1.3 km ·', '13 s from NW']],
  ['California, United States', ['California,', 'United States']],
  ['Montevideo Department, Uruguay', ['Montevideo', 'Department,', 'Uruguay']],
])('"%s" can wrap only between %j', (text, expected) => {
  const pieces = preventBreaksInPhrases(text).split(' ');
  expect(pieces.map((piece) => piece.replaceAll('\u00a0', ' '))).toEqual(expected);
});
