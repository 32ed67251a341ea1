import { addHours, addMinutes, max, min } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';
import { getTimes } from 'suncalc';

import { type Coordinates, wrapLongitude } from '@/geo/coordinates';

/** An event is null when it does not happen that day, as at high latitudes. */
interface SunTimes {
  /** Civil dawn, when the sun is 6 degrees below the horizon. */
  firstLight: Date | null;
  sunrise: Date | null;
  sunset: Date | null;
  /** Set when the sun stays up, or down, all day. */
  polar: 'day' | 'night' | null;
}

interface TimeInterval {
  start: Date;
  end: Date;
}

/** Over 12 h, so that consecutive polar days overlap although solar noon drifts. */
const HALF_SOLAR_DAY_MINUTES = 12 * 60 + 1;

/** Returns the sun times of the calendar day that contains `time` in `timeZone`. */
export function getSunTimes(point: Coordinates, time: Date, timeZone: string): SunTimes {
  const localHour = toZonedTime(time, timeZone).getHours();
  // Solar and calendar days differ around midnight, and agree at noon.
  const { dawn, sunrise, sunset, alwaysUp, alwaysDown } = getSolarDay(
    point,
    addHours(time, 12 - localHour),
  );
  const polar = alwaysUp ? 'day' : alwaysDown ? 'night' : null;
  return { firstLight: dawn, sunrise, sunset, polar };
}

/** Returns the parts of the period in which the sun is down, oldest first. */
export function getNightIntervals(point: Coordinates, start: Date, end: Date): TimeInterval[] {
  const nights: TimeInterval[] = [];
  let nightStart = start;
  // Half-day steps visit each solar day at least once; a repeated day adds nothing.
  for (let time = addHours(start, -24); time <= addHours(end, 24); time = addHours(time, 12)) {
    const daylight = getDaylight(point, time);
    if (!daylight) continue;
    nights.push({ start: nightStart, end: min([daylight.start, end]) });
    nightStart = max([nightStart, daylight.end]);
  }
  nights.push({ start: nightStart, end });
  return nights.filter((night) => night.start < night.end);
}

function getDaylight(point: Coordinates, time: Date): TimeInterval | null {
  const { sunrise, sunset, solarNoon, alwaysDown } = getSolarDay(point, time);
  if (alwaysDown) return null;
  return {
    start: sunrise ?? addMinutes(solarNoon, -HALF_SOLAR_DAY_MINUTES),
    end: sunset ?? addMinutes(solarNoon, HALF_SOLAR_DAY_MINUTES),
  };
}

function getSolarDay({ lat, lon }: Coordinates, time: Date) {
  return getTimes(time, lat, wrapLongitude(lon));
}
