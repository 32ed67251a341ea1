import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherStamp } from '@/api/types';
import { useFormatter } from '@/format/useFormatter';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { Section } from '@/ui/Section';
import { StatTile, TileRow } from '@/ui/StatTile';
import { CARD_GAP } from '@/ui/theme';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

export function WeatherSection({ weather }: { weather: WeatherStamp }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompact = useIsCompactWidth();
  const { windSpeed, windDir, airTempC, sky, hs, tp, dir, source } = weather;

  const windPoint = formatter.formatCompassPoint(windDir);
  const hasWindDirection = windDir !== null;
  const skyName = sky ? t(`reports.sky.${sky}`) : undefined;
  const waveDetails = [
    ...(tp === null ? [] : [formatter.formatPeriod(tp)]),
    ...(dir === null ? [] : [formatter.formatCompassPoint(dir)]),
  ];

  const waveTile = (
    <StatTile
      title={t('reports.weather.waves')}
      quantity={formatter.formatHeight(hs)}
      detail={waveDetails.map(({ text }) => text).join(', ') || undefined}
      spokenDetail={waveDetails.map(({ spoken }) => spoken).join(', ')}
    />
  );

  return (
    <Section title={t('reports.weather.title')} detail={t(`reports.weather.source.${source}`)}>
      <View style={styles.rows}>
        <TileRow>
          <StatTile
            title={t('waves.wind')}
            quantity={formatter.formatWindSpeed(windSpeed)}
            {...(hasWindDirection && {
              detail: t('waves.from', { direction: windPoint.text }),
              spokenDetail: t('waves.from', { direction: windPoint.spoken }),
              detailIcon: <DirectionArrow fromDegrees={windDir} size={13} />,
            })}
          />
          <StatTile
            title={t('reports.weather.air')}
            quantity={formatter.formatTemperature(airTempC)}
            detail={skyName}
            spokenDetail={skyName}
          />
          {!isCompact && waveTile}
        </TileRow>
        {isCompact && <TileRow>{waveTile}</TileRow>}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { gap: CARD_GAP } });
