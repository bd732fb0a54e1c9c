import { MAX_YEARS_PRACTICE } from '@legal-rights/contracts/admin/lawyers';
import { expect, it } from 'vitest';
import { formatPractice } from './index.ts';

it('agrees with the CLDR plural rules for every accepted yearsPractice', () => {
  const units = { one: 'рік', few: 'роки', many: 'років' };
  for (let yearCount = 1; yearCount <= MAX_YEARS_PRACTICE; yearCount++) {
    expect(formatPractice(yearCount)).toBe(
      `${yearCount}\u00a0${units[new Intl.PluralRules('uk').select(yearCount)]} практики`,
    );
  }
});
