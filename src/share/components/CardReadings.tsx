import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardReading, CardValues } from '../cardContent';
import { toPoints } from '../cardLayout';
import { CardText } from './CardText';

function ReadingValue({ reading, variant }: { reading: CardReading; variant: 'hero' | 'value' }) {
  const { value, unit } = reading.quantity;
  return (
    <CardText variant={variant}>
      {value}
      <CardText variant={`${variant}Unit`}>{`\u00A0${unit}`}</CardText>
    </CardText>
  );
}

export function CardReadings({ height, details }: Pick<CardValues, 'height' | 'details'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.height}>
        <CardText variant="label">{height.label}</CardText>
        <ReadingValue reading={height} variant="hero" />
      </View>
      {details.map((reading) => (
        <View key={reading.label} style={styles.detail}>
          <CardText variant="label">{reading.label}</CardText>
          <ReadingValue reading={reading} variant="value" />
          {reading.direction && (
            <CardText variant="label">
              {t('waves.from', { direction: reading.direction.text })}
            </CardText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: toPoints(16) },
  height: { minWidth: toPoints(340) },
  detail: { gap: toPoints(14) },
});
