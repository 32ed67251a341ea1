import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/Skeleton';
import { TileRow } from '@/ui/StatTile';
import { StatTileSkeleton } from '@/ui/StatTileSkeleton';
import { CARD_GAP, CARD_RADIUS } from '@/ui/theme';

const CHART_CARD_HEIGHT = 289;

export function BuoyDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Skeleton width={140} height={18} />
      <TileRow>
        <StatTileSkeleton />
        <StatTileSkeleton />
      </TileRow>
      <TileRow>
        <StatTileSkeleton hasDetail={false} />
        <StatTileSkeleton hasDetail={false} />
      </TileRow>
      <Skeleton height={CHART_CARD_HEIGHT} radius={CARD_RADIUS} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: CARD_GAP } });
