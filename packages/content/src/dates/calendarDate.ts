import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isWeekend } from 'date-fns/isWeekend';
import { lightFormat } from 'date-fns/lightFormat';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';

/** A day of the Kyiv calendar as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const PERIOD_UNITS = ['day', 'working_day', 'month', 'year'] as const;

export interface Period {
  count: number;
  unit: (typeof PERIOD_UNITS)[number];
}

const PERIOD_ADDERS = { day: addDays, working_day: addBusinessDays, month: addMonths, year: addYears };

// Phones with time zone data from before 2022 know only this spelling.
const kyivFormat = new Intl.DateTimeFormat('uk', {
  timeZone: 'Europe/Kiev',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns the day that it is in Kyiv at `instant`, whatever the time zone of the device. */
export function getKyivDate(instant: Date): CalendarDate {
  return kyivFormat.format(instant).split('.').reverse().join('-');
}

/** Reads the day of a `Date` in the device's time zone, as date-fns and date pickers represent a day. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Counts from the day after `date`. A month that lacks the same day number ends on its last day. */
export function addPeriod(date: CalendarDate, { count, unit }: Period): CalendarDate {
  return toCalendarDate(PERIOD_ADDERS[unit](toLocalDate(date), count));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Returns the next Monday for a Saturday or Sunday, and `date` otherwise. */
export function skipWeekend(date: CalendarDate): CalendarDate {
  const localDate = toLocalDate(date);
  return isWeekend(localDate) ? toCalendarDate(nextMonday(localDate)) : date;
}
