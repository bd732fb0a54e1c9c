// Hermes takes zone names from the operating system, and Europe/Kiev was renamed in 2022.
// An unknown name throws, so these formats name no zone but UTC.
const MAX_KYIV_OFFSET_MS = 3 * 60 * 60 * 1000;

const numericFormat = new Intl.DateTimeFormat('uk', { day: '2-digit', month: '2-digit', year: 'numeric' });
const dayAndMonthFormat = new Intl.DateTimeFormat('uk', { timeZone: 'UTC', day: 'numeric', month: 'long' });

/** Formats an ISO date, or a timestamp in the phone's time zone, as `08.01.2027`. */
export function formatDate(isoDate: string): string {
  return isoDate.includes('T')
    ? numericFormat.format(new Date(isoDate))
    : isoDate.split('-').reverse().join('.');
}

/** Formats an ISO date, or the timestamp of a midnight in Kyiv, as `1 лютого`. */
export function formatDayAndMonth(isoDate: string): string {
  return dayAndMonthFormat.format(Date.parse(isoDate) + MAX_KYIV_OFFSET_MS);
}
