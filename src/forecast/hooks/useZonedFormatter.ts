import { formatUtcDay } from '@/format/time';
import { useFormatter } from '@/format/useFormatter';
import { useNow } from '@/format/useNow';

import { getHoursAheadOfPhone, getWallClock, getZonedDayIndex } from '../zonedTime';

/** The time of day in `timeZone`, as local fields of a day on which no zone changed its clocks. */
function getTimeOfDay(time: Date | number, timeZone: string): Date {
  const wallClock = getWallClock(time, timeZone);
  return new Date(2020, 0, 1, wallClock.getUTCHours(), wallClock.getUTCMinutes());
}

/** Formats instants as the clocks and calendars of `timeZone` show them. */
export function useZonedFormatter(timeZone: string) {
  const formatter = useFormatter();
  const { t } = formatter;
  const todayIndex = getZonedDayIndex(useNow(), timeZone);

  const getDayOffset = (time: Date | number) => getZonedDayIndex(time, timeZone) - todayIndex;
  const formatTime = (time: Date | number) => formatter.formatTime(getTimeOfDay(time, timeZone));
  const formatHour = (time: Date | number) => formatter.formatHour(getTimeOfDay(time, timeZone));
  const formatWeekday = (time: Date | number, pattern: 'EEE' | 'EEEE') =>
    formatUtcDay(getWallClock(time, timeZone), pattern);

  /** "Today", "Tomorrow" or "Monday". */
  function formatDay(time: Date | number): string {
    const dayOffset = getDayOffset(time);
    if (dayOffset === 0) return t('forecast.today');
    return dayOffset === 1 ? t('forecast.tomorrow') : formatWeekday(time, 'EEEE');
  }

  return {
    isToday: (time: Date | number) => getDayOffset(time) === 0,
    formatTime,
    formatHour,
    formatDay,
    formatWeekday,
    formatShortWeekday: (time: Date | number) => formatWeekday(time, 'EEE'),
    formatDayAndHour: (time: Date | number) =>
      t('forecast.dayAndHour', { day: formatDay(time), hour: formatHour(time) }),
    /** Appends "local" to `text` when the phone's clock shows another time at `time`. */
    markLocalTime: (text: string, time: number) =>
      getHoursAheadOfPhone(time, timeZone) === 0 ? text : t('forecast.localTime', { time: text }),
  };
}
