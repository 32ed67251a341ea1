import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';
import { CARD_GAP, CHIP_RADIUS, ROUND_RADIUS } from '@/ui/theme';

export function SpotSkeleton() {
  const { t } = useTranslation();
  const tile = (
    <Card style={styles.lines}>
      <Skeleton width="45%" height={12} />
      <Skeleton width="55%" height={24} />
      <Skeleton width="80%" height={24} />
    </Card>
  );

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Card style={[styles.row, styles.hero]}>
        <View style={styles.lines}>
          <Skeleton width={84} height={12} />
          <Skeleton width={112} height={44} />
          <Skeleton width={140} height={14} />
        </View>
        <Skeleton width={94} height={94} radius={ROUND_RADIUS} />
      </Card>
      <View style={styles.row}>
        {tile}
        {tile}
      </View>
      <Card style={styles.column}>
        <Skeleton height={60} radius={CHIP_RADIUS} />
        <Skeleton height={280} radius={CHIP_RADIUS} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  hero: { alignItems: 'center', paddingVertical: 10 },
  lines: { flex: 1, gap: 8 },
});
