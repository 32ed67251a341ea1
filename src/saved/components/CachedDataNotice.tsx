import { least } from 'd3-array';

import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { Notice } from '@/ui/Notice';

import { useForecastQueries } from '../hooks/useForecastQueries';
import type { Subject } from '../subject';

const QUERY_WITHOUT_DATA = { dataUpdatedAt: 0, errorUpdatedAt: 0 };

/** When the subjects' forecasts cannot be refreshed, gives the time of the oldest one. */
export function CachedDataNotice({ subjects }: { subjects: readonly Subject[] }) {
  const loadedQueries = useForecastQueries(subjects).filter((query) => query.dataUpdatedAt > 0);
  const oldestQuery = least(loadedQueries, (query) => query.dataUpdatedAt);
  const message = useCachedDataMessage(oldestQuery ?? QUERY_WITHOUT_DATA);
  return message !== null && <Notice icon="offline" text={message} />;
}
