import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { useFormatter } from '@/format/useFormatter';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

import type { Tides } from '../hooks/useTides';
import { getNextExtremes, getTideLevelMeters } from '../tidePrediction';

export interface TideProps {
  tides: Tides;
  time: number;
  timeZone: string;
}

export function TideTile({ tides: { prediction }, time, timeZone }: TideProps) {
  const { t, formatHeight } = useFormatter();
  const { formatTime } = useZonedFormatter(timeZone);
  const title = t('spot.tide.title');
  const level = formatHeight(getTideLevelMeters(prediction, new Date(time)));
  const [extreme] = getNextExtremes(prediction, new Date(time));
  if (!extreme) return <StatTile title={title} quantity={level} />;

  const trend = t(extreme.kind === 'high' ? 'spot.tide.rising' : 'spot.tide.falling');
  const nextExtreme = t('spot.tide.next', {
    kind: t(`spot.tide.${extreme.kind}`),
    time: formatTime(extreme.time),
  });
  return (
    <StatTile
      title={title}
      quantity={level}
      detail={
        <>
          <Text variant="label">{trend}</Text>
          {`\n${nextExtreme}`}
        </>
      }
      spokenDetail={`${trend}, ${nextExtreme}`}
    />
  );
}
