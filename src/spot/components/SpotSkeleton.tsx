import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';
import { TILE_VERTICAL_PADDING, TileRow } from '@/ui/StatTile';
import { useTextStyle, type TextVariant } from '@/ui/Text';
import { CARD_GAP, CHIP_RADIUS, ROUND_RADIUS, useIsLargeText } from '@/ui/theme';

import { COMPASS_SIZE } from './SwellCompass';
import { PEAK_MAX_SCALE } from './WaveCard';

export function SpotSkeleton() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tile = (
    <Card style={[styles.card, !isLargeText && styles.fill]}>
      <LineSkeleton variant="label" characterCount={12} />
      <LineSkeleton variant="value" characterCount={5} />
      <LineSkeleton variant="label" characterCount={14} />
      <LineSkeleton variant="caption" characterCount={10} />
    </Card>
  );

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.column}>
      <Card style={[styles.card, styles.hero]}>
        <View style={styles.fill}>
          <LineSkeleton variant="label" characterCount={11} />
          <LineSkeleton variant="hero" characterCount={4} />
          <LineSkeleton variant="body" characterCount={17} maxScale={PEAK_MAX_SCALE} />
        </View>
        {!isLargeText && (
          <Skeleton width={COMPASS_SIZE} height={COMPASS_SIZE} radius={ROUND_RADIUS} />
        )}
      </Card>
      <TileRow>
        {tile}
        {tile}
      </TileRow>
      <Card style={styles.forecast}>
        <Skeleton height={60} radius={CHIP_RADIUS} />
        <LineSkeleton variant="body" characterCount={14} maxScale={1.2} />
        <Skeleton height={300} radius={CHIP_RADIUS} />
      </Card>
    </View>
  );
}

const CHARACTER_WIDTH_EM = 0.5;
const LETTER_HEIGHT_EM = 0.9;

interface LineSkeletonProps {
  variant: TextVariant;
  characterCount: number;
  maxScale?: number;
}

/** Has the height of a line of text at the user's text size. */
function LineSkeleton({ variant, characterCount, maxScale }: LineSkeletonProps) {
  const { fontSize, lineHeight } = useTextStyle(variant, maxScale);
  return (
    <View style={[styles.line, { height: lineHeight }]}>
      <Skeleton
        width={characterCount * CHARACTER_WIDTH_EM * fontSize}
        height={LETTER_HEIGHT_EM * fontSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
  card: { paddingVertical: TILE_VERTICAL_PADDING },
  hero: { flexDirection: 'row', alignItems: 'center' },
  forecast: { gap: 14, padding: 12 },
  fill: { flex: 1 },
  line: { justifyContent: 'center' },
});
