import type { CalendarDate } from './calendarDate.ts';

const dayAndMonthFormat = new Intl.DateTimeFormat('uk', { timeZone: 'UTC', day: 'numeric', month: 'long' });
const weekdayFormat = new Intl.DateTimeFormat('uk', { timeZone: 'UTC', weekday: 'long' });

/** Formats a date as `8 січня 2027 року`. */
export function formatLongDate(date: CalendarDate): string {
  return `${dayAndMonthFormat.format(new Date(date))} ${date.slice(0, 4)} року`;
}

/** Formats a date as `п’ятниця`. */
export function formatWeekday(date: CalendarDate): string {
  return weekdayFormat.format(new Date(date)).replace('ʼ', '’');
}

/** Formats a date as `08.01.2027`. */
export function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}
