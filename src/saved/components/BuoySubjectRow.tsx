import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { BuoyRow } from '@/buoys/components/BuoyRow';
import { useBuoys } from '@/buoys/hooks/useBuoys';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { Badge } from '@/ui/Badge';
import { HeightBadge, HeightBadgeSkeleton } from '@/waves/components/HeightBadge';

import { useForecastSummary } from '../hooks/useForecastSummary';
import type { BuoySubject } from '../subject';
import { ConditionsRow, type SubjectRowProps } from './ConditionsRow';

/** The badge is the buoy's own reading, and the sparkline is the model's forecast at the buoy. */
function SavedBuoyRow({ buoy, ...props }: SubjectRowProps & { buoy: Buoy }) {
  const { t } = useTranslation();
  const { formatAge, formatHeight } = useFormatter();
  const { status, summary } = useForecastSummary(buoy);
  const age = formatAge(new Date(buoy.lastObsTime), useNow());
  const { wvht } = buoy.latestObservation;
  const spokenReading = buoy.isStale ? t('buoys.stale') : formatHeight(wvht).spoken;
  const spoken = [spokenReading, t('buoys.station', { id: buoy.id }), age.spoken].join(', ');

  return (
    <ConditionsRow
      {...props}
      detail={{ text: `${buoy.id} · ${age.text}`, spoken }}
      badge={
        buoy.isStale ? (
          <Badge text={t('buoys.stale')} color="warning" />
        ) : (
          <HeightBadge meters={wvht} />
        )
      }
      summary={summary}
      isLoading={status === 'loading'}
    />
  );
}

export function BuoySubjectRow(props: SubjectRowProps<BuoySubject>) {
  const { t } = useTranslation();
  const { data: buoys, isPending } = useBuoys();
  const buoy = buoys?.find(({ id }) => id === props.subject.id);
  const station = t('buoys.station', { id: props.subject.id });

  if (!buoy) {
    const text = isPending ? station : `${station} · ${t('saved.noReading')}`;
    const badge = isPending ? <HeightBadgeSkeleton /> : <HeightBadge meters={null} />;
    return (
      <ConditionsRow
        {...props}
        detail={{ text, spoken: text }}
        badge={badge}
        isLoading={isPending}
      />
    );
  }
  if (props.isSaved) return <SavedBuoyRow {...props} buoy={buoy} />;
  return (
    <BuoyRow buoy={buoy} detail={{ text: station, spoken: station }} onPress={props.onPress} />
  );
}
