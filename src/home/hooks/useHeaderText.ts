import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Grid } from '@/api/types';
import { formatUtcDay, formatUtcTime } from '@/format/time';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';
import { isStepOutdated } from '@/waves/modelTime';

function getTense(shownGrid: Grid, currentGrid: Grid | undefined, now: Date) {
  if (isStepOutdated(shownGrid.validTime, now)) return 'past';
  const isAhead =
    currentGrid && Date.parse(shownGrid.validTime) > Date.parse(currentGrid.validTime);
  return isAhead ? 'forecast' : 'now';
}

/** Names the hour that is drawn on the map, in UTC and in the phone's time. */
export function useHeaderText({ layer, currentGridQuery, error }: WaveLayerState) {
  const { t } = useTranslation();
  const { formatHour } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();

  if (!layer) {
    return {
      title: t('map.header.appName'),
      subtitle: t(error || !isOnline ? 'map.header.noData' : 'map.header.loading'),
    };
  }

  const date = new Date(layer.grid.validTime);
  const tense = getTense(layer.grid, currentGridQuery.data, now);
  const dayPattern = tense === 'past' ? 'MMM d,' : 'EEE';
  const addDay = (day: string, time: string) => (tense === 'now' ? time : `${day} ${time}`);
  const subtitleKey = isCompact && tense === 'forecast' ? 'shortForecast' : tense;
  return {
    title: t('map.header.valid', {
      time: addDay(formatUtcDay(date, dayPattern), formatUtcTime(date)),
    }),
    subtitle: t(`map.header.${subtitleKey}`, {
      time: addDay(format(date, dayPattern), formatHour(date)),
    }),
  };
}
