import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/settings/settingsStore';

import { createFormatter, type Formatter } from './formatter';
import { getDisplayUnits } from './units';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { units, windUnit } = useSettings();
  const [uses24HourClock] = useState(() => getCalendars()[0].uses24hourClock ?? false);
  return createFormatter(t, getDisplayUnits(units, windUnit), uses24HourClock);
}
