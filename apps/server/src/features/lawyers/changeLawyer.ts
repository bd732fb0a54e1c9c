import type { AuditAction, AuditValue } from '@legal-rights/contracts/admin/audit';
import type { LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import type { DatabaseContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { computeChanges, runAuditedTransaction, type AuditedTransaction } from '../operators/auditLog.ts';
import { getLawyerRecord } from './lawyerRecords.ts';

export interface LawyerTarget {
  operatorId: string;
  lawyerId: string;
}

interface LawyerChange {
  action: AuditAction;
  /** Compared with the stored values and listed in the audit log. */
  auditedColumns: Partial<Row<'Lawyer'>> & Record<string, AuditValue>;
  /** Written only when an audited column changes. */
  derivedColumns?: Partial<Row<'Lawyer'>>;
}

/** Locks the lawyer, applies the change and logs it. A change without effect leaves no entry. */
export function changeLawyer(
  context: DatabaseContext,
  { operatorId, lawyerId }: LawyerTarget,
  createChange: (lawyer: Row<'Lawyer'>, scope: AuditedTransaction) => LawyerChange | Promise<LawyerChange>,
): Promise<LawyerRecord> {
  return runAuditedTransaction(context, operatorId, async (scope) => {
    const lawyers = scope.transaction.orm.public.Lawyer.where({ id: lawyerId });
    const lawyer = await lawyers.forNoKeyUpdate().first();
    if (!lawyer) throw new ApiError('not_found', 'The lawyer does not exist');
    const { action, auditedColumns, derivedColumns } = await createChange(lawyer, scope);
    const changes = computeChanges(lawyer, auditedColumns);
    if (Object.keys(changes).length > 0) {
      const columns: Partial<Row<'Lawyer'>> = { ...auditedColumns, ...derivedColumns };
      await lawyers.updateAndCount(columns);
      await scope.recordAction(action, lawyerId, changes);
    }
    return getLawyerRecord(scope.transaction, lawyerId);
  });
}
