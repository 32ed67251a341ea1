import { proxy } from 'valtio';

import { CONTROLS_STORAGE_KEY, DEFAULT_CONTROLS, type PreviewControls } from './controls';

function readControls(): PreviewControls {
  return { ...DEFAULT_CONTROLS, ...JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}') };
}

/** The panel and the app run in separate documents and share the controls through localStorage. */
export const controls = proxy(readControls());
window.addEventListener('storage', () => Object.assign(controls, readControls()));

export function updateControls(changes: Partial<PreviewControls>): void {
  Object.assign(controls, changes);
  localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(controls));
}
