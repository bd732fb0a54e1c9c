import { isDeepStrictEqual } from 'node:util';
import {
  AUDIT_ACTION_RESOURCES,
  type AuditAction,
  type AuditChanges,
  type AuditEntry,
  type AuditQuery,
  type AuditValue,
} from '@legal-rights/contracts/admin/audit';
import type { ListPage } from '@legal-rights/contracts/admin/lists';
import { optionalFilters } from '@prisma/orm-postgres/orm-client';
import type { DatabaseContext } from '../../context.ts';
import type { Transaction } from '../../database/database.ts';
import { getListWindow } from './getListWindow.ts';

export interface AuditedTransaction {
  transaction: Transaction;
  now: Date;
  /** Adds an entry that commits or rolls back with the change. `changes` never holds a citizen's data. */
  recordAction: (action: AuditAction, resourceId: string, changes?: AuditChanges) => Promise<void>;
}

export function runAuditedTransaction<Result>(
  context: DatabaseContext,
  operatorId: string,
  callback: (scope: AuditedTransaction) => Promise<Result>,
): Promise<Result> {
  const now = context.clock.now();
  return context.db.transaction((transaction) =>
    callback({
      transaction,
      now,
      async recordAction(action, resourceId, changes = {}) {
        const resource = AUDIT_ACTION_RESOURCES[action];
        await transaction.orm.public.AuditEntry.create({
          operatorId,
          action,
          resource,
          resourceId,
          changes,
          createdAt: now,
        });
      },
    }),
  );
}

/** The fields of `next` that differ from `previous`. */
export function computeChanges(
  previous: Record<string, unknown>,
  next: Record<string, AuditValue>,
): AuditChanges {
  return Object.fromEntries(
    Object.entries(next)
      .map(([field, to]) => [field, { from: (previous[field] ?? null) as AuditValue, to }] as const)
      .filter(([, { from, to }]) => !isDeepStrictEqual(from, to)),
  );
}

export async function listAuditEntries(
  context: DatabaseContext,
  query: AuditQuery,
): Promise<ListPage<AuditEntry>> {
  const { action, resourceId } = query;
  const { direction, offset, limit } = getListWindow(query);
  const entries = context.db.orm.public.AuditEntry.with(optionalFilters({ action, resourceId }));
  const { total } = await entries.aggregate((aggregate) => ({ total: aggregate.count() }));
  const rows = await entries
    .include('operator')
    .orderBy([(entry) => entry.createdAt[direction](), (entry) => entry.id[direction]()])
    .offset(offset)
    .limit(limit)
    .all();
  const lawyers = await context.db.orm.public.Lawyer.select('id', 'fullName')
    .where((lawyer) => lawyer.id.in(rows.map((row) => row.resourceId)))
    .all();
  const data = rows.map((row) => ({
    id: row.id,
    operatorName: row.operator.fullName,
    operatorEmail: row.operator.email,
    action: row.action as AuditAction,
    resource: row.resource,
    resourceId: row.resourceId,
    lawyerName: lawyers.find(({ id }) => id === row.resourceId)?.fullName ?? null,
    changes: row.changes as AuditChanges,
    createdAt: row.createdAt.toISOString(),
  }));
  return { data, total };
}
