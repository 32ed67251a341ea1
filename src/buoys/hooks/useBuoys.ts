import { useQuery } from '@tanstack/react-query';

import { useNow } from '@/format/useNow';
import { useServices } from '@/platform/services';

import { getBuoyListQuery } from '../buoyQueries';
import { updateStaleness } from '../staleness';

/** Every buoy with an up-to-date `isStale`. `buoys` is undefined until the list has loaded. */
export function useBuoys() {
  const query = useQuery(getBuoyListQuery(useServices()));
  const now = useNow();
  return { query, buoys: query.data?.map((buoy) => updateStaleness(buoy, now)) };
}
