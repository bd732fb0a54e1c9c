import type { MessagePage } from '@legal-rights/contracts/messages';
import type { PageQuery } from '@legal-rights/contracts/pagination';
import type { ServerContext } from '../../context.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getConversation } from '../conversations/getConversation.ts';
import { findAnalysis } from '../documents/storedAnalysis.ts';
import { serializeMessage } from './serializeMessage.ts';

export async function listMessages(
  context: ServerContext,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<MessagePage> {
  if (cursor && !/^\d{1,9}$/.test(cursor))
    throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  await getConversation(context.db, userId, conversationId);
  const rows = await context.db.orm.public.Message.where({ conversationId })
    .orderBy((message) => message.position.desc())
    .with((query) => cursor && query.cursor({ position: Number(cursor) }))
    .include('report')
    .limit(limit + 1)
    .all();
  const { items, nextCursor } = splitPage(rows, limit, (message) => String(message.position));
  const now = context.clock.now();
  const messages = items.map((message) => serializeMessage(message, now));
  const analysisMessage = messages.find(
    ({ role, inputMode }) => role === 'assistant' && inputMode === 'document',
  );
  if (analysisMessage) analysisMessage.analysis = await findAnalysis(context.db, conversationId);
  return { messages, nextCursor };
}
