import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addPeriod,
  checkTypedDate,
  countDays,
  formatLongDate,
  formatNumericDate,
  formatWeekday,
  getKyivDate,
  parseTypedDate,
} from './index.ts';

const TODAY = '2027-01-08';
const DAY_MS = 86_400_000;
const dates = fc
  .integer({ min: 0, max: 30_000 })
  .map((dayIndex) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10));

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Europe/Kyiv', 'America/Santiago', 'Pacific/Auckland'])(
  'on a device in %s',
  (timeZone) => {
    it('changes the day at midnight in Kyiv, in winter and in summer', () => {
      vi.stubEnv('TZ', timeZone);
      const instants = [
        '2027-01-08T21:59:59Z',
        '2027-01-08T22:00:00Z',
        '2027-07-08T20:59:59Z',
        '2027-07-08T21:00:00Z',
      ];
      expect(instants.map((instant) => getKyivDate(new Date(instant)))).toEqual([
        '2027-01-08',
        '2027-01-09',
        '2027-07-08',
        '2027-07-09',
      ]);
    });

    it('adds and counts whole days across daylight saving changes', async () => {
      vi.stubEnv('TZ', timeZone);
      await fc.assert(
        fc.property(dates, fc.integer({ min: -400, max: 400 }), (date, count) => {
          const expectedDate = new Date(Date.parse(date) + count * DAY_MS).toISOString().slice(0, 10);
          expect(addPeriod(date, { count, unit: 'day' })).toBe(expectedDate);
          expect(countDays(date, expectedDate)).toBe(count);
        }),
        { seed: 1 },
      );
    });
  },
);

it('formats dates in Ukrainian', () => {
  expect([formatLongDate(TODAY), formatWeekday(TODAY)]).toEqual(['8 січня 2027 року', 'п’ятниця']);
});

it.each([
  '07.01.2027',
  '7.1.27',
  '7/1/2027',
  '07-01-2027',
  '7,01,2027',
  ' 07 01 2027 ',
  '07012027',
  '070127',
  '2027-01-07',
  '07.01.2027р.',
  'від 07.01.2027',
  '7 січня 2027',
  '«07» СІЧНЯ 2027 року',
  '7-го січ. 2027 р.',
  '7січня2027',
  '7 сiчня 2027',
  '7 января 2027 г.',
  'вчора',
  'Учора',
  'вчера',
])('parses "%s"', (text) => {
  expect(parseTypedDate(text, TODAY)).toEqual({ date: '2027-01-07' });
});

it('reads a two-digit year after the next year as 19xx', () => {
  expect(parseTypedDate('05.03.85', TODAY).date).toBe('1985-03-05');
});

it.each([
  ['', 'date_unrecognized'],
  ['минулого тижня', 'date_unrecognized'],
  ['07.01.202', 'date_unrecognized'],
  ['1112027', 'date_unrecognized'],
  ['7-8 січня 2027', 'date_unrecognized'],
  ['7 січня', 'date_year_missing'],
  ['07.01', 'date_year_missing'],
  ['29.02.2027', 'date_nonexistent'],
  ['12/25/2026', 'date_nonexistent'],
  ['09.01.2027', 'date_in_future'],
  ['31.12.2025', 'date_too_early'],
])('rejects "%s" with %s', (text, errorCode) => {
  expect(checkTypedDate(text, TODAY, { earliestDate: '2026-01-01' })).toEqual({ errorCode });
});

it('parses every date in numeric, Ukrainian and Russian spelling', async () => {
  const formats = ['uk', 'ru'].flatMap((locale) =>
    (['long', 'medium'] as const).map(
      (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' }),
    ),
  );
  await fc.assert(
    fc.property(dates, (date) => {
      for (const text of [
        date,
        formatNumericDate(date),
        formatLongDate(date),
        ...formats.map((format) => format.format(new Date(date))),
      ]) {
        expect(parseTypedDate(text, TODAY), text).toEqual({ date });
      }
    }),
    { seed: 1 },
  );
});

it('returns an existing date or an error code for any text', async () => {
  const texts = fc.array(fc.oneof(fc.nat(40), fc.nat(3000), fc.constantFrom('лютого', 'р'), fc.string()), {
    maxLength: 4,
  });
  await fc.assert(
    fc.property(texts, (tokens) => {
      const { date, errorCode } = parseTypedDate(tokens.join('.'), TODAY);
      if (date) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      else expect(errorCode).toMatch(/^date_/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
