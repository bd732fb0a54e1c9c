import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { getQuotaPeriod } from './getQuotaPeriod.ts';

const kyivFormat = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Kyiv',
  dateStyle: 'short',
  timeStyle: 'medium',
});

it.each([
  ['2027-03-01T00:00:00+02:00', '2027-03', '2027-03-31T21:00:00.000Z'],
  ['2027-10-01T00:00:00+03:00', '2027-10', '2027-10-31T22:00:00.000Z'],
  ['2027-12-31T23:59:59+02:00', '2027-12', '2027-12-31T22:00:00.000Z'],
])('maps %s to period %s', (now, periodMonth, resetsAt) => {
  expect(getQuotaPeriod(new Date(now))).toEqual({ periodMonth, resetsAt: new Date(resetsAt) });
});

it('resets at the next Kyiv midnight on the 1st', async () => {
  await fc.assert(
    fc.property(
      fc.date({ min: new Date('2025-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
      (now) => {
        const { periodMonth, resetsAt } = getQuotaPeriod(now);
        expect(kyivFormat.format(now).slice(0, 7)).toBe(periodMonth);
        expect(kyivFormat.format(resetsAt - 1).slice(0, 7)).toBe(periodMonth);
        expect(kyivFormat.format(resetsAt)).toMatch(/-01 00:00:00$/);
      },
    ),
    { seed: 1 },
  );
});
