import { useTranslation } from 'react-i18next';

import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';
import { getHoursAheadOfPhone, getWallClock } from '@/forecast/zonedTime';
import { formatUtcDay } from '@/format/time';

/** Returns a formatter of times in `timeZone`: "Sat 13:50", with "local" where the phone's differ. */
export function useLocalTimeText(timeZone: string) {
  const { t } = useTranslation();
  const { formatTime } = useZonedFormatter(timeZone);
  return (time: number, weekdayPattern: 'EEE' | 'EEEE' = 'EEE') => {
    const text = `${formatUtcDay(getWallClock(time, timeZone), weekdayPattern)} ${formatTime(time)}`;
    const isPhoneTime = getHoursAheadOfPhone(time, timeZone) === 0;
    return isPhoneTime ? text : t('forecast.localTime', { time: text });
  };
}
