import type { Conversation } from '@legal-rights/contracts/conversations';
import type { Queryable, Row } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';

type ConversationRecord = Row<'Conversation'> & { document: { id: string } | null };

/** Throws `not_found` for a missing, deleted or another user's conversation. */
export async function getConversation(
  db: Queryable,
  userId: string,
  id: string,
): Promise<ConversationRecord> {
  const conversation = await db.orm.public.Conversation.where({ id, userId, deletedAt: null })
    .include('document', (document) => document.select('id'))
    .first();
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
