import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/format/useNow';

import { summarizeForecast } from '../forecastSummary';
import type { Subject } from '../subject';
import { useForecastQueries } from './useForecastQueries';

const HOURS_PER_DAY = 24;

/** Names the time that the longest sparkline covers, such as "Next 5 days"; undefined without one. */
export function useSparklineRange(subjects: readonly Subject[]): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const queries = useForecastQueries(subjects);
  const hourCount = max(queries, ({ data }) => summarizeForecast(data ?? [], now)?.hourCount);

  if (!hourCount) return undefined;
  if (hourCount < 2 * HOURS_PER_DAY) return t('saved.sparklineRange.hours', { hourCount });
  return t('saved.sparklineRange.days', { dayCount: Math.round(hourCount / HOURS_PER_DAY) });
}
