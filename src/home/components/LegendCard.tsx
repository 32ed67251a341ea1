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

/** From this window width the disclaimer and the short credit fit on one line. */
const SINGLE_LINE_MIN_WIDTH = 375;
/** From this window width the full credit fits on that line too. */
const FULL_CREDIT_MIN_WIDTH = 440;

export function LegendCard({ timeline }: { timeline: ReactNode }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isWrapped = useIsLargeText() || width < SINGLE_LINE_MIN_WIDTH;
  const singleLineCredit = width < FULL_CREDIT_MIN_WIDTH ? 'shortAttribution' : 'attribution';

  return (
    <FloatingSurface style={styles.card}>
      {timeline}
      <HeightLegend />
      <View style={[styles.links, !isWrapped && styles.singleLine]}>
        <Touchable
          role="link"
          label={t('common.disclaimer')}
          accessibilityHint={t('map.legend.disclaimerHint')}
          hitSlop={LINK_HIT_SLOP}
          onPress={openOfficialForecasts}
        >
          <Text variant="footnote" color="secondaryText" style={styles.underlined}>
            {t(isWrapped ? 'map.legend.wrappedDisclaimer' : 'common.disclaimer')}
          </Text>
        </Touchable>
        <Touchable
          role="link"
          label={t('map.legend.attribution')}
          accessibilityHint={t('map.legend.attributionHint')}
          hitSlop={LINK_HIT_SLOP}
          onPress={() => openFromMap('/about/attributions')}
        >
          <Text variant="footnote" color="secondaryText" style={styles.credit}>
            {t(`map.legend.${isWrapped ? 'wrappedAttribution' : singleLineCredit}`)}
          </Text>
        </Touchable>
      </View>
    </FloatingSurface>
  );
}

/** Fills the space between the unit control above and the action bar below, for 44 points in all. */
const LINK_HIT_SLOP = { top: 6, bottom: 22 };

const styles = StyleSheet.create({
  card: { borderRadius: 22, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 12 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  singleLine: { marginTop: LINK_HIT_SLOP.top },
  credit: { textAlign: 'right' },
  underlined: { textDecorationLine: 'underline' },
});
