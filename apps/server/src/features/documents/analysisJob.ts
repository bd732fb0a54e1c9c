import type { Row } from '../../database/database.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';
import type { Job } from '../../jobs/job.ts';
import { failAnswer } from '../messages/pendingAnswers.ts';
import { addQuestionAnswer } from './addQuestionAnswer.ts';
import { analyzeDocument } from './analyzeDocument.ts';
import { createDocumentContext, type DocumentContext } from './documentContext.ts';
import { readPageImage } from './getDocument.ts';
import { joinParagraphs } from './reading/assembleDocument.ts';
import { readDocument } from './reading/readDocument.ts';
import {
  completeAnalysis,
  discardUpload,
  type AnalysisFailure,
  type AnalysisResult,
  type PendingAnalysis,
} from './settleAnalysis.ts';

const GENERAL_FAILURE: AnalysisFailure = { errorCode: 'analysis_failed' };

async function analyzeUpload(
  context: DocumentContext,
  upload: Row<'DocumentUpload'>,
  signal: AbortSignal,
): Promise<AnalysisResult | AnalysisFailure> {
  const images = await Promise.all(
    upload.pageKeys.map((_key, index) => readPageImage(context, upload, index + 1)),
  );
  const document = await readDocument(context.textRecognizer, images, signal);
  if ('unclearPageNumbers' in document) return { errorCode: 'photo_unclear', ...document };
  const analysis = await analyzeDocument(context.documentAnalyzer, document, context.clock.now(), signal);
  const result = { analysis, ocrText: joinParagraphs(document.paragraphs), immediateSteps: [], guideIds: [] };
  const question = await context.db.orm.public.Message.where({
    conversationId: upload.conversationId,
    position: 0,
  })
    .select('text')
    .first();
  return question?.text ? addQuestionAnswer(context, result, question.text, signal) : result;
}

/** A failed analysis is final. The queue retries only a run that a shutdown, a crash or the database interrupted. */
export const analysisJob: Job<PendingAnalysis> = {
  name: 'analyze-document',
  queueOptions: { retryLimit: 3, heartbeatSeconds: 20 },
  workOptions: { localConcurrency: 4, pollingIntervalSeconds: 1 },
  async runJob(serverContext, pendingAnalysis, jobSignal) {
    const context = createDocumentContext(serverContext);
    const { userId, documentId } = pendingAnalysis;
    const upload = await runUserTransaction(context, userId, ({ transaction }) =>
      transaction.orm.public.DocumentUpload.where({ id: documentId, analysisStatus: 'analysing' }).first(),
    );
    const signal = AbortSignal.any([jobSignal, AbortSignal.timeout(context.analysisTimeoutMs)]);
    let outcome: AnalysisResult | AnalysisFailure = GENERAL_FAILURE;
    try {
      if (upload) outcome = await analyzeUpload(context, upload, signal);
    } catch (error) {
      jobSignal.throwIfAborted();
      context.logger.error({ err: error, userId }, 'Document analysis failed');
    }
    await runUserTransaction(context, userId, async (scope) => {
      if ('analysis' in outcome && (await completeAnalysis(scope, pendingAnalysis, outcome))) return;
      const failure = 'errorCode' in outcome ? outcome : GENERAL_FAILURE;
      await failAnswer(scope, pendingAnalysis, failure.errorCode);
      await discardUpload(scope.transaction, documentId, failure, scope.now);
    });
  },
};
