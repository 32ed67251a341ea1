import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/Skeleton';
import { TileRow } from '@/ui/StatTile';
import { StatTileSkeleton } from '@/ui/StatTileSkeleton';
import { CARD_GAP, CARD_RADIUS } from '@/ui/theme';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

export function ReportSkeleton() {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Skeleton height={82} radius={CARD_RADIUS} />
      <Skeleton width={150} height={18} />
      <TileRow>
        <StatTileSkeleton />
        <StatTileSkeleton />
        {!isCompact && <StatTileSkeleton />}
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: CARD_GAP } });
