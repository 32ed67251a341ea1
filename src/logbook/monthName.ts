import { format, isSameYear, parseISO } from 'date-fns';

/** "February" in the current year, else "Dec 2026", or "December 2026" in the long form. */
export function formatMonthName(month: string, now: Date, length: 'short' | 'long'): string {
  const date = parseISO(month);
  if (isSameYear(date, now)) return format(date, 'MMMM');
  return format(date, length === 'short' ? 'MMM yyyy' : 'MMMM yyyy');
}
