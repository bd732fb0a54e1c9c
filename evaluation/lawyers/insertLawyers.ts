import { randomUUID } from 'node:crypto';
import { CATEGORIES } from '@legal-rights/contracts/category';
import { getCityKey } from '@legal-rights/contracts/cities';
import { CITY_ALIASES } from '@legal-rights/contracts/cityAliases';
import { LANGUAGES } from '@legal-rights/contracts/lawyers';
import * as fc from 'fast-check';
import type { DatabaseContext } from '../../apps/server/src/context.ts';

/** Kyiv a quarter of the time. */
export const cityArbitrary = fc.oneof(fc.constant('Київ'), {
  arbitrary: fc.constantFrom(...Object.keys(CITY_ALIASES)),
  weight: 3,
});

/** No generated lawyer speaks it. */
export const UNUSED_LANGUAGE = 'ukl';

const lawyerArbitrary = fc.record({
  city: cityArbitrary,
  categories: fc.subarray([...CATEGORIES], { minLength: 1, maxLength: 2 }),
  languages: fc.subarray(
    LANGUAGES.filter((language) => language !== UNUSED_LANGUAGE),
    { minLength: 1, maxLength: 3 },
  ),
  onlineConsult: fc.boolean(),
  yearsPractice: fc.nat(40),
});

/** Inserts fictional, listed lawyers with biographies of 600 characters. */
export async function insertLawyers({ pool, clock }: DatabaseContext, lawyerCount: number): Promise<void> {
  const lawyers = await fc.sample(fc.noBias(lawyerArbitrary), { seed: 1, numRuns: lawyerCount });
  const rows = lawyers.map((lawyer, index) => ({
    ...lawyer,
    id: randomUUID(),
    fullName: `Вигаданий Юрист ${index}`,
    bio: 'Вигаданий опис практики.'.repeat(25),
    cityKey: getCityKey(lawyer.city),
    feeNote: 'Від 500 грн',
    phone: '+12025550100',
    verified: true,
    active: true,
    createdAt: clock.now(),
    updatedAt: clock.now(),
  }));
  await pool.query('INSERT INTO "Lawyer" SELECT * FROM jsonb_populate_recordset(NULL::"Lawyer", $1)', [
    JSON.stringify(rows),
  ]);
  await pool.query('ANALYZE "Lawyer"');
}
