import { differenceInCalendarDays, format } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';

/** Formats instants as the clocks and calendars of `timeZone` show them. */
export function useZonedFormatter(timeZone: string) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const zonedNow = toZonedTime(useNow(), timeZone);

  const getDayOffset = (time: Date | number) =>
    differenceInCalendarDays(toZonedTime(time, timeZone), zonedNow);
  const formatTime = (time: Date | number) => formatter.formatTime(toZonedTime(time, timeZone));
  const formatHour = (time: Date | number) => formatter.formatHour(toZonedTime(time, timeZone));

  /** "Today", "Tomorrow" or "Monday". */
  function formatDay(time: Date | number): string {
    const dayOffset = getDayOffset(time);
    if (dayOffset === 0) return t('forecast.today');
    return dayOffset === 1 ? t('forecast.tomorrow') : format(toZonedTime(time, timeZone), 'EEEE');
  }

  return {
    isToday: (time: Date | number) => getDayOffset(time) === 0,
    formatTime,
    formatHour,
    formatDay,
    formatShortWeekday: (time: Date | number) => format(toZonedTime(time, timeZone), 'EEE'),
    formatDayAndHour: (time: Date | number) =>
      t('forecast.dayAndHour', { day: formatDay(time), hour: formatHour(time) }),
  };
}
