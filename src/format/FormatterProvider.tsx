import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createCachedTranslator } from '@/i18n/cachedTranslator';
import { useSettings } from '@/settings/settingsStore';

import { createFormatter } from './formatter';
import { getDisplayUnits } from './units';
import { FormatterContext } from './useFormatter';

/** Shares one formatter, so that its users need no subscription to the settings or the language. */
export function FormatterProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { units, windUnit } = useSettings();
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? false;
  const formatter = createFormatter(
    createCachedTranslator(t),
    getDisplayUnits(units, windUnit),
    uses24HourClock,
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
