import type { TFunction } from 'i18next';

import type { Buoy, GridCell } from '@/api/types';
import { getWallClock } from '@/forecast/zonedTime';
import type { Formatter } from '@/format/formatter';
import type { Phrase, Quantity } from '@/format/quantity';
import { formatUtcDay, formatUtcTime } from '@/format/time';

export interface CardReading {
  label: string;
  quantity: Quantity;
  /** Where the waves or the wind come from. */
  direction?: Phrase;
}

export interface CardValues {
  heightMeters: number | null;
  height: CardReading;
  details: CardReading[];
}

/** The words and numbers on a card. None is a coordinate or a distance. */
export interface CardContent {
  title: string;
  subtitle: string;
  /** Null on the map's card. */
  values: CardValues | null;
}

/** "Sat, Feb 20, 14:00". Never pass the phone's zone, which would hint at where the sender is. */
function formatCardTime(time: string, timeZone = 'UTC'): string {
  const date = getWallClock(Date.parse(time), timeZone);
  return `${formatUtcDay(date, 'EEE, MMM d')}, ${formatUtcTime(date)}`;
}

export function createContentBuilder(t: TFunction, formatter: Formatter) {
  const formatOrigin = (degrees: number | null) =>
    degrees === null ? undefined : formatter.formatCompassPoint(degrees);

  const createPeriod = (seconds: number | null, degrees: number | null): CardReading => ({
    label: t('share.card.period'),
    quantity: formatter.formatPeriod(seconds),
    direction: formatOrigin(degrees),
  });
  const createWind = (speed: number | null, degrees: number | null): CardReading => ({
    label: t('waves.wind'),
    quantity: formatter.formatWindSpeed(speed),
    direction: formatOrigin(degrees),
  });

  return {
    /** The open-water label omits the cell's distance and bearing, which would locate the tap. */
    buildSpotContent: (
      title: string,
      cell: GridCell,
      timeZone: string,
      isOpenWater: boolean,
    ): CardContent => ({
      title,
      subtitle: t('share.card.validLocal', { time: formatCardTime(cell.validTime, timeZone) }),
      values: {
        heightMeters: cell.hs,
        height: {
          label: t(isOpenWater ? 'share.card.openWaterHeight' : 'waves.waveHeight'),
          quantity: formatter.formatHeight(cell.hs),
        },
        details: [createPeriod(cell.tp, cell.dir), createWind(cell.windSpeed, cell.windDir)],
      },
    }),

    buildBuoyContent: ({
      id,
      name,
      lastObsTime,
      latestObservation: latest,
    }: Buoy): CardContent => ({
      title: name,
      subtitle: t('share.card.observed', { id, time: formatCardTime(lastObsTime) }),
      values: {
        heightMeters: latest.wvht,
        height: { label: t('waves.waveHeight'), quantity: formatter.formatHeight(latest.wvht) },
        details: [
          createPeriod(latest.dpd, latest.mwd),
          createWind(latest.wspd, latest.wdir),
          { label: t('share.card.water'), quantity: formatter.formatTemperature(latest.wtmp) },
        ],
      },
    }),

    buildMapContent: (seaName: string | null, validTime: string): CardContent => ({
      title: seaName ?? t('share.card.mapTitle'),
      subtitle: t('share.card.valid', { time: formatCardTime(validTime) }),
      values: null,
    }),
  };
}

/** What a screen reader says for the card. */
export function describeCard(t: TFunction, { title, subtitle, values }: CardContent): string {
  const readings = (values ? [values.height, ...values.details] : []).map(
    ({ label, quantity, direction }) =>
      [label, quantity.spoken, direction && t('waves.from', { direction: direction.spoken })]
        .filter(Boolean)
        .join(' '),
  );
  return t('share.card.label', { summary: [title, subtitle, ...readings].join('. ') });
}
