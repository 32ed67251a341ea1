import { least } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { LoadError } from '@/ui/LoadError';
import { Notice } from '@/ui/Notice';

import { useForecastQueries } from '../hooks/useForecastQueries';
import type { Subject } from '../subject';

const QUERY_WITHOUT_DATA = { dataUpdatedAt: 0, errorUpdatedAt: 0 };

/** When the forecasts cannot be refreshed, gives the oldest one's time, or a retry if none loaded. */
export function ForecastStatus({ subjects }: { subjects: readonly Subject[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queries = useForecastQueries(subjects);
  const loadedQueries = queries.filter((query) => query.dataUpdatedAt > 0);
  const oldestQuery = least(loadedQueries, (query) => query.dataUpdatedAt);
  const message = useCachedDataMessage(oldestQuery ?? QUERY_WITHOUT_DATA);

  if (!oldestQuery && queries.some((query) => query.isError)) {
    // Forecasts load on reconnecting, so the rows need not give way to a retry button.
    if (!isOnline) return <Notice icon="offline" text={t('saved.offline')} />;
    return <LoadError onRetry={() => queries.forEach((query) => void query.refetch())} />;
  }
  return message !== null && <Notice icon="offline" text={message} />;
}
