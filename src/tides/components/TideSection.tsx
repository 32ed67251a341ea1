import { StyleSheet } from 'react-native';

import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { useFormatter } from '@/format/useFormatter';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { getNextExtremes, type TideExtreme } from '../tidePrediction';
import type { TideProps } from './TideTile';

/** The next high and low after `time`, and where the prediction comes from. */
export function TideSection({ tides, time, timeZone }: TideProps) {
  const { t, formatDistance } = useFormatter();
  const { station, distanceMeters, prediction } = tides;
  const [first, second] = getNextExtremes(prediction, new Date(time));

  return (
    <Section title={t('spot.tide.title')}>
      <ListGroup>
        {first && <ExtremeRow extreme={first} timeZone={timeZone} />}
        {second && <ExtremeRow extreme={second} timeZone={timeZone} />}
      </ListGroup>
      <Text variant="caption" color="secondaryText" maxScale={1.6} style={styles.source}>
        {t('spot.tide.station', {
          name: station.name,
          distance: formatDistance(distanceMeters).text,
          datum: station.datum,
        })}{' '}
        {t('spot.tide.credit', { credit: station.credit })}
      </Text>
    </Section>
  );
}

function ExtremeRow({ extreme, timeZone }: { extreme: TideExtreme; timeZone: string }) {
  const { t, formatHeight } = useFormatter();
  const { formatTime, formatDay } = useZonedFormatter(timeZone);
  const level = formatHeight(extreme.levelMeters);
  const day = formatDay(extreme.time);
  const title = t('spot.tide.next', {
    kind: t(`spot.tide.${extreme.kind}`),
    time: formatTime(extreme.time),
  });

  return (
    <ListRow
      leading={<IconBadge icon={extreme.kind === 'high' ? 'highTide' : 'lowTide'} />}
      title={title}
      subtitle={day}
      label={`${title}, ${day}, ${level.spoken}`}
      trailing={<Text variant="headline">{level.text}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  source: { paddingHorizontal: 14, paddingTop: 6 },
});
