import type { Buoy } from '@/api/types';
import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { Badge } from '@/ui/Badge';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';
import { HeightBadge } from '@/waves/components/HeightBadge';

import { updateStaleness } from '../staleness';

interface BuoyRowProps {
  buoy: Buoy;
  /** Precedes the observation's age on the second line, such as a distance or the station id. */
  detail: Phrase;
  onPress: () => void;
}

export function BuoyRow({ buoy, detail, onPress }: BuoyRowProps) {
  const { t, formatAge, formatHeight } = useFormatter();
  const now = useNow();
  const { isStale, latestObservation } = updateStaleness(buoy, now);
  const age = formatAge(new Date(buoy.lastObsTime), now);
  const spokenReading = isStale ? t('buoys.stale') : formatHeight(latestObservation.wvht).spoken;

  return (
    <ListRow
      leading={<IconBadge icon="buoy" />}
      title={buoy.name}
      subtitle={`${detail.text} · ${age.text}`}
      label={[buoy.name, spokenReading, detail.spoken, age.spoken].join(', ')}
      trailing={
        isStale ? (
          <Badge text={t('buoys.stale')} color="warning" />
        ) : (
          <HeightBadge meters={latestObservation.wvht} />
        )
      }
      onPress={onPress}
    />
  );
}
