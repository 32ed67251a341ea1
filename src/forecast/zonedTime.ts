import { addDays, differenceInMinutes, format, set } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';

/** Returns the instant at which clocks in `timeZone` show `hour`, `dayOffset` days after `time`. */
export function getZonedHour(time: number, timeZone: string, hour: number, dayOffset = 0): number {
  const noon = set(toZonedTime(time, timeZone), { hours: 12 });
  const date = format(addDays(noon, dayOffset), 'yyyy-MM-dd');
  const instant = fromZonedTime(`${date}T${String(hour).padStart(2, '0')}:00:00`, timeZone);
  return instant.getTime();
}

/** How far clocks in `timeZone` are ahead of the phone's; negative when they are behind. */
export function getHoursAheadOfPhone(time: number, timeZone: string): number {
  const zonedDate = toZonedTime(time, timeZone);
  // The phone's own clock change can lie between the two dates.
  const clockChangeMinutes = new Date(time).getTimezoneOffset() - zonedDate.getTimezoneOffset();
  const elapsedMinutes = differenceInMinutes(zonedDate, time, { roundingMethod: 'round' });
  return (elapsedMinutes + clockChangeMinutes) / 60;
}
