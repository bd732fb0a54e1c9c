import type { DocumentUploadResponse } from '@legal-rights/contracts/documents';
import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import type { Queryable } from '../../database/database.ts';
import { runUserTransaction, type UserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { consumeRateLimit, type RateLimit } from '../../security/rateLimits.ts';
import { createConversation } from '../conversations/createConversation.ts';
import { createPendingAnswer } from '../messages/pendingAnswers.ts';
import { reserveQuestion } from '../quota/reservations.ts';
import { analysisJob } from './analysisJob.ts';
import type { DocumentContext } from './documentContext.ts';
import { readUpload, type Upload } from './readUpload.ts';
import { PENDING_TITLE } from './settleAnalysis.ts';

/** An unclear photo costs OCR time but no quota. */
const UPLOAD_LIMIT: RateLimit = { name: 'document_uploads', points: 30, durationSeconds: secondsInHour };
/** Outlasts a queue and a restart. An analysis that is not finished by then is abandoned. */
const RESERVATION_TTL_MS = millisecondsInHour;

async function findEarlierUpload(
  db: Queryable,
  userId: string,
  idempotencyKey: string,
): Promise<DocumentUploadResponse | undefined> {
  const { DocumentUpload, Message } = db.orm.public;
  const message = await Message.where({ userId, idempotencyKey }).select('conversationId').first();
  if (!message) return undefined;
  const { conversationId } = message;
  const document = await DocumentUpload.where({ conversationId }).select('id').first();
  if (!document)
    throw new ApiError(
      'idempotency_key_reused',
      'Idempotency-Key belongs to a question or a deleted document',
    );
  return { documentId: document.id, conversationId };
}

async function storeUpload(
  context: DocumentContext,
  scope: UserTransaction,
  { images, question }: Upload,
  idempotencyKey?: string,
): Promise<DocumentUploadResponse> {
  const { transaction, user, now } = scope;
  const { DocumentUpload } = transaction.orm.public;
  const reservation = await reserveQuestion(scope, RESERVATION_TTL_MS);
  const conversation = await createConversation(scope, {
    title: PENDING_TITLE,
    category: null,
    kind: 'document',
  });
  const pendingAnswer = await createPendingAnswer(scope, reservation, conversation, {
    text: question,
    inputMode: 'document',
    idempotencyKey,
  });
  const { id: documentId } = await DocumentUpload.select('id').create({
    conversationId: conversation.id,
    pageKeys: [],
    pageCount: images.length,
    analysisStatus: 'uploading',
    createdAt: now,
  });
  const pageKeys = [];
  for (const image of images)
    pageKeys.push(await context.fileStorage.writeFile(transaction, documentId, image, reservation.expiresAt));
  await DocumentUpload.where({ id: documentId }).updateAndCount({ pageKeys, analysisStatus: 'analysing' });
  // Enqueued before the commit, so a crash cannot leave an upload without a job. The job waits for the user's lock.
  await enqueueJob(context, analysisJob, { userId: user.id, documentId, ...pendingAnswer });
  return { documentId, conversationId: conversation.id };
}

export async function uploadDocument(
  context: DocumentContext,
  userId: string,
  request: Request,
  idempotencyKey?: string,
): Promise<DocumentUploadResponse> {
  await consumeRateLimit(context, UPLOAD_LIMIT, userId);
  const upload = await readUpload(request);
  if (!context.textRecognizer.isAvailable)
    throw new ApiError('ocr_unavailable', 'Tesseract with the Cyrillic model is not installed');
  return runUserTransaction(context, userId, async (scope) => {
    const earlierUpload =
      idempotencyKey && (await findEarlierUpload(scope.transaction, userId, idempotencyKey));
    return earlierUpload || storeUpload(context, scope, upload, idempotencyKey);
  });
}
