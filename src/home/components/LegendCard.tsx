import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { HeightLegend } from '@/waves/components/HeightLegend';
import { openOfficialForecasts } from '@/waves/officialForecasts';

import { openFromMap } from '../openFromMap';

/** From this window width the disclaimer and the short credit share a line. */
const SHARED_LINE_MIN_WIDTH = 375;
/** From this window width the full credit fits on that line too. */
const FULL_CREDIT_MIN_WIDTH = 440;

export function LegendCard({ timeline }: { timeline: ReactNode }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < SHARED_LINE_MIN_WIDTH;
  const isCreditShort = !isStacked && width < FULL_CREDIT_MIN_WIDTH;

  return (
    <FloatingSurface style={styles.card}>
      {timeline}
      <HeightLegend />
      <View style={isStacked ? styles.stackedLinks : styles.links}>
        <Touchable
          role="link"
          label={t('common.disclaimer')}
          accessibilityHint={t('map.legend.disclaimerHint')}
          hitSlop={isStacked ? UPPER_LINK_HIT_SLOP : LINK_HIT_SLOP}
          onPress={openOfficialForecasts}
        >
          <Text variant="footnote" color="secondaryText" style={styles.underlined}>
            {t('common.disclaimer')}
          </Text>
        </Touchable>
        <Touchable
          role="link"
          label={t('map.legend.attribution')}
          accessibilityHint={t('map.legend.attributionHint')}
          hitSlop={isStacked ? LOWER_LINK_HIT_SLOP : LINK_HIT_SLOP}
          onPress={() => openFromMap('/about/attributions')}
        >
          <Text variant="footnote" color="secondaryText">
            {t(isCreditShort ? 'map.legend.shortAttribution' : 'map.legend.attribution')}
          </Text>
        </Touchable>
      </View>
    </FloatingSurface>
  );
}

const LINK_HIT_SLOP = { top: 10, bottom: 18 };
// Stacked links extend away from each other, so that neither takes the other's taps.
const UPPER_LINK_HIT_SLOP = { top: 28 };
const LOWER_LINK_HIT_SLOP = { bottom: 18 };

const styles = StyleSheet.create({
  card: { borderRadius: 22, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 9 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  stackedLinks: { alignItems: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
});
