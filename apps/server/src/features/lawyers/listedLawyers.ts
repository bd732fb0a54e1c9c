import { idSchema } from '@legal-rights/contracts/fields';
import type { Lawyer, LawyerCities, LawyerPage, LawyerQuery } from '@legal-rights/contracts/lawyers';
import type { DatabaseContext } from '../../context.ts';
import { queryBuilder } from '../../database/database.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { LISTED_LAWYER, selectLawyers } from './selectLawyers.ts';
import { serializeLawyer } from './serializeLawyer.ts';

const lawyerQuery = await queryBuilder.prepare({ id: 'pg/uuid@1' }, ({ id }) =>
  queryBuilder.orm.public.Lawyer.where({ id, ...LISTED_LAWYER }).prepared.first(),
);

function decodeCursor(cursor: string): { yearsPractice: number; id: string } {
  const [, years, id] = /^(\d{1,2})_(.+)$/.exec(cursor) ?? [];
  if (!id || !idSchema.isValidSync(id))
    throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  return { yearsPractice: Number(years), id };
}

export async function listLawyers(
  context: DatabaseContext,
  { cursor, limit, ...filter }: LawyerQuery,
  origin: string,
): Promise<LawyerPage> {
  const rows = await selectLawyers(context.db, filter)
    .where(LISTED_LAWYER)
    .orderBy([(lawyer) => lawyer.yearsPractice.desc(), (lawyer) => lawyer.id.desc()])
    .with((lawyers) => cursor && lawyers.cursor(decodeCursor(cursor)))
    .limit(limit + 1)
    .all();
  const { items, nextCursor } = splitPage(rows, limit, (row) => `${row.yearsPractice}_${row.id}`);
  return { lawyers: items.map((row) => serializeLawyer(row, origin)), nextCursor };
}

export async function findLawyer(
  context: DatabaseContext,
  id: string,
  origin: string,
): Promise<Lawyer | null> {
  const row = await lawyerQuery.query(context.db.runtime(), { id });
  return row && serializeLawyer(row, origin);
}

export async function listLawyerCities(context: DatabaseContext): Promise<LawyerCities> {
  // A small town can be stored in several spellings. Its most frequent one represents it.
  const { rows } = await context.pool.query<{ city: string }>(`
    SELECT mode() WITHIN GROUP (ORDER BY city) AS city FROM "Lawyer" WHERE verified AND active
    GROUP BY "cityKey" ORDER BY count(*) DESC, "cityKey"`);
  return { cities: rows.map(({ city }) => city) };
}
