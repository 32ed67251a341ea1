import type { NativeStackNavigationOptions } from 'expo-router';
import { proxy } from 'valtio';

export const HALF_DETENT = 0.52;
export const FULL_DETENT = 0.93;

/** A sheet that leaves the map visible and usable. It opens at half height and expands. */
export const HALF_SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [HALF_DETENT, FULL_DETENT],
  sheetInitialDetentIndex: 0,
  sheetLargestUndimmedDetentIndex: 'last',
  sheetGrabberVisible: true,
  sheetCornerRadius: 28,
};

/** The same sheet, opened at full height. */
export const FULL_SHEET: NativeStackNavigationOptions = {
  ...HALF_SHEET,
  sheetInitialDetentIndex: 1,
};

/**
 * A sheet that dims what is under it, with one detent that its route sets. On Android a modal would
 * detach the map page.
 */
export const TASK_SHEET: NativeStackNavigationOptions = {
  ...HALF_SHEET,
  sheetLargestUndimmedDetentIndex: 'none',
};

/** Covers the map. Forms use it, because keyboards are unreliable in Android's sheets. */
export const MODAL: NativeStackNavigationOptions = { presentation: 'modal' };

/** How much of the screen's height the focused route covers: 0 for the map, 1 for a modal. */
export const coverageStore = proxy({ fraction: 0 });

export function setCoveredFraction(fraction: number): void {
  coverageStore.fraction = fraction;
}
