import type { Place } from '@/places/placeIndex';
import { findResults } from '@/search/searchResults';

import { createBuoy } from '../support/fixtures';

const PLACE: Place = {
  kind: 'town',
  name: 'Monterey',
  region: 'California',
  country: 'United States',
  lat: 36.6,
  lon: -121.9,
  population: 28_000,
  coastDistanceMeters: 0,
  zoom: undefined,
};

test.each([
  { query: '4', placeCount: 0, buoyCount: 10, expected: [0, 4] },
  { query: '46', placeCount: 0, buoyCount: 10, expected: [0, 8] },
  { query: 'm', placeCount: 20, buoyCount: 10, expected: [4, 0] },
  { query: 'mo', placeCount: 20, buoyCount: 10, expected: [5, 3] },
  { query: 'mo', placeCount: 20, buoyCount: 1, expected: [7, 1] },
  { query: 'mo', placeCount: 2, buoyCount: 10, expected: [2, 6] },
])(
  '"$query" lists $expected of $placeCount places and $buoyCount buoys',
  ({ query, placeCount, buoyCount, expected }) => {
    const sources = {
      findSaved: () => [],
      findPlaces: () => Array.from({ length: placeCount }, () => PLACE),
      findBuoys: () => Array.from({ length: buoyCount }, () => createBuoy()),
    };

    const { places, buoys } = findResults(sources, query);

    expect([places.length, buoys.length]).toEqual(expected);
  },
);
