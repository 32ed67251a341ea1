import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewInstance } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BrandMark } from '@/ui/BrandMark';

import type { CardContent } from '../cardContent';
import { CARD_COLORS, CARD_SIZE, toPoints } from '../cardLayout';
import type { CardMap } from '../hooks/useCardMap';
import { CardLegend } from './CardLegend';
import { CardReadings } from './CardReadings';
import { CardText } from './CardText';
import { SwellArtwork } from './SwellArtwork';

const FADE_HEIGHT = toPoints(200);
/** An eased ramp; a linear one shows an edge at both ends. */
const FADE_OPACITIES = [0, 0.06, 0.22, 0.5, 0.78, 0.94, 1];

function PanelFade() {
  return (
    <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
      <Defs>
        <LinearGradient id="cardFade" x2="0" y2="1">
          {FADE_OPACITIES.map((opacity, index) => (
            <Stop
              key={opacity}
              offset={index / (FADE_OPACITIES.length - 1)}
              stopColor={CARD_COLORS.panel}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={FADE_HEIGHT} fill="url(#cardFade)" />
    </Svg>
  );
}

interface ShareCardProps {
  ref: Ref<ViewInstance>;
  content: CardContent;
  dataSource: string;
  map: CardMap;
  onMapDisplayed: () => void;
}

/** The view that is captured as the shared image. */
export function ShareCard({ ref, content, dataSource, map, onMapDisplayed }: ShareCardProps) {
  const { t } = useTranslation();
  const { title, subtitle, values } = content;
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {map.hasFailed && <SwellArtwork />}
      {map.imageUri !== undefined && (
        <Image
          testID="card-map"
          source={{ uri: map.imageUri }}
          // Android fades an image in, and a capture would catch it half transparent.
          fadeDuration={0}
          onLoadEnd={onMapDisplayed}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PanelFade />
      <View style={styles.panel}>
        <View style={styles.heading}>
          <CardText variant="title" numberOfLines={2}>
            {title}
          </CardText>
          <CardText variant="subtitle">{subtitle}</CardText>
        </View>
        {values && <CardReadings height={values.height} details={values.details} />}
        <CardLegend values={values} />
        <View style={styles.footer}>
          <BrandMark size={toPoints(68)} />
          <CardText variant="brand">{t('share.card.appName')}</CardText>
          <View style={styles.credits}>
            <CardText variant="footnote" numberOfLines={1}>
              {t('share.card.credit', { source: dataSource })}
            </CardText>
            <CardText variant="footnote">{t('map.legend.attribution')}</CardText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: toPoints(CARD_SIZE.widthPixels),
    height: toPoints(CARD_SIZE.heightPixels),
    justifyContent: 'flex-end',
    backgroundColor: CARD_COLORS.loadingMap,
  },
  // Runs under the panel, so that rounding to pixels leaves no line between them.
  fade: { position: 'relative', marginBottom: -toPoints(2) },
  panel: {
    paddingHorizontal: toPoints(60),
    paddingBottom: toPoints(48),
    gap: toPoints(26),
    backgroundColor: CARD_COLORS.panel,
  },
  heading: { marginTop: -toPoints(44), gap: toPoints(4) },
  footer: { flexDirection: 'row', alignItems: 'center', gap: toPoints(18), marginTop: toPoints(6) },
  credits: { flex: 1, alignItems: 'flex-end' },
});
