import { AccessibilityInfo } from 'react-native';
import { proxy } from 'valtio';

import type { IconName } from './icons';

interface Toast {
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 5000;
/** Leaves time to reach the action, also with a screen reader. */
const ACTION_TOAST_DURATION_MS = 12_000;

export const toastStore = proxy<{ toast: Toast | null }>({ toast: null });
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short message over the map. Sheets cover it, so inside a sheet use a Notice. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  toastStore.toast = toast;
  AccessibilityInfo.announceForAccessibility(toast.text);
  dismissTimer = setTimeout(
    dismissToast,
    toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  );
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  toastStore.toast = null;
}
