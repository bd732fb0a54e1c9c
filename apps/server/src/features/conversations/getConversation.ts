import type { Conversation } from '@legal-rights/contracts/conversations';
import { getQueryTarget, queryBuilder, type Queryable, type Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';

export type ConversationRecord = Row<'Conversation'> & { document: { id: string } | null };

const conversationQuery = await queryBuilder.prepare(
  { id: 'pg/uuid@1', userId: 'pg/uuid@1' },
  ({ id, userId }) =>
    queryBuilder.orm.public.Conversation.where({ id, userId, deletedAt: null })
      .include('document', (document) => document.select('id'))
      .prepared.first(),
);

/** Throws `not_found` for a missing, deleted or another user's conversation. */
export async function getConversation(
  db: Queryable,
  userId: string,
  id: string,
): Promise<ConversationRecord> {
  const conversation = await conversationQuery.query(getQueryTarget(db), { id, userId });
  if (!conversation) throw new ApiError('not_found', 'The conversation does not exist');
  return conversation;
}

export function serializeConversation(conversation: ConversationRecord): Conversation {
  return {
    id: conversation.id,
    title: conversation.title,
    category: conversation.category ?? 'general',
    kind: conversation.kind,
    documentId: conversation.document?.id ?? null,
    createdAt: conversation.createdAt.toISOString(),
    updatedAt: conversation.updatedAt.toISOString(),
  };
}
