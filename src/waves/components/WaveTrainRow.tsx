import { StyleSheet, View } from 'react-native';

import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';
import type { Palette } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';

interface WaveTrainRowProps {
  height: number | null;
  period: number | null;
  direction: number | null;
  /** Buoys measure a train's direction only to the compass point. */
  formatDirection: (degrees: number) => Phrase;
  name: string;
  caption?: string;
  color: keyof Palette;
}

/** One swell or wind-wave train, modelled or observed. */
export function WaveTrainRow({
  height,
  period,
  direction,
  formatDirection,
  name,
  caption,
  color,
}: WaveTrainRowProps) {
  const { t, formatHeight, formatPeriod } = useFormatter();
  const isLargeText = useIsLargeText();
  const heightPhrase = formatHeight(height);
  const periodPhrase = formatPeriod(period);
  const directionPhrase = direction === null ? null : formatDirection(direction);

  const describeSize = (form: keyof Phrase) =>
    period === null
      ? heightPhrase[form]
      : t('waves.heightAtPeriod', { height: heightPhrase[form], period: periodPhrase[form] });
  const describeOrigin = (form: keyof Phrase) =>
    directionPhrase ? t('waves.from', { direction: directionPhrase[form] }) : undefined;
  const icon =
    direction === null ? (
      'waves'
    ) : (
      <DirectionArrow fromDegrees={Math.round(direction)} size={19} color={color} />
    );

  return (
    <ListRow
      leading={<IconBadge color={color} icon={icon} />}
      title={describeSize('text')}
      subtitle={describeOrigin('text')}
      label={[name, caption, describeSize('spoken'), describeOrigin('spoken')]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <View style={!isLargeText && styles.names}>
          <Text variant={isLargeText ? 'caption' : 'body'} color="secondaryText">
            {name}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ names: { alignItems: 'flex-end' } });
