import { parseSpotParams, type SpotParams } from '@/spot/spotParams';

export interface SpotShareParams extends SpotParams {
  /** Milliseconds since the epoch; null shares the current hour. */
  time: number | null;
}

export type ShareSubject =
  { kind: 'spot'; spot: SpotShareParams } | { kind: 'buoy'; id: string } | { kind: 'map' };

function parseSpotSubject(params: Record<string, unknown>): ShareSubject | null {
  const spot = parseSpotParams(params);
  const time = params.time ? Date.parse(String(params.time)) : null;
  return spot && !Number.isNaN(time) ? { kind: 'spot', spot: { ...spot, time } } : null;
}

/** Validates route parameters, which a deep link can supply. Null when they name no subject. */
export function parseShareSubject(params: Record<string, unknown>): ShareSubject | null {
  switch (params.subject) {
    case 'spot':
      return parseSpotSubject(params);
    case 'buoy':
      return typeof params.id === 'string' ? { kind: 'buoy', id: params.id.toUpperCase() } : null;
    case 'map':
      return { kind: 'map' };
    default:
      return null;
  }
}
