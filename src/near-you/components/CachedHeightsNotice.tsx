import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { Notice } from '@/ui/Notice';
import { useWaveLayer } from '@/waves/hooks/useWaveLayer';

/** Names the hour of the map's layer, which supplies the heights when the server cannot. */
export function CachedHeightsNotice() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const now = useNow();
  const { layer } = useWaveLayer();
  const cause = useIsOnline() ? 'server' : 'offline';
  const time = layer && formatTimestamp(new Date(layer.grid.validTime), now);
  return (
    <Notice
      icon="offline"
      text={time ? t(`nearYou.cachedHeights.${cause}`, { time }) : t(`nearYou.noHeights.${cause}`)}
    />
  );
}
