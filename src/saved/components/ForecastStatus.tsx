import { least } from 'd3-array';

import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';

import { useForecastQueries } from '../hooks/useForecastQueries';
import type { Subject } from '../subject';

const QUERY_WITHOUT_DATA = { dataUpdatedAt: 0, errorUpdatedAt: 0 };

/** When the forecasts cannot be refreshed, gives the oldest one's time, or a retry if none loaded. */
export function ForecastStatus({ subjects }: { subjects: readonly Subject[] }) {
  const queries = useForecastQueries(subjects);
  const loadedQueries = queries.filter((query) => query.dataUpdatedAt > 0);
  const oldestQuery = least(loadedQueries, (query) => query.dataUpdatedAt);
  const message = useCachedDataMessage(oldestQuery ?? QUERY_WITHOUT_DATA);

  if (!oldestQuery && queries.some((query) => query.isError)) {
    return <LoadError onRetry={() => queries.forEach((query) => void query.refetch())} />;
  }
  return message !== null && <Notice icon="offline" text={message} />;
}
