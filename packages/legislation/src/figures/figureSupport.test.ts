import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { annotateFines, findUnsupportedFigures } from './index.ts';

const FINE = 'тягне штраф від ста до трьохсот неоподатковуваних мінімумів доходів громадян';
const THRESHOLD = 'якщо вартість речі не перевищує двох неоподатковуваних мінімумів доходів громадян';

it.each([
  ['1 700–5 100 грн', FINE],
  ['3 доби', 'сімдесят дві години'],
  ['14 днів', 'за два тижні'],
  ['пів року', 'шість місяців'],
  ['25%', 'однієї чверті'],
  ['1 місяць', 'у місячний строк'],
  ['10 мінімальних зарплат', 'у десятикратному розмірі мінімальної заробітної плати'],
  ['інвалідність 2 групи', 'I чи II групи'],
  ['один із батьків з першого дня', ''],
])('accepts «%s» given «%s»', (claim, source) => {
  expect(findUnsupportedFigures(claim, [source])).toEqual([]);
});

it.each([
  ['300 грн', FINE],
  ['34 грн', THRESHOLD],
  ['10 місяців', 'десять днів'],
  ['10 робочих днів', 'десять днів'],
  ['30 днів', 'одного місяця'],
  ['протягом тижня', 'трьох днів'],
  ['штраф 5000', FINE],
  ['п’ятнадцятиденний строк', 'десять днів'],
])('rejects «%s» given «%s»', (claim, source) => {
  expect(findUnsupportedFigures(claim, [source])).toHaveLength(1);
});

it('converts a fine to hryvnias and leaves a qualifying threshold', () => {
  expect(annotateFines(`${FINE}, ${THRESHOLD}.`)).toBe(`${FINE} [1 700–5 100 грн], ${THRESHOLD}.`);
});

it('accepts a fine in hryvnias only at 17 per tax-free minimum', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: -3, max: 3 }), (unitCount, error) => {
      const figures = findUnsupportedFigures(`${unitCount * 17 + error} грн`, [
        `штраф ${unitCount} неоподатковуваних мінімумів`,
      ]);
      expect(figures).toHaveLength(error === 0 ? 0 : 1);
    }),
    { seed: 1 },
  );
});
