import { getWindColor } from '@/forecast/windColors';
import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { getWindRelation } from '@/places/windRelation';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';

export interface Wind {
  speed: number;
  direction: number;
  /** Null when the model has none for the hour; undefined when the source has no gusts at all. */
  gust?: number | null;
}

export function WindTile({ wind, shoreFacing }: { wind: Wind; shoreFacing: number | null }) {
  const { t, formatWindSpeed, formatDirection } = useFormatter();
  const arrowSize = useIsLargeText() ? 32 : 22;
  const { speed, direction, gust } = wind;
  const relation = shoreFacing === null ? null : getWindRelation(shoreFacing, direction);
  const color = getWindColor(relation, speed);
  const gustPhrase = formatWindSpeed(gust ?? null);
  const directionPhrase = formatDirection(direction);

  const describeGusts = (form: keyof Phrase) =>
    gust === undefined ? null : t('spot.wind.gusts', { speed: gustPhrase[form] });
  const describeOrigin = (form: keyof Phrase) =>
    t('waves.from', { direction: directionPhrase[form] });

  return (
    <StatTile
      title={relation ? t(`spot.wind.titles.${relation}`) : t('waves.wind')}
      titleColor={color}
      quantity={formatWindSpeed(speed)}
      valueIcon={<DirectionArrow fromDegrees={direction} size={arrowSize} color={color} />}
      detail={
        <>
          <Text variant="label">{describeOrigin('text')}</Text>
          {gust !== undefined && `\n${describeGusts('text')}`}
        </>
      }
      spokenDetail={[describeOrigin('spoken'), describeGusts('spoken')].filter(Boolean).join(', ')}
    />
  );
}
