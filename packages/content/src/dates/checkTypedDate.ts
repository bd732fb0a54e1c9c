import type { CalendarDate } from './calendarDate.ts';
import { parseTypedDate, type ParsedDate } from './parseTypedDate.ts';

export interface DateLimits {
  allowsFuture?: boolean;
  earliestDate?: CalendarDate;
}

/** Parses a typed date and rejects one outside `limits`. A future date is rejected by default. */
export function checkTypedDate(text: string, today: CalendarDate, limits: DateLimits): ParsedDate {
  const parsedDate = parseTypedDate(text, today);
  if (!parsedDate.date) return parsedDate;
  if (!limits.allowsFuture && parsedDate.date > today) return { errorCode: 'date_in_future' };
  if (limits.earliestDate && parsedDate.date < limits.earliestDate) return { errorCode: 'date_too_early' };
  return parsedDate;
}
