import type { Coordinates } from '@/geo/coordinates';

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';
export type LocationAccuracy = 'balanced' | 'highest';

/** The user's exact position. Keep it in memory only: never log, store or put it in a route. */
export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationProvider {
  areServicesEnabled(): Promise<boolean>;
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to the function that stops the updates. */
  watchFixes(accuracy: LocationAccuracy, onFix: (fix: LocationFix) => void): Promise<() => void>;
}
