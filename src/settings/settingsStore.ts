import { getLocales } from 'expo-localization';
import { useSnapshot } from 'valtio';

import type { UnitSystem, WindUnit } from '@/format/units';
import { createPersistedStore } from '@/storage/persistedStore';
import type { ColorScheme } from '@/ui/palette';

export interface Settings {
  units: UnitSystem;
  windUnit: WindUnit;
  appearance: ColorScheme | 'system';
  windLayer: boolean;
}

export const settingsStore = createPersistedStore<Settings>({
  key: 'settings',
  createDefaults: () => ({
    units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    windUnit: 'knots',
    appearance: 'system',
    windLayer: true,
  }),
});

export function useSettings(): Readonly<Settings> {
  return useSnapshot(settingsStore.state);
}

export function updateSettings(changes: Partial<Settings>): void {
  Object.assign(settingsStore.state, changes);
}
