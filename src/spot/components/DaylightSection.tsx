import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getZonedHour } from '@/forecast/zonedTime';
import type { Coordinates } from '@/geo/coordinates';
import { getSunTimes } from '@/places/sunTimes';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { CARD_GAP, useIsLargeText } from '@/ui/theme';

const SUN_EVENTS = ['firstLight', 'sunrise', 'sunset'] as const;

interface DaylightProps {
  point: Coordinates;
  time: number;
  timeZone: string;
}

export function DaylightSection({ point, time, timeZone }: DaylightProps) {
  // Every hour of a day maps to one noon, so scrubbing within the day computes nothing again.
  return <SunTimes point={point} time={getZonedHour(time, timeZone, 12)} timeZone={timeZone} />;
}

function SunTimes({ point, time, timeZone }: DaylightProps) {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useZonedFormatter(timeZone);
  const isLargeText = useIsLargeText();
  const sunTimes = getSunTimes(point, new Date(time), timeZone);
  const events = SUN_EVENTS.flatMap((name) => {
    const eventTime = sunTimes[name];
    return eventTime ? [{ title: t(`spot.sun.${name}`), text: formatTime(eventTime) }] : [];
  });

  return (
    <Section title={t('spot.sun.title')} detail={formatDay(time)}>
      <Card style={[styles.card, !isLargeText && styles.row]}>
        {events.map(({ title, text }) => (
          <View key={title} accessible aria-label={`${title}, ${text}`} style={styles.event}>
            <Text variant="caption" color="secondaryText">
              {title}
            </Text>
            <Text variant="headline">{text}</Text>
          </View>
        ))}
        {sunTimes.polar && <Text>{t(`spot.sun.polar.${sunTimes.polar}`)}</Text>}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: CARD_GAP, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  event: { flexGrow: 1 },
});
