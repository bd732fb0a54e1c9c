import { getCityKey } from '@legal-rights/contracts/cities';
import type { LawyerFilter } from '@legal-rights/contracts/lawyers';
import type { Queryable } from '../../database/database.ts';

/** The condition for appearing on any public route. */
export const LISTED_LAWYER = { verified: true, active: true };

/** The lawyers of any status that match `filter`. */
export function selectLawyers(
  db: Queryable,
  { category, city, online, language }: LawyerFilter,
): Queryable['orm']['public']['Lawyer'] {
  return db.orm.public.Lawyer.with((lawyers) => city && lawyers.where({ cityKey: getCityKey(city) }))
    .with((lawyers) => online === true && lawyers.where({ onlineConsult: true }))
    .with(
      (lawyers) =>
        category &&
        lawyers.where((lawyer, { fns }) =>
          fns.raw`${category} = ANY(${lawyer.categories})`.returns('pg/bool@1'),
        ),
    )
    .with(
      (lawyers) =>
        language &&
        lawyers.where((lawyer, { fns }) =>
          fns.raw`${language} = ANY(${lawyer.languages})`.returns('pg/bool@1'),
        ),
    );
}
