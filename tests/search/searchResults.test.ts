import { findResults } from '@/search/searchResults';

import { createBuoy } from '../support/fixtures';

test.each([
  ['4', 3],
  ['46', 6],
])('the query "%s" lists %d of 10 matching buoys', (query, expected) => {
  const buoys = Array.from({ length: 10 }, (_, index) => createBuoy({ id: `4600${index}` }));
  const sources = { findSaved: () => [], findPlaces: () => [], findBuoys: () => buoys };

  expect(findResults(sources, query).buoys).toHaveLength(expected);
});
