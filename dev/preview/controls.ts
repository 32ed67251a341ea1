import type { LocationPermission } from '@/platform/location';

export interface SimulatedLocation {
  areServicesEnabled: boolean;
  /** The answer to the permission prompt. */
  permission: Exclude<LocationPermission, 'undetermined'>;
  /** Null when no fix ever arrives. */
  fix: { lat: number; lon: number; accuracyMeters: number; isMocked: boolean } | null;
}

const BEACH_FIX = { lat: 36.951837, lon: -122.026419, accuracyMeters: 8, isMocked: false };
const BEACH: SimulatedLocation = {
  areServicesEnabled: true,
  permission: 'precise',
  fix: BEACH_FIX,
};

export const LOCATION_PRESETS = {
  beach: BEACH,
  inland: { ...BEACH, fix: { ...BEACH_FIX, lat: 36.982713, lon: -122.031586 } },
  farInland: { ...BEACH, fix: { ...BEACH_FIX, lat: 39.739236, lon: -104.990251 } },
  denied: { ...BEACH, permission: 'denied' },
  approximate: { ...BEACH, permission: 'approximate', fix: { ...BEACH_FIX, accuracyMeters: 3000 } },
  inaccurate: { ...BEACH, fix: { ...BEACH_FIX, accuracyMeters: 240 } },
  mocked: { ...BEACH, fix: { ...BEACH_FIX, isMocked: true } },
  servicesOff: { ...BEACH, areServicesEnabled: false },
  noFix: { ...BEACH, fix: null },
} satisfies Record<string, SimulatedLocation>;

/** The state of the simulated phone. */
export interface PreviewControls {
  location: SimulatedLocation;
  hasPromptedForLocation: boolean;
  isOnline: boolean;
  fontScale: number;
}

export const CONTROLS_STORAGE_KEY = 'preview-controls';

export const DEFAULT_CONTROLS: PreviewControls = {
  location: BEACH,
  hasPromptedForLocation: false,
  isOnline: true,
  fontScale: 1,
};
