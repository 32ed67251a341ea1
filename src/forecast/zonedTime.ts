import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format, getTimezoneOffset } from 'date-fns-tz';

/** The offset of each zone at each UTC midnight. Intl is too slow to ask on every scrub step. */
const midnightOffsets = new Map<string, number>();

function readUtcOffsetMs(time: Date | number, timeZone: string): number {
  // `getTimezoneOffset(timeZone, date)` reads `date` as a clock time; `xxx` reads it as an instant.
  return getTimezoneOffset(format(time, 'xxx', { timeZone }));
}

function getMidnightOffsetMs(utcDayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${utcDayIndex}`;
  const offsetMs =
    midnightOffsets.get(key) ?? readUtcOffsetMs(utcDayIndex * millisecondsInDay, timeZone);
  midnightOffsets.set(key, offsetMs);
  return offsetMs;
}

/** No zone changes its clocks twice in a day, so equal offsets at both ends hold in between. */
function getUtcOffsetMs(time: Date | number, timeZone: string): number {
  const utcDayIndex = Math.floor(Number(time) / millisecondsInDay);
  const offsetMs = getMidnightOffsetMs(utcDayIndex, timeZone);
  const isConstant = offsetMs === getMidnightOffsetMs(utcDayIndex + 1, timeZone);
  return isConstant ? offsetMs : readUtcOffsetMs(time, timeZone);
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
