import { createTextMatcher } from '@/places/textMatcher';

const findBuoys = createTextMatcher(
  [
    { id: '46240', name: 'Cabrillo Point, Monterey Bay, CA' },
    { id: '46042', name: 'MONTEREY - 27NM WNW of Monterey, CA' },
    { id: '41117', name: 'St. Augustine, FL' },
    { id: 'LJPC1', name: 'La Jolla, CA' },
    { id: '51207', name: 'Kāneʻohe Bay, HI' },
  ],
  ({ id, name }) => [id, name],
);

test.each([
  ['an id in any case', 'ljpc1', ['LJPC1']],
  ['the start of an id', '46', ['46240', '46042']],
  ['an abbreviation', 'saint aug', ['41117']],
  ['a name without its accents', 'kaneohe', ['51207']],
  ['words in any order', 'bay monterey', ['46240']],
  ['a leading word before a later one', 'monterey', ['46042', '46240']],
  ['nothing inside a word', 'terey', []],
  ['nothing for a blank query', ' ', []],
])('matches %s', (_, query, expected) => {
  expect(findBuoys(query).map((buoy) => buoy.id)).toEqual(expected);
});
