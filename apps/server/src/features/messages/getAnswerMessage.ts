import { getQueryTarget, queryBuilder, type Queryable, type Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { MessageRecord } from './serializeMessage.ts';

const answerQuery = await queryBuilder.prepare({ id: 'pg/uuid@1', userId: 'pg/uuid@1' }, ({ id, userId }) =>
  queryBuilder.orm.public.Message.where({ id, userId, role: 'assistant' })
    .include('conversation')
    .include('report')
    .prepared.first(),
);

/** Throws `not_found` unless `id` is an assistant message in one of the user's conversations. */
export async function getAnswerMessage(
  db: Queryable,
  userId: string,
  id: string,
): Promise<MessageRecord & { conversation: Row<'Conversation'> }> {
  const message = await answerQuery.query(getQueryTarget(db), { id, userId });
  if (!message || message.conversation.deletedAt)
    throw new ApiError('not_found', 'The answer does not exist');
  return message;
}
