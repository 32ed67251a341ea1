import { differenceInMinutes, format, isSameDay, isSameYear, lightFormat } from 'date-fns';
import type { TFunction } from 'i18next';

import { preventBreaks } from '@/ui/lineBreaks';

import type { Phrase } from './quantity';

/** "07:12" or "7:12 AM". */
export function formatTime(date: Date, uses24HourClock: boolean): string {
  return lightFormat(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "07:00" or "7 AM"; minutes stay where a time zone is offset by a fraction of an hour. */
export function formatHour(date: Date, uses24HourClock: boolean): string {
  const hasMinutes = uses24HourClock || date.getMinutes() !== 0;
  return hasMinutes ? formatTime(date, uses24HourClock) : lightFormat(date, 'h a');
}

/** The time, preceded by the date when it is not today. A line can break only between the two. */
export function formatTimestamp(date: Date, now: Date, uses24HourClock: boolean): string {
  const time = preventBreaks(formatTime(date, uses24HourClock));
  if (isSameDay(date, now)) return time;
  const day = format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
  return `${preventBreaks(day)}, ${time}`;
}

/** "14:00" in UTC. */
export function formatUtcTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

/** The UTC calendar day in a date-fns pattern of day fields, such as "EEE" or "d MMM". */
export function formatUtcDay(date: Date, pattern: string): string {
  return format(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()), pattern);
}

/** "just now", "14 min ago", "5 h ago" or "3 days ago". */
export function formatAge(t: TFunction, date: Date, now: Date): Phrase {
  const formatCount = (unit: 'minutes' | 'hours' | 'days', count: number) => ({
    text: t(`format.age.${unit}`, { count }),
    spoken: t(`format.spokenAge.${unit}`, { count }),
  });
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return { text: t('format.age.now'), spoken: t('format.age.now') };
  if (hourCount < 1) return formatCount('minutes', minuteCount);
  if (hourCount < 48) return formatCount('hours', hourCount);
  return formatCount('days', Math.floor(hourCount / 24));
}
