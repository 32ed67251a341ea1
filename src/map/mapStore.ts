import { proxy } from 'valtio';

import type { BoundingBox } from '@/geo/coordinates';
import { createPersistedStore } from '@/storage/persistedStore';

import { coarsenCamera, getFirstLaunchCamera } from './camera';
import type { Camera, MapSelection } from './messages';

/** Where the next launch opens the map. */
export const savedCameraStore = createPersistedStore<Camera>({
  key: 'camera',
  createDefaults: () => getFirstLaunchCamera(-new Date().getTimezoneOffset() / 60),
});

interface MapState {
  /** Null until the page has reported. In memory only: after locate-me it is near the user. */
  view: { camera: Camera; bounds: BoundingBox } | null;
  selection: MapSelection | null;
  /** The valid time chosen on the timeline; null shows the current hour. */
  forecastTime: string | null;
  /** True after the first wave frame, or when there will be none. Background work waits for it. */
  isStartUpComplete: boolean;
}

export const mapStore = proxy<MapState>({
  view: null,
  selection: null,
  forecastTime: null,
  isStartUpComplete: false,
});

export function getCamera(): Camera {
  return { ...(mapStore.view?.camera ?? savedCameraStore.state) };
}

export function setView(camera: Camera, bounds: BoundingBox): void {
  mapStore.view = { camera, bounds };
  Object.assign(savedCameraStore.state, coarsenCamera(camera));
}

export function setSelection(selection: MapSelection | null): void {
  mapStore.selection = selection;
}

export function setForecastTime(forecastTime: string | null): void {
  mapStore.forecastTime = forecastTime;
}

export function markStartUpComplete(): void {
  mapStore.isStartUpComplete = true;
}
