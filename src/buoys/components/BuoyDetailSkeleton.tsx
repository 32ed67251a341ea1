import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/Skeleton';
import { CARD_GAP, CARD_RADIUS } from '@/ui/theme';

const TILE_ROW_HEIGHTS = [86, 68];
const CHART_CARD_HEIGHT = 289;

export function BuoyDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Skeleton width={140} height={18} />
      {TILE_ROW_HEIGHTS.map((height) => (
        <View key={height} style={styles.row}>
          <View style={styles.tile}>
            <Skeleton height={height} radius={CARD_RADIUS} />
          </View>
          <View style={styles.tile}>
            <Skeleton height={height} radius={CARD_RADIUS} />
          </View>
        </View>
      ))}
      <Skeleton height={CHART_CARD_HEIGHT} radius={CARD_RADIUS} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  tile: { flex: 1 },
});
