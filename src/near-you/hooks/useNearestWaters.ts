import { useEffect, useState } from 'react';

import type { Coordinates, Ranked } from '@/geo/coordinates';
import { getGeography } from '@/places/geography';
import { findNearestWaters, type Water } from '@/places/nearestWaters';
import { useServices } from '@/platform/services';

type WaterSearch =
  { status: 'found'; waters: Ranked<Water>[] } | { status: 'searching' | 'failed' };

/** Not a query, because its key would hold the user's position. `origin` must not change. */
export function useNearestWaters(origin: Coordinates) {
  const { placeIndex, coastline } = getGeography(useServices());
  const [search, setSearch] = useState<WaterSearch>({ status: 'searching' });
  const { status } = search;

  useEffect(() => {
    if (status !== 'searching') return;
    findNearestWaters(placeIndex, coastline, origin).then(
      (waters) => setSearch({ status: 'found', waters }),
      () => setSearch({ status: 'failed' }),
    );
  }, [placeIndex, coastline, origin, status]);

  return { search, retry: () => setSearch({ status: 'searching' }) };
}
