import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

/** Says when a query's data was fetched if it cannot be refreshed now; otherwise null. */
export function useCachedDataMessage(
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'errorUpdatedAt'>,
): string | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();

  const hasData = query.dataUpdatedAt > 0;
  const hasRefreshFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  if (!hasData || (isOnline && !hasRefreshFailed)) return null;
  const time = formatTimestamp(new Date(query.dataUpdatedAt), now);
  return t(`common.cachedData.${isOnline ? 'server' : 'offline'}`, { time });
}
