import type { LawyerRecord, LawyerRecordQuery, LawyerStatus } from '@legal-rights/contracts/admin/lawyers';
import type { ListPage } from '@legal-rights/contracts/admin/lists';
import { ADMIN_API_PATH } from '@legal-rights/contracts/admin/session';
import type { Language } from '@legal-rights/contracts/lawyers';
import { and, optionalFilters } from '@prisma/orm-postgres/orm-client';
import type { DatabaseContext } from '../../context.ts';
import type { Queryable, Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getListWindow } from '../operators/getListWindow.ts';
import { LISTED_LAWYER, selectLawyers } from './selectLawyers.ts';
import { createPhotoUrl } from './serializeLawyer.ts';

const STATUS_FILTERS: Record<LawyerStatus, { verified?: boolean; active: boolean }> = {
  listed: LISTED_LAWYER,
  unverified: { verified: false, active: true },
  hidden: { active: false },
};

function serializeRecord(row: Row<'Lawyer'> & { verifiedBy: Row<'Operator'> | null }): LawyerRecord {
  const {
    cityKey,
    photoHash,
    active,
    verified,
    certificateNumber,
    verifiedAt,
    verifiedBy,
    verifiedById,
    ...profile
  } = row;
  return {
    ...profile,
    categories: [...row.categories],
    languages: row.languages as Language[],
    photoUrl: createPhotoUrl(row, ADMIN_API_PATH),
    status: active ? (verified ? 'listed' : 'unverified') : 'hidden',
    verification:
      certificateNumber && verifiedBy && verifiedAt
        ? { certificateNumber, operatorName: verifiedBy.fullName, verifiedAt: verifiedAt.toISOString() }
        : null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function getLawyerRecord(db: Queryable, id: string): Promise<LawyerRecord> {
  const row = await db.orm.public.Lawyer.where({ id }).include('verifiedBy').first();
  if (!row) throw new ApiError('not_found', 'The lawyer does not exist');
  return serializeRecord(row);
}

/** One pattern per run of letters. It lists both cases, because ILIKE ignores Cyrillic case only in some locales. */
function createNamePatterns(name: string): string[] {
  return (name.match(/[\p{Lu}\p{Ll}\d]+/gu) ?? []).map((word) =>
    word.replace(/./gu, (letter) => `(?:${letter.toLowerCase()}|${letter.toUpperCase()})`),
  );
}

export async function listLawyerRecords(
  context: DatabaseContext,
  query: LawyerRecordQuery,
): Promise<ListPage<LawyerRecord>> {
  const { direction, offset, limit } = getListWindow(query);
  const { verified, active } = query.status ? STATUS_FILTERS[query.status] : {};
  const namePatterns = createNamePatterns(query.name ?? '');
  const lawyers = selectLawyers(context.db, query)
    .with(optionalFilters({ verified, active }))
    .with(
      (collection) =>
        namePatterns.length > 0 &&
        collection.where((lawyer, { fns }) =>
          and(
            ...namePatterns.map((pattern) => fns.raw`${lawyer.fullName} ~ ${pattern}`.returns('pg/bool@1')),
          ),
        ),
    );
  const { total } = await lawyers.aggregate((aggregate) => ({ total: aggregate.count() }));
  const rows = await lawyers
    .include('verifiedBy')
    .orderBy([(lawyer) => lawyer[query.sort][direction](), (lawyer) => lawyer.id[direction]()])
    .offset(offset)
    .limit(limit)
    .all();
  return { data: rows.map(serializeRecord), total };
}
