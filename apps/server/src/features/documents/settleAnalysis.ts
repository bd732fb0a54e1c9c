import { CHECKLISTS } from '@legal-rights/content/checklists';
import { PAGE_RETENTION_DAYS, type DocumentAnalysis } from '@legal-rights/contracts/documents';
import type { ErrorCode } from '@legal-rights/contracts/errors';
import type { Answer } from '@legal-rights/contracts/questions';
import { addDays } from 'date-fns/addDays';
import type { Queryable } from '../../database/database.ts';
import type { UserTransaction } from '../../database/runUserTransaction.ts';
import { completeAnswer, type PendingAnswer } from '../messages/pendingAnswers.ts';
import { formatAnalysis, listAllCitations } from './formatAnalysis.ts';
import { serializeAnalysis } from './storedAnalysis.ts';

export const PENDING_TITLE = 'Аналіз документа';

export interface PendingAnalysis extends PendingAnswer {
  userId: string;
  documentId: string;
}

export interface AnalysisResult extends Pick<Answer, 'immediateSteps' | 'guideIds'> {
  analysis: DocumentAnalysis;
  ocrText: string;
}

export interface AnalysisFailure {
  errorCode: ErrorCode;
  unclearPageNumbers?: number[];
}

/** Stores the result and charges one question. Returns false when the document was deleted or abandoned meanwhile. */
export async function completeAnalysis(
  scope: UserTransaction,
  pendingAnalysis: PendingAnalysis,
  { analysis, ocrText, ...urgentHelp }: AnalysisResult,
): Promise<boolean> {
  const { Conversation, DocumentUpload, StoredFile } = scope.transaction.orm.public;
  const { documentId } = pendingAnalysis;
  const document = await DocumentUpload.first({ id: documentId });
  const answer: Answer = {
    ...urgentHelp,
    text: formatAnalysis(analysis),
    citations: listAllCitations(analysis),
    outcome: 'answered',
    category: CHECKLISTS[analysis.documentType].category,
  };
  if (
    !document ||
    !(await completeAnswer(
      scope,
      pendingAnalysis,
      answer,
      scope.now.getTime() - document.createdAt.getTime(),
    ))
  )
    return false;
  await DocumentUpload.where({ id: documentId }).updateAndCount({
    analysisStatus: 'done',
    analysis: serializeAnalysis(analysis),
    ocrText,
    analysedAt: scope.now,
  });
  await StoredFile.where({ documentId }).updateAndCount({
    expiresAt: addDays(scope.now, PAGE_RETENTION_DAYS),
  });
  await Conversation.where({ id: document.conversationId, title: PENDING_TITLE }).updateAndCount({
    title: analysis.title,
  });
  return true;
}

/** Deletes the pages, and the conversation unless it has follow-ups. The status stays readable until the purge. */
export async function discardUpload(
  transaction: Queryable,
  documentId: string,
  failure: AnalysisFailure,
  now: Date,
): Promise<void> {
  const { Conversation, DocumentUpload, StoredFile } = transaction.orm.public;
  const [document] = await DocumentUpload.where({ id: documentId, analysisStatus: 'analysing' })
    .select('conversationId')
    .updateAll({ ...failure, analysisStatus: 'failed', pageKeys: [] });
  if (!document) return;
  await StoredFile.where({ documentId }).deleteAndCount();
  await Conversation.where({ id: document.conversationId, messageCount: 2 }).updateAndCount({
    deletedAt: now,
  });
}
