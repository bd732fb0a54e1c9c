import type { MessagePage } from '@legal-rights/contracts/messages';
import type { PageQuery } from '@legal-rights/contracts/pagination';
import type { ServerContext } from '../../context.ts';
import { queryBuilder } from '../../database/database.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getConversation } from '../conversations/getConversation.ts';
import { findAnalysis } from '../documents/storedAnalysis.ts';
import { serializeMessage } from './serializeMessage.ts';

const MAX_POSITION = 2 ** 31 - 1;

const messagesQuery = await queryBuilder.prepare(
  { conversationId: 'pg/uuid@1', userId: 'pg/uuid@1', endPosition: 'pg/int4@1', rowCount: 'pg/int4@1' },
  ({ conversationId, userId, endPosition, rowCount }) =>
    queryBuilder.orm.public.Message.where({ conversationId, userId })
      .where((message) => message.conversation.some({ deletedAt: null }))
      .where((message) => message.position.lt(endPosition))
      .orderBy((message) => message.position.desc())
      .include('report')
      .limit(rowCount)
      .prepared.all(),
);

export async function listMessages(
  context: ServerContext,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<MessagePage> {
  if (cursor && !/^\d{1,9}$/.test(cursor))
    throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  const rows = await messagesQuery.query(context.db.runtime(), {
    conversationId,
    userId,
    endPosition: Number(cursor || MAX_POSITION),
    rowCount: limit + 1,
  });
  // Tells an empty page from a conversation that the user cannot read.
  if (rows.length === 0) await getConversation(context.db, userId, conversationId);
  const { items, nextCursor } = splitPage(rows, limit, (message) => String(message.position));
  const now = context.clock.now();
  const messages = items.map((message) => serializeMessage(message, now));
  const analysisMessage = messages.find(
    ({ role, inputMode }) => role === 'assistant' && inputMode === 'document',
  );
  if (analysisMessage) analysisMessage.analysis = await findAnalysis(context.db, conversationId);
  return { messages, nextCursor };
}
