import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/ui/palette';

import { useSettings } from './settingsStore';

/** The chosen appearance, or the system's when that is automatic. */
export function useAppColorScheme(): ColorScheme {
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
