import type { Coordinates } from './coordinates';

export type CoordinatesProblem =
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOrSecondsOutOfRange'
  | 'conflictingDirections';

export type ParsedCoordinates =
  { kind: 'valid'; point: Coordinates } | { kind: 'invalid'; reason: CoordinatesProblem };

interface Angle {
  sign: string;
  hemisphere: string;
  /** Degrees, then minutes and seconds if typed. */
  parts: number[];
}

const MAX_TEXT_LENGTH = 80;
const TOKEN = /[+-]?(?:\d+(?:\.\d*)?|\.\d+)[°'"]?|[a-z]+|\S/g;
/** One angle's tokens, joined by single spaces. */
const ANGLE = /^(?:([nsew]) )?([+-]?)([\d.]+)°?(?: ([\d.]+)'?(?: ([\d.]+)"?)?)?(?: ([nsew]))?$/;

/** Applied in order, they reduce the usual spellings to the symbols that ANGLE knows. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚]|deg(?:rees)?/g, '°'],
  [/[′’‘´]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/\s+([°'"])/g, '$1'],
  [/([+-])\s+/g, '$1'],
  [/[;/]/g, ' , '],
  [/\b(?:(n)orth|(s)outh|(e)ast|(w)est)\b/g, '$1$2$3$4'],
  // "lon: 2, lat: 1" is put in the usual order before the labels go.
  [/^\W*((?:lon|lng).*?)[,\s]+(lat.*)$/, '$2 , $1'],
  [/\b(?:geo|lat(?:itude)?|lng|lon(?:g|gitude)?)\b\s*[:=]?|[()[\]]/g, ' '],
  // 36d57m00s, 36:57:00 and the mariners' 36-57.0N.
  [/(\d)d\s*([\d.]+)m\s*([\d.]+)s/g, '$1 $2 $3 '],
  [/(\d):(?=\d)/g, '$1 '],
  [/(\d)-(?=[\d.-]+\s*[nsew])/g, '$1 '],
];

/**
 * Reads a latitude and longitude in decimal degrees or degrees, minutes and seconds, with signs or
 * N, S, E and W. Returns null when the text is not a pair of angles, as with a name or a buoy id.
 */
export function parseCoordinates(text: string): ParsedCoordinates | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalized = normalizeSymbols(text);
  const withDecimalPoints = normalized.includes('.')
    ? normalized
    : normalized.replace(/(\d+),(\d+)/g, '$1.$2');
  // "36,122" has a single comma, which therefore separates the angles.
  const angles = splitAngles(withDecimalPoints) ?? splitAngles(normalized);
  return angles && toCoordinates(...angles);
}

function normalizeSymbols(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
}

/** Tries every split of the tokens into two angles. Of several, the one with equal halves wins. */
function splitAngles(text: string): [Angle, Angle] | null {
  const tokens = text.match(TOKEN) ?? [];
  const splits: [Angle, Angle][] = [];
  // Last split first, so that a lone letter between the numbers belongs to the first one.
  for (let index = tokens.length - 1; index > 0; index--) {
    const first = parseAngle(tokens.slice(0, index));
    const second = parseAngle(tokens.slice(tokens[index] === ',' ? index + 1 : index));
    if (first && second) splits.push([first, second]);
  }
  if (splits.length === 1) return splits[0] ?? null;
  return splits.find(([first, second]) => first.parts.length === second.parts.length) ?? null;
}

function parseAngle(tokens: string[]): Angle | null {
  const match = ANGLE.exec(tokens.join(' '));
  if (!match) return null;
  const [, prefix, sign = '', degrees, minutes, seconds, suffix] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean).map(Number);
  const isWellFormed =
    !(prefix && suffix) &&
    parts.every(Number.isFinite) &&
    parts.slice(0, -1).every(Number.isInteger);
  return isWellFormed ? { sign, hemisphere: prefix ?? suffix ?? '', parts } : null;
}

function toCoordinates(first: Angle, second: Angle): ParsedCoordinates {
  const isLongitudeFirst = /[ew]/.test(first.hemisphere) || /[ns]/.test(second.hemisphere);
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  const point = { lat: toDecimalDegrees(latitude), lon: toDecimalDegrees(longitude) };
  const reason = findProblem(latitude, longitude, point);
  return reason ? { kind: 'invalid', reason } : { kind: 'valid', point };
}

function findProblem(lat: Angle, lon: Angle, point: Coordinates): CoordinatesProblem | null {
  const hasConflictingSign = ({ sign, hemisphere }: Angle) =>
    /-[ne]|\+[sw]/.test(sign + hemisphere);
  if (/[ew]/.test(lat.hemisphere) || /[ns]/.test(lon.hemisphere)) return 'conflictingDirections';
  if ([lat, lon].some(hasConflictingSign)) return 'conflictingDirections';
  if ([...lat.parts.slice(1), ...lon.parts.slice(1)].some((part) => part >= 60)) {
    return 'minutesOrSecondsOutOfRange';
  }
  if (Math.abs(point.lat) > 90) return 'latitudeOutOfRange';
  return Math.abs(point.lon) > 180 ? 'longitudeOutOfRange' : null;
}

function toDecimalDegrees({ sign, hemisphere, parts }: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return sign === '-' || /[sw]/.test(hemisphere) ? -magnitude : magnitude;
}
