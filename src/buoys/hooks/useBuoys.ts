import { useQuery } from '@tanstack/react-query';

import { useNow } from '@/format/useNow';
import { useServices } from '@/platform/services';

import { getBuoyListQuery } from '../buoyQueries';
import { updateStaleness } from '../staleness';

/** The query of all buoys. Its data keeps its identity until a response or an `isStale` changes. */
export function useBuoys() {
  const now = useNow();
  return useQuery({
    ...getBuoyListQuery(useServices()),
    select: (buoys) => buoys.map((buoy) => updateStaleness(buoy, now)),
  });
}
