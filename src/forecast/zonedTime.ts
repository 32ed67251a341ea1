import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format, getTimezoneOffset } from 'date-fns-tz';

/** Every zone changes its clocks on a quarter hour of UTC. */
const OFFSET_INTERVAL_MS = 15 * millisecondsInMinute;

/** A scrub step asks for the same few offsets many times, and Intl is slow to answer. */
const utcOffsets = new Map<string, number>();

function getUtcOffsetMs(time: Date | number, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(Number(time) / OFFSET_INTERVAL_MS)}`;
  // `getTimezoneOffset(timeZone, date)` reads `date` as a clock time; `xxx` reads it as an instant.
  const offsetMs = utcOffsets.get(key) ?? getTimezoneOffset(format(time, 'xxx', { timeZone }));
  utcOffsets.set(key, offsetMs);
  return offsetMs;
}

/**
 * Returns a date whose UTC fields are what clocks in `timeZone` show at `time`. `toZonedTime` uses
 * local fields, which cannot hold the hour that the phone's own zone skips in spring.
 */
export function getWallClock(time: Date | number, timeZone: string): Date {
  return new Date(Number(time) + getUtcOffsetMs(time, timeZone));
}

/** Numbers the calendar days of `timeZone` consecutively. */
export function getZonedDayIndex(time: Date | number, timeZone: string): number {
  return Math.floor(getWallClock(time, timeZone).getTime() / millisecondsInDay);
}

/**
 * Returns the instant at which clocks in `timeZone` show `hour`, `dayOffset` days after `time`.
 * An hour that the clocks skip resolves to the instant at which they change.
 */
export function getZonedHour(time: number, timeZone: string, hour: number, dayOffset = 0): number {
  const dayIndex = getZonedDayIndex(time, timeZone) + dayOffset;
  const wallTime = dayIndex * millisecondsInDay + hour * millisecondsInHour;
  const estimate = wallTime - getUtcOffsetMs(wallTime - millisecondsInDay, timeZone);
  const corrected = wallTime - getUtcOffsetMs(estimate, timeZone);
  return getWallClock(corrected, timeZone).getTime() === wallTime ? corrected : estimate;
}

/** How far clocks in `timeZone` are ahead of the phone's; negative when they are behind. */
export function getHoursAheadOfPhone(time: number, timeZone: string): number {
  const phoneOffsetMs = -new Date(time).getTimezoneOffset() * millisecondsInMinute;
  return (getUtcOffsetMs(time, timeZone) - phoneOffsetMs) / millisecondsInHour;
}
