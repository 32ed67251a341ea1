import { useQuery } from '@tanstack/react-query';

import { useNow } from '@/format/useNow';
import type { Coordinates } from '@/geo/coordinates';
import { useServices } from '@/platform/services';
import { getForecastQuery } from '@/waves/pointQueries';

import { summarizeForecast, type ForecastSummary } from '../forecastSummary';

type ForecastState =
  | { status: 'ready'; summary: ForecastSummary }
  | { status: 'loading' | 'unavailable' | 'noCoverage' | 'expired'; summary?: undefined };

export function useForecastSummary(point: Coordinates): ForecastState {
  const { data: steps, isFetching, isPending } = useQuery(getForecastQuery(useServices(), point));
  const now = useNow();

  if (steps === null) return { status: 'noCoverage' };
  const summary = steps && summarizeForecast(steps, now);
  if (summary) return { status: 'ready', summary };
  if (isPending || isFetching) return { status: 'loading' };
  return { status: steps ? 'expired' : 'unavailable' };
}
