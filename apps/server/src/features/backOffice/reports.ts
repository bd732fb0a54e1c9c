import type { ListPage } from '@legal-rights/contracts/admin/lists';
import type {
  CitedText,
  ReportDetails,
  ReportQuery,
  ReportSummary,
} from '@legal-rights/contracts/admin/reports';
import type { Citation } from '@legal-rights/contracts/legislation';
import type { DatabaseContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getListWindow } from '../operators/getListWindow.ts';

// These fragments define all that an operator can read of a conversation. Deleting it withdraws its reports.
const SUMMARY_COLUMNS = `
  report.id, report.status, report.reason, report.comment, report."createdAt", question.text AS question,
  answer."inputMode" = 'document' AS "isDocumentAnalysis"`;
const REPORT_TABLES = `
  "Report" report
  JOIN "Message" answer ON answer.id = report."messageId"
  JOIN "Conversation" conversation ON conversation.id = answer."conversationId" AND conversation."deletedAt" IS NULL
  JOIN "Message" question ON question."conversationId" = conversation.id AND question.position = answer.position - 1`;

type SummaryRow = Omit<ReportSummary, 'createdAt'> & { createdAt: Date };

interface DetailsRow extends SummaryRow, Pick<ReportDetails, 'answer' | 'correction' | 'reviewerName'> {
  citations: Citation[];
  reviewedAt: Date | null;
}

export async function listReports(
  context: DatabaseContext,
  query: ReportQuery,
): Promise<ListPage<ReportSummary>> {
  const { direction, offset, limit } = getListWindow(query);
  const source = `FROM ${REPORT_TABLES}
    WHERE ($1::text IS NULL OR report.status = $1) AND ($2::text IS NULL OR report.reason = $2)`;
  const filterValues = [query.status, query.reason];
  const counts = await context.pool.query<{ total: number }>(
    `SELECT count(*)::int AS total ${source}`,
    filterValues,
  );
  const { rows } = await context.pool.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} ${source} ORDER BY report."createdAt" ${direction}, report.id OFFSET $3 LIMIT $4`,
    [...filterValues, offset, limit],
  );
  return {
    data: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    total: counts.rows[0]?.total ?? 0,
  };
}

async function loadCitedText(context: DatabaseContext, citation: Citation): Promise<CitedText> {
  const { actId, article, hash } = citation;
  const version = await context.db.orm.public.ProvisionVersion.where({ actId, article, hash }).first();
  const paragraphs = (version?.paragraphs ?? []) as { text: string }[];
  return {
    ...citation,
    paragraphs: paragraphs.map(({ text }) => text),
    isSuperseded: version?.isCurrent === false,
  };
}

export async function getReport(context: DatabaseContext, reportId: string): Promise<ReportDetails> {
  const { rows } = await context.pool.query<DetailsRow>(
    `SELECT ${SUMMARY_COLUMNS}, answer.text AS answer, answer.citations,
       report.correction, report."reviewedAt", reviewer."fullName" AS "reviewerName"
     FROM ${REPORT_TABLES} LEFT JOIN "Operator" reviewer ON reviewer.id = report."reviewedById"
     WHERE report.id = $1`,
    [reportId],
  );
  const [row] = rows;
  if (!row) throw new ApiError('not_found', 'The report does not exist');
  return {
    ...row,
    citations: await Promise.all(row.citations.map((citation) => loadCitedText(context, citation))),
    createdAt: row.createdAt.toISOString(),
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
  };
}
