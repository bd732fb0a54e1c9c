import { findCatalogAct } from '@legal-rights/content/acts';
import { createProvisionId } from '@legal-rights/content/sources';
import type { ParsedAct, Provision } from '@legal-rights/legislation/provisions';
import type { DatabaseContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';

export type ActRecord = Row<'Act'>;

type VersionRow = Omit<Provision, 'id' | 'anchor'> & { anchor: string | null; editionDate: string };

const SELECT_VERSIONS = `
  SELECT "actId", article, label, title, status, paragraphs, notes, hash, anchor, "editionDate"
  FROM "ProvisionVersion"`;

export interface StoredVersion {
  provision: Provision;
  editionDate: string;
}

async function queryVersions(
  context: DatabaseContext,
  condition: string,
  values: string[],
): Promise<StoredVersion[]> {
  const { rows } = await context.pool.query<VersionRow>(
    `${SELECT_VERSIONS} WHERE ${condition} ORDER BY position`,
    values,
  );
  return rows.map(({ anchor, editionDate, ...fields }) => ({
    provision: { id: createProvisionId(fields.actId, fields.article), ...fields, ...(anchor && { anchor }) },
    editionDate,
  }));
}

export async function findProvisionVersion(
  context: DatabaseContext,
  { actId, article, hash }: Pick<Provision, 'actId' | 'article' | 'hash'>,
): Promise<StoredVersion | undefined> {
  return (
    await queryVersions(context, '"actId" = $1 AND article = $2 AND hash = $3', [actId, article, hash])
  )[0];
}

export async function loadCurrentProvisions(context: DatabaseContext, actId: string): Promise<Provision[]> {
  return (await queryVersions(context, '"actId" = $1 AND "isCurrent"', [actId])).map(
    ({ provision }) => provision,
  );
}

/** Records of acts that have left the catalog are ignored. */
export async function loadActRecords(context: DatabaseContext): Promise<Map<string, ActRecord>> {
  const records = await context.db.orm.public.Act.all();
  return new Map(
    records.filter(({ actId }) => findCatalogAct(actId)).map((record) => [record.actId, record]),
  );
}

/** A repealed act is returned without provisions, which also removes its annotations from search. */
export async function loadImportedActs(
  context: DatabaseContext,
  records: Iterable<ActRecord>,
): Promise<ParsedAct[]> {
  const acts: ParsedAct[] = [];
  for (const { actId, editionDate, importedAt, isRepealed } of records) {
    if (!importedAt) continue;
    const isInForce = !isRepealed && !findCatalogAct(actId)?.repealedBy;
    const provisions = isInForce ? await loadCurrentProvisions(context, actId) : [];
    acts.push({ actId, editionDate: editionDate ?? '', provisions });
  }
  return acts;
}

export async function updateActRecord(
  { db }: { db: Pick<DatabaseContext['db'], 'orm'> },
  actId: string,
  changes: Partial<ActRecord>,
): Promise<void> {
  await db.orm.public.Act.upsert({ create: { actId, ...changes }, update: changes, conflictOn: ['actId'] });
}

/** Replaces an act's current text in one transaction. Earlier wordings stay, for the answers that cite them. */
export async function storeAct(
  context: DatabaseContext,
  act: ParsedAct,
  changes: Partial<ActRecord>,
): Promise<void> {
  const { actId, editionDate } = act;
  const rows = JSON.stringify(
    act.provisions.map((provision, position) => ({ ...provision, position, editionDate, isCurrent: true })),
  );
  await context.db.transaction(async (transaction) => {
    // Locks the act's row, so concurrent imports of one act run in turn.
    await updateActRecord({ db: transaction }, actId, { ...changes, editionDate });
    const statements = [
      transaction.raw
        .sql`UPDATE "ProvisionVersion" SET "isCurrent" = false WHERE "actId" = ${actId} AND "isCurrent"`,
      transaction.raw.sql`
        INSERT INTO "ProvisionVersion"
        SELECT * FROM jsonb_populate_recordset(NULL::"ProvisionVersion", ${rows}::text::jsonb)
        ON CONFLICT ("actId", article, hash) DO UPDATE SET
          (label, title, paragraphs, notes, anchor, position, "editionDate", "isCurrent") =
          (excluded.label, excluded.title, excluded.paragraphs, excluded.notes, excluded.anchor,
           excluded.position, excluded."editionDate", true)`,
    ];
    for (const statement of statements) await transaction.execute(statement.affectedCount().build());
  });
}
