import { useZonedFormatter } from '@/forecast/hooks/useZonedFormatter';

/** Returns a formatter of times in `timeZone`: "Sat 13:50", with "local" where the phone's differ. */
export function useLocalTimeText(timeZone: string) {
  const { formatTime, formatWeekday, markLocalTime } = useZonedFormatter(timeZone);
  return (time: number, weekdayPattern: 'EEE' | 'EEEE' = 'EEE') =>
    markLocalTime(`${formatWeekday(time, weekdayPattern)} ${formatTime(time)}`, time);
}
