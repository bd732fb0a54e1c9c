import type { Queryable, Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { MessageRecord } from './serializeMessage.ts';

/** Throws `not_found` unless `id` is an assistant message in one of the user's conversations. */
export async function getAnswerMessage(
  db: Queryable,
  userId: string,
  id: string,
): Promise<MessageRecord & { conversation: Row<'Conversation'> }> {
  const message = await db.orm.public.Message.where({ id, userId, role: 'assistant' })
    .include('conversation')
    .include('report')
    .first();
  if (!message || message.conversation.deletedAt)
    throw new ApiError('not_found', 'The answer does not exist');
  return message;
}
