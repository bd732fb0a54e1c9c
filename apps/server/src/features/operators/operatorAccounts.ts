import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@legal-rights/contracts/admin/audit';
import type { DatabaseContext } from '../../context.ts';
import { OperationalError } from '../../logging/OperationalError.ts';
import { runAuditedTransaction } from './auditLog.ts';
import { hashPassword } from './passwords.ts';

// A command has no signed-in operator, so its audit entry is attributed to the account that it changed.

export interface OperatorAccount {
  /** In lower case. */
  email: string;
  fullName: string;
  password: string;
}

/** Returns the operator's id. */
export async function createOperator(
  context: DatabaseContext,
  { email, fullName, password }: OperatorAccount,
): Promise<string> {
  if (await context.db.orm.public.Operator.where({ email }).first()) {
    throw new OperationalError('An operator with this email exists. Use reset-password to restore access.');
  }
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  await runAuditedTransaction(context, id, async ({ transaction, now, recordAction }) => {
    await transaction.orm.public.Operator.create({ id, email, fullName, passwordHash, createdAt: now });
    await recordAction('operator_created', id);
  });
  return id;
}

/** Applies `changes` and revokes the operator's sessions. */
async function updateOperator(
  context: DatabaseContext,
  email: string,
  action: AuditAction,
  changes: { isActive: boolean; passwordHash?: string },
): Promise<void> {
  const operator = await context.db.orm.public.Operator.where({ email }).first();
  if (!operator) throw new OperationalError('No operator has this email.');
  await runAuditedTransaction(context, operator.id, async ({ transaction, recordAction }) => {
    await transaction.orm.public.Operator.where({ id: operator.id }).updateAndCount(changes);
    await transaction.orm.public.OperatorSession.where({ operatorId: operator.id }).deleteAndCount();
    await recordAction(action, operator.id);
  });
}

/** Also reactivates a deactivated operator. */
export async function resetOperatorPassword(
  context: DatabaseContext,
  email: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await updateOperator(context, email, 'operator_password_reset', { isActive: true, passwordHash });
}

export function deactivateOperator(context: DatabaseContext, email: string): Promise<void> {
  return updateOperator(context, email, 'operator_deactivated', { isActive: false });
}
