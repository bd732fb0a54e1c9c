import { isExists } from 'date-fns/isExists';
import { addPeriod, toCalendarDate, type CalendarDate } from './calendarDate.ts';

export type DateErrorCode =
  'date_unrecognized' | 'date_year_missing' | 'date_nonexistent' | 'date_in_future' | 'date_too_early';

export type ParsedDate =
  { date: CalendarDate; errorCode?: undefined } | { date?: undefined; errorCode: DateErrorCode };

export const MAX_TYPED_DATE_LENGTH = 40;

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;

/** Ukrainian and Russian stems, which also match inflected and abbreviated names. */
const MONTH_PATTERNS = [
  /^(с[іиi]ч|янв)/,
  /^(лют|фев)/,
  /^(бер|мар)/,
  /^(кв[іиi]|апр)/,
  /^(тра|ма[йя])/,
  /^(чер|июн)/,
  /^(лип|июл)/,
  /^(сер|авг)/,
  /^(вер|сен)/,
  /^(жов|окт)/,
  /^(лис|ноя)/,
  /^(гру|дек)/,
];

/** The index is the number of days before today. */
const RELATIVE_DAY_PATTERNS = [/^(сьогодні|сегодня)$/, /^[ву]ч[ое]ра$/, /^позавч[ое]ра$/];

/** Ordinal endings and the word for a year, as in `8-го січня 2027 р.` */
const FILLER_WORD = /^(від|от|о?го|о?е|є|р|рік|року|г|года?)$/;

function splitTokens(text: string): string[] {
  const tokens = (text.toLowerCase().match(/\d+|\p{L}+/gu) ?? []).filter((token) => !FILLER_WORD.test(token));
  // A numeric keypad may have no separator key: `08012027` or `080127`.
  return /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(tokens.join(' '))?.slice(1) ?? tokens;
}

function parseMonthIndex(token: string): number | undefined {
  if (/^\d\d?$/.test(token)) return Number(token) - 1;
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(token));
  return monthIndex < 0 ? undefined : monthIndex;
}

/** A two-digit year is at most the next year; a larger one, as in a birth date, is in the 20th century. */
function parseYear(token: string, today: CalendarDate): number {
  if (token.length !== 2) return Number(token);
  const year = 2000 + Number(token);
  return year > Number(today.slice(0, 4)) + 1 ? year - 100 : year;
}

/** Parses a date as people type it. The day comes first unless the text starts with a four-digit year. */
export function parseTypedDate(text: string, today: CalendarDate): ParsedDate {
  const tokens = text.length > MAX_TYPED_DATE_LENGTH ? [] : splitTokens(text);
  const daysAgo = RELATIVE_DAY_PATTERNS.findIndex((pattern) => pattern.test(tokens.join(' ')));
  if (daysAgo >= 0) return { date: addPeriod(today, { count: -daysAgo, unit: 'day' }) };

  if (/^\d{4} /.test(tokens.join(' '))) tokens.reverse();
  const [dayToken = '', monthToken = '', yearToken] = tokens;
  const monthIndex = parseMonthIndex(monthToken);
  if (tokens.length > 3 || !/^\d\d?$/.test(dayToken) || monthIndex === undefined) {
    return { errorCode: 'date_unrecognized' };
  }
  if (yearToken === undefined) return { errorCode: 'date_year_missing' };

  const year = parseYear(yearToken, today);
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return { errorCode: 'date_unrecognized' };
  if (!isExists(year, monthIndex, Number(dayToken))) return { errorCode: 'date_nonexistent' };
  return { date: toCalendarDate(new Date(year, monthIndex, Number(dayToken))) };
}
