import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/Skeleton';
import { CARD_GAP, CARD_RADIUS } from '@/ui/theme';

export function ReportSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Skeleton height={82} radius={CARD_RADIUS} />
      <Skeleton width={150} height={18} />
      <View style={styles.row}>
        {[0, 1, 2].map((index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height={86} radius={CARD_RADIUS} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  tile: { flex: 1 },
});
