import type { ExtremeOffsets, HarmonicConstituent } from '@neaps/tide-predictor';

import type { Coordinates, Ranked } from '@/geo/coordinates';
import { findRowsWithin } from '@/geo/latitudeTable';
import { loadOnce, readSections } from '@/geo/textAsset';
import type { AssetReader } from '@/platform/assets';

export const MAX_STATION_DISTANCE_METERS = 50_000;

/** By the asset's source names. The Attributions page has the full credits and their links. */
const SHORT_CREDITS: Record<string, string> = {
  'US National Oceanic and Atmospheric Administration': 'NOAA',
  'TICON-4': 'TICON-4 (CC BY 4.0)',
  'Kartverket / Norwegian Mapping Authority, Hydrographic Service': 'Kartverket (CC BY 4.0)',
};

export interface TideStation extends Coordinates {
  name: string;
  /** Who measured the tide, with the licence where it asks for a credit. */
  credit: string;
  /** Abbreviation of the chart datum that levels are measured from, such as MLLW or LAT. */
  datum: string;
  /** Height of mean sea level above `datum`. */
  meanLevelMeters: number;
  constituents: HarmonicConstituent[];
  /** Set for a subordinate station, which corrects the tide of its reference station. */
  offsets?: ExtremeOffsets;
}

interface TideStations {
  /** Null when no station lies within 50 km. */
  findNearest(point: Coordinates): Promise<Ranked<TideStation> | null>;
}

/** Reads the bundled station list on first use. The asset's header has the format. */
export function createTideStations(assets: AssetReader): TideStations {
  const loadSections = loadOnce(() => readSections(assets, 'tideStations'));

  return {
    async findNearest(point) {
      const [sources = [], constituentNames = [], harmonics = [], rows = []] = await loadSections();
      const [nearest] = findRowsWithin(rows, point, MAX_STATION_DISTANCE_METERS);
      if (!nearest) return null;

      const [lat, lon, name = '', sourceIndex, datum = '', meanLevel, harmonicsIndex, offsets] =
        nearest.item.split('\t');
      const [source = ''] = sources[Number(sourceIndex)]?.split('\t') ?? [];
      const station: TideStation = {
        lat: Number(lat),
        lon: Number(lon),
        name,
        credit: SHORT_CREDITS[source] ?? source,
        datum,
        meanLevelMeters: Number(meanLevel),
        constituents: parseHarmonics(harmonics[Number(harmonicsIndex)] ?? '', constituentNames),
        offsets: offsets ? parseOffsets(offsets) : undefined,
      };
      return { item: station, distanceMeters: nearest.distanceMeters };
    },
  };
}

function parseHarmonics(row: string, constituentNames: string[]): HarmonicConstituent[] {
  const fields = row.split(',');
  return constituentNames.flatMap((name, index) => {
    const [millimeters, phase] = fields[index]?.split(':') ?? [];
    return millimeters ? { name, amplitude: Number(millimeters) / 1000, phase: Number(phase) } : [];
  });
}

function parseOffsets(field: string): ExtremeOffsets {
  const [highMinutes, lowMinutes, heightType, highHeight, lowHeight] = field.split(',');
  return {
    time: { high: Number(highMinutes), low: Number(lowMinutes) },
    height: {
      type: heightType === 'fixed' ? 'fixed' : 'ratio',
      high: Number(highHeight),
      low: Number(lowHeight),
    },
  };
}
