import type { ReportDetails, ReportReview } from '@legal-rights/contracts/admin/reports';
import type { DatabaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { computeChanges, runAuditedTransaction } from '../operators/auditLog.ts';
import { getReport } from './reports.ts';

/** Resolves or dismisses a report. A later review replaces the earlier one and its correction. */
export async function reviewReport(
  context: DatabaseContext,
  operatorId: string,
  reportId: string,
  review: ReportReview,
): Promise<ReportDetails> {
  // Throws for a withdrawn report.
  await getReport(context, reportId);
  const { status } = review;
  const correction = (status === 'resolved' && review.correction) || null;
  await runAuditedTransaction(context, operatorId, async ({ transaction, now, recordAction }) => {
    const reports = transaction.orm.public.Report.where({ id: reportId });
    const report = await reports.forNoKeyUpdate().first();
    if (!report || (report.reviewedAt?.toISOString() ?? null) !== review.reviewedAt) {
      throw new ApiError('conflict', 'reviewedAt is outdated: another operator has reviewed the report');
    }
    await reports.updateAndCount({ status, correction, reviewedById: operatorId, reviewedAt: now });
    // The entry outlives the account, and a correction can repeat the citizen's circumstances.
    const changes = computeChanges(
      { status: report.status, correctionLength: report.correction?.length ?? 0 },
      { status, correctionLength: correction?.length ?? 0 },
    );
    await recordAction(`report_${status}`, reportId, changes);
  });
  if (correction) {
    // Moves the conversation to the top of the user's list, where the correction is noticed.
    await context.db.orm.public.Conversation.where((conversation) =>
      conversation.messages.some((message) => message.report.some({ id: reportId })),
    ).updateAndCount({ updatedAt: context.clock.now() });
  }
  return getReport(context, reportId);
}
