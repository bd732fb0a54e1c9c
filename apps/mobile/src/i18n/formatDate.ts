// Quota periods and legal dates follow Kyiv time wherever the phone is. Kyiv is ahead of UTC,
// so a date-only string, which parses as UTC midnight, keeps its calendar day.
const timeZone = 'Europe/Kiev';

const numericFormat = new Intl.DateTimeFormat('uk', {
  timeZone,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});
const dayAndMonthFormat = new Intl.DateTimeFormat('uk', { timeZone, day: 'numeric', month: 'long' });

/** Formats an ISO date or timestamp as `08.01.2027`. */
export function formatDate(isoDate: string): string {
  return numericFormat.format(new Date(isoDate));
}

/** Formats an ISO date or timestamp as `1 лютого`. */
export function formatDayAndMonth(isoDate: string): string {
  return dayAndMonthFormat.format(new Date(isoDate));
}
