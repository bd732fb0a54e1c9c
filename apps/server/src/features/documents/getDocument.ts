import type { DocumentPage, DocumentResponse } from '@legal-rights/contracts/documents';
import type { ErrorCode } from '@legal-rights/contracts/errors';
import { getQueryTarget, queryBuilder, type Queryable, type Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getMessageState } from '../messages/serializeMessage.ts';
import type { DocumentContext } from './documentContext.ts';
import { parseAnalysis } from './storedAnalysis.ts';

const documentQuery = await queryBuilder.prepare({ id: 'pg/uuid@1', userId: 'pg/uuid@1' }, ({ id, userId }) =>
  queryBuilder.orm.public.DocumentUpload.where({ id })
    .where((row) => row.conversation.some({ userId }))
    .prepared.first(),
);
const analysisMessageQuery = await queryBuilder.prepare(
  { conversationId: 'pg/uuid@1' },
  ({ conversationId }) =>
    queryBuilder.orm.public.Message.where({ conversationId, position: 1 })
      .select('id', 'status', 'errorCode', 'pendingUntil')
      .prepared.first(),
);

async function getOwnDocument(db: Queryable, userId: string, id: string): Promise<Row<'DocumentUpload'>> {
  const document = await documentQuery.query(getQueryTarget(db), { id, userId });
  if (!document) throw new ApiError('not_found', 'The document does not exist');
  return document;
}

export async function getDocument(
  context: DocumentContext,
  userId: string,
  documentId: string,
): Promise<DocumentResponse> {
  const document = await getOwnDocument(context.db, userId, documentId);
  const { conversationId, pageCount, analysisStatus } = document;
  const message = await analysisMessageQuery.query(context.db.runtime(), { conversationId });
  if (!message) throw new ApiError('not_found', 'The document does not exist');
  const isAbandoned = getMessageState(message, context.clock.now()).errorCode === 'answer_timeout';
  return {
    documentId,
    conversationId,
    messageId: message.id,
    pageCount,
    analysisStatus: isAbandoned ? 'failed' : analysisStatus,
    errorCode: isAbandoned ? 'analysis_failed' : ((document.errorCode as ErrorCode | null) ?? undefined),
    unclearPageNumbers: [...document.unclearPageNumbers],
    analysis: parseAnalysis(document.analysis),
  };
}

export async function readPageImage(
  context: DocumentContext,
  document: Row<'DocumentUpload'>,
  pageNumber: number,
): Promise<Buffer> {
  const key = document.pageKeys[pageNumber - 1];
  const image =
    key &&
    (await context.fileStorage.readFile(context.db, { documentId: document.id, key }, context.clock.now()));
  if (!image) throw new ApiError('not_found', `Page ${pageNumber} does not exist or has been deleted`);
  return image;
}

export async function getDocumentPage(
  context: DocumentContext,
  userId: string,
  documentId: string,
  pageNumber: number,
): Promise<DocumentPage> {
  const document = await getOwnDocument(context.db, userId, documentId);
  const image = await readPageImage(context, document, pageNumber);
  return { dataUrl: `data:image/jpeg;base64,${image.toString('base64')}`, pageCount: document.pageCount };
}
