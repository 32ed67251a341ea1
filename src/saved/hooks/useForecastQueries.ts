import { hashKey, useQueries, useQuery } from '@tanstack/react-query';

import { getBuoyListQuery } from '@/buoys/buoyQueries';
import { useServices } from '@/platform/services';
import { getForecastQuery } from '@/waves/pointQueries';

import { findSubjectPoint, type Subject } from '../subject';

/** Observes the model's forecast at every subject, in no particular order. */
export function useForecastQueries(subjects: readonly Subject[], isEnabled = true) {
  const services = useServices();
  const { data: buoys } = useQuery(getBuoyListQuery(services));
  const queries = subjects
    .flatMap((subject) => findSubjectPoint(subject, buoys) ?? [])
    .map((point) => ({ ...getForecastQuery(services, point), enabled: isEnabled }));
  // Neighbouring spots can round to one request, and useQueries requires distinct keys.
  const queriesByHash = new Map(queries.map((query) => [hashKey(query.queryKey), query]));
  return useQueries({ queries: [...queriesByHash.values()] });
}
