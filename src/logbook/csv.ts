import { getLocalTimestamp, type LogEntry } from './logEntry';

type CellValue = string | number | null | undefined;
export type NamedEntry = LogEntry & { placeName: string };

const COLUMNS: Record<string, (entry: NamedEntry) => CellValue> = {
  local_time: (entry) => getLocalTimestamp(entry).replace('T', ' '),
  utc_time: (entry) => entry.createdAt,
  place: (entry) => entry.placeName,
  area_latitude: (entry) => entry.cellLat,
  area_longitude: (entry) => entry.cellLon,
  size: (entry) => entry.size,
  surface: (entry) => entry.surface,
  shape: (entry) => entry.shape,
  crowd: (entry) => entry.crowd,
  note: (entry) => entry.note && protectText(entry.note),
  wave_height_m: (entry) => entry.weather?.hs,
  wave_period_s: (entry) => entry.weather?.tp,
  wave_from_degrees: (entry) => entry.weather?.dir,
  wind_speed_m_per_s: (entry) => entry.weather?.windSpeed,
  wind_from_degrees: (entry) => entry.weather?.windDir,
  air_temperature_c: (entry) => entry.weather?.airTempC,
  sky: (entry) => entry.weather?.sky,
  weather_source: (entry) => entry.weather?.source,
  status: (entry) => entry.syncState,
};

/** Excel reads a file without this mark in a legacy encoding, which breaks accents and emoji. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates "=1+1" and reads "3-4" as a date, unless an apostrophe comes first. */
function protectText(text: string): string {
  const isFormula = /^[=+\-@＝＋－＠]/.test(text);
  const isNumeric = /^[\d\s.,:/%$()e-]+$/i.test(text);
  return isFormula || isNumeric ? `'${text}` : text;
}

function formatCell(value: CellValue): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

/** RFC 4180, with values in SI units. */
export function formatCsv(entries: readonly NamedEntry[]): string {
  const rows = entries.map((entry) =>
    Object.values(COLUMNS).map((getValue) => formatCell(getValue(entry))),
  );
  const lines = [Object.keys(COLUMNS), ...rows].map((cells) => `${cells.join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
