import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Buoy } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';
import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';

import { useLocalTimeText } from '../hooks/useLocalTimeText';

export function ObservationAge({ buoy, timeZone }: { buoy: Buoy; timeZone: string }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const formatLocalTime = useLocalTimeText(timeZone);
  const now = useNow();
  const date = new Date(buoy.lastObsTime);
  const age = formatAge(date, now);
  const spokenParts = [
    buoy.isStale && t('buoys.stale'),
    t('buoys.detail.observed', { age: age.spoken }),
    formatLocalTime(date.getTime(), 'EEEE'),
  ];

  return (
    <View accessible aria-label={spokenParts.filter(Boolean).join(', ')} style={styles.row}>
      {buoy.isStale && <Badge text={t('buoys.stale')} color="warning" />}
      <Text maxScale={1.5} variant="label" color="secondaryText" style={styles.age}>
        {t('buoys.detail.observed', { age: age.text })}
      </Text>
      <Text maxScale={1.5} variant="caption" color="secondaryText">
        {formatLocalTime(date.getTime())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 4,
  },
  age: { flexGrow: 1, flexShrink: 1 },
});
