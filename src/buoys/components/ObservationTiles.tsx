import { useTranslation } from 'react-i18next';

import type { BuoyObservation } from '@/api/types';
import type { Phrase } from '@/format/quantity';
import { useFormatter } from '@/format/useFormatter';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { StatTile, TileRow } from '@/ui/StatTile';
import { useIsLargeText } from '@/ui/theme';
import { useIsCompactWidth } from '@/ui/useIsCompactWidth';

export function ObservationTiles({ observation }: { observation: BuoyObservation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatHeight, formatPeriod, formatTemperature, formatWindSpeed } = formatter;
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactWidth();
  const isTileNarrow = isCompact && !isLargeText;
  // The degrees do not fit on a small phone's line.
  const formatDirection = isCompact ? formatter.formatCompassPoint : formatter.formatDirection;
  const { wvht, dpd, mwd, wspd, wdir, gst, wtmp, atmp } = observation;

  function describeWaves(form: keyof Phrase): string {
    if (dpd === null && mwd === null) return t('buoys.detail.noPeriodOrDirection');
    return t('waves.periodFromDirection', {
      period: formatPeriod(dpd)[form],
      direction: formatDirection(mwd)[form],
    });
  }

  function describeWind(form: keyof Phrase): string {
    if (wspd === null && wdir === null) return t('buoys.detail.notReported');
    const direction = formatDirection(wdir)[form];
    const origin = t('waves.from', { direction });
    if (gst === null) return origin;
    const speed = formatWindSpeed(gst)[form === 'text' ? 'value' : form];
    const gusts = t('buoys.detail.gusts', { speed });
    if (form === 'spoken') return `${origin}, ${gusts}`;
    return isTileNarrow ? `${origin}\n${gusts}` : `${direction} · ${gusts}`;
  }

  return (
    <>
      <TileRow>
        <StatTile
          title={t('waves.waveHeight')}
          quantity={formatHeight(wvht)}
          detail={describeWaves('text')}
          spokenDetail={describeWaves('spoken')}
          detailIcon={mwd !== null && <DirectionArrow fromDegrees={mwd} />}
        />
        <StatTile
          title={t('waves.wind')}
          quantity={formatWindSpeed(wspd)}
          detail={describeWind('text')}
          spokenDetail={describeWind('spoken')}
          detailIcon={wdir !== null && <DirectionArrow fromDegrees={wdir} />}
        />
      </TileRow>
      <TileRow>
        <StatTile title={t('buoys.detail.water')} quantity={formatTemperature(wtmp)} />
        <StatTile title={t('buoys.detail.air')} quantity={formatTemperature(atmp)} />
      </TileRow>
    </>
  );
}
