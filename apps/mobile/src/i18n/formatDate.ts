import { formatNumericDate, getKyivDate } from '@legal-rights/content/dates';

const numericFormat = new Intl.DateTimeFormat('uk', { day: '2-digit', month: '2-digit', year: 'numeric' });
const dayAndMonthFormat = new Intl.DateTimeFormat('uk', { timeZone: 'UTC', day: 'numeric', month: 'long' });

/** Formats an ISO date, or a timestamp in the phone's time zone, as `08.01.2027`. */
export function formatDate(isoDate: string): string {
  return isoDate.includes('T') ? numericFormat.format(new Date(isoDate)) : formatNumericDate(isoDate);
}

/** Formats the day in Kyiv of an ISO date or timestamp as `1 лютого`. */
export function formatDayAndMonth(isoDate: string): string {
  return dayAndMonthFormat.format(Date.parse(getKyivDate(new Date(isoDate))));
}
