import { StyleSheet, View } from 'react-native';

import type { GridCell } from '@/api/types';
import type { Phrase } from '@/format/quantity';
import { formatUtcDay, formatUtcTime } from '@/format/time';
import { useFormatter } from '@/format/useFormatter';
import { getBearing, getDistanceMeters, type Coordinates } from '@/geo/coordinates';
import { MAX_STATION_DISTANCE_METERS } from '@/tides/tideStations';
import { Text, type TextProps } from '@/ui/Text';
import { TOUCH_TARGET_SIZE, useIsLargeText } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { openOfficialForecasts } from '@/waves/officialForecasts';

interface SpotFooterProps {
  point: Coordinates;
  step: GridCell | undefined;
  hasTides: boolean;
}

export function SpotFooter({ point, step, hasTides }: SpotFooterProps) {
  const { t, formatDistance, formatCompassPoint } = useFormatter();
  const isLargeText = useIsLargeText();
  const tideRange = formatDistance(MAX_STATION_DISTANCE_METERS);

  function describeSource(cell: GridCell, form: keyof Phrase): string {
    const validTime = new Date(cell.validTime);
    const modelPoint = t('spot.footer.modelPoint', {
      distance: formatDistance(getDistanceMeters(point, cell))[form],
      direction: formatCompassPoint(getBearing(point, cell))[form],
    });
    const valid = t('spot.footer.valid', {
      day: formatUtcDay(validTime, form === 'text' ? 'EEE' : 'EEEE'),
      time: formatUtcTime(validTime),
    });
    return [modelPoint, valid].join(isLargeText ? '\n' : ' · ');
  }

  return (
    <View style={styles.footer}>
      {!hasTides && (
        <FooterText aria-label={t('spot.footer.noTides', { distance: tideRange.spoken })}>
          {t('spot.footer.noTides', { distance: tideRange.text })}
        </FooterText>
      )}
      {step && (
        <FooterText aria-label={describeSource(step, 'spoken')}>
          {describeSource(step, 'text')}
        </FooterText>
      )}
      <Touchable
        role="link"
        label={`${t('common.disclaimer')}. ${t('common.officialForecasts')}`}
        onPress={openOfficialForecasts}
        style={styles.link}
      >
        <FooterText>{t('common.disclaimer')}</FooterText>
        <FooterText variant="label" color="accent">
          {t('common.officialForecasts')}
        </FooterText>
      </Touchable>
    </View>
  );
}

function FooterText(props: TextProps) {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxScale={1.6}
      style={styles.centered}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 4 },
  link: { minHeight: TOUCH_TARGET_SIZE, gap: 2 },
  centered: { textAlign: 'center' },
});
