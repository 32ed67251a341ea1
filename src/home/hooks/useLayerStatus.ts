import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { hasProblemCode } from '@/api/errors';
import { useCachedDataMessage } from '@/format/useCachedDataMessage';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import type { IconName } from '@/ui/icons';
import type { WaveLayerState } from '@/waves/hooks/useWaveLayer';
import { isStepOutdated } from '@/waves/modelTime';

interface LayerStatus {
  icon: IconName;
  text: string;
  /** What a screen reader says, when `text` has an abbreviation. */
  spoken?: string;
}

/** Says why the map does not show fresh waves; null when it does or is still loading. */
export function useLayerStatus({
  layer,
  currentGridQuery,
  error,
}: WaveLayerState): LayerStatus | null {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();
  const cachedDataMessage = useCachedDataMessage(currentGridQuery);

  if (!layer) {
    if (!isOnline) return { icon: 'offline', text: t('map.status.offlineWithoutData') };
    if (!error) return null;
    if (hasProblemCode(error, 'no_grid')) return { icon: 'clock', text: t('map.status.noGrid') };
    return { icon: 'offline', text: t('map.status.serverWithoutData') };
  }
  if (error) return { icon: 'offline', text: t('map.status.forecastUnavailable') };
  if (cachedDataMessage) return { icon: 'offline', text: cachedDataMessage };

  const { validTime } = layer.grid;
  // Judged at fetch time: a step that aged while the app was closed is being refreshed already.
  if (isStepOutdated(validTime, new Date(currentGridQuery.dataUpdatedAt))) {
    const age = formatAge(new Date(validTime), now);
    return {
      icon: 'clock',
      text: t('map.status.oldModel', { age: age.text }),
      spoken: t('map.status.oldModel', { age: age.spoken }),
    };
  }
  return null;
}
