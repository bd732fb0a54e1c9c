import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addPeriod, countDays } from '../dates/index.ts';
import {
  calculateDeadline,
  countingRuleFileSchema,
  deadlineFileSchema,
  DEADLINES,
  getDeadline,
} from './index.ts';

const DATA_DIRECTORY = new URL('../../data/deadlines/', import.meta.url);

const addDays = (date, count) => addPeriod(date, { count, unit: 'day' });
const isWeekend = (date) => new Date(date).getUTCDay() % 6 === 0;
const dates = fc.nat(4000).map((count) => addDays('2022-01-01', count));

it.each(readdirSync(DATA_DIRECTORY))('%s matches its schema', (fileName) => {
  const schema = fileName === 'counting-rules.json' ? countingRuleFileSchema : deadlineFileSchema;
  const content = JSON.parse(readFileSync(new URL(fileName, DATA_DIRECTORY), 'utf8'));
  expect(() => schema.validateSync(content, { strict: true })).not.toThrow();
});

it('has unique ids and a source for every cited provision', () => {
  expect(new Set(DEADLINES.map(({ id }) => id)).size).toBe(DEADLINES.length);
  for (const { id, rule, caution, afterExpiry, countingRule, sources } of DEADLINES) {
    const provisionIds = [rule, caution, afterExpiry, countingRule].flatMap(
      (text) => text?.provisionIds ?? [],
    );
    expect(rule.provisionIds, id).not.toEqual([]);
    expect(Object.keys(sources), id).toEqual(expect.arrayContaining(provisionIds));
  }
});

it.each([
  ['starts on the next day', 'police-fine-appeal', '2027-01-04', '2027-01-14'],
  [
    'keeps a Saturday under the Code of Administrative Offences',
    'police-fine-appeal',
    '2027-01-06',
    '2027-01-16',
  ],
  ['moves a Saturday to Monday in an administrative court', 'tcc-fine-appeal', '2027-01-06', '2027-01-18'],
  ['moves a Sunday to Monday in a civil court', 'court-order-cancellation', '2027-01-02', '2027-01-18'],
  ['keeps a Sunday for a missed summons', 'summons-absence-notice', '2027-01-07', '2027-01-10'],
  ['keeps a public holiday', 'tcc-fine-appeal', '2026-12-22', '2027-01-01'],
  ['counts working days across a weekend', 'insurer-notice', '2027-01-07', '2027-01-12'],
  ['counts working days from a Saturday', 'insurer-notice', '2027-01-09', '2027-01-13'],
  ['counts a public holiday as a working day', 'insurer-notice', '2026-12-31', '2027-01-05'],
  [
    'ends a short month on its last day, a Sunday, under the Labour Code',
    'dismissal-claim',
    '2027-01-31',
    '2027-02-28',
  ],
  [
    'moves the end of a short month to Monday under the Civil Code',
    'inheritance-acceptance',
    '2026-08-31',
    '2027-03-01',
  ],
  ['ends a year from 29 February on 28 February', 'insurance-property-claim', '2024-02-29', '2025-02-28'],
  ['adds the appeal period to the discount period', 'tcc-fine-discount', '2027-01-05', '2027-01-25'],
])('%s', (_title, deadlineId, startDate, expectedDate) => {
  expect(calculateDeadline(getDeadline(deadlineId), startDate).lastDate).toBe(expectedDate);
});

it('postpones the last day only from a weekend, only where the code says so, and explains every weekend', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...DEADLINES), dates, (deadline, startDate) => {
      const endDate = addPeriod(startDate, deadline.period);
      const { lastDate, weekendNote } = calculateDeadline(deadline, startDate);
      const daysToMonday = [1, 0, 0, 0, 0, 0, 2][new Date(endDate).getUTCDay()];
      expect(countDays(endDate, lastDate)).toBe(deadline.countingRule.skipsWeekend ? daysToMonday : 0);
      expect(weekendNote !== undefined).toBe(isWeekend(endDate));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('never gives a later last day for an earlier start, which makes a prefilled document date safe', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...DEADLINES), dates, fc.nat(5), (deadline, startDate, delayDays) => {
      const { lastDate } = calculateDeadline(deadline, startDate);
      const delayedDate = calculateDeadline(deadline, addDays(startDate, delayDays)).lastDate;
      expect(startDate < lastDate && lastDate <= delayedDate).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('ends a period in working days on the last of exactly that many weekdays', async () => {
  await fc.assert(
    fc.property(dates, (startDate) => {
      const weekdays = [1, 2, 3, 4, 5]
        .map((count) => addDays(startDate, count))
        .filter((date) => !isWeekend(date));
      expect(calculateDeadline(getDeadline('insurer-notice'), startDate).lastDate).toBe(weekdays[2]);
    }),
    { seed: 1 },
  );
});
