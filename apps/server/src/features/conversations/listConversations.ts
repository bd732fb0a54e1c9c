import type { ConversationPage, ConversationQuery } from '@legal-rights/contracts/conversations';
import { idSchema } from '@legal-rights/contracts/fields';
import type { ServerContext } from '../../context.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { serializeConversation, type ConversationRecord } from './getConversation.ts';

interface Cursor {
  updatedAt: Date;
  id: string;
}

const FIRST_CURSOR: Cursor = {
  updatedAt: new Date('9999-01-01'),
  id: '00000000-0000-0000-0000-000000000000',
};

function encodeCursor({ updatedAt, id }: Cursor): string {
  return `${updatedAt.getTime()}_${id}`;
}

function decodeCursor(cursor: string): Cursor {
  const [, timestamp, id = ''] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!idSchema.isValidSync(id)) throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  return { updatedAt: new Date(Number(timestamp)), id };
}

const CONVERSATIONS_QUERY = {
  name: 'listConversations',
  text: `
    SELECT id, "userId", title, category, kind, "messageCount", "createdAt", "updatedAt", "deletedAt",
      (SELECT json_build_object('id', id) FROM "DocumentUpload" WHERE "conversationId" = "Conversation".id) AS document
    FROM "Conversation"
    WHERE "userId" = $1 AND "deletedAt" IS NULL AND ("updatedAt", id) < ($2, $3)
      AND ($4::text IS NULL OR coalesce(category, 'general') = $4)
    ORDER BY "updatedAt" DESC, id DESC LIMIT $5`,
};

export async function listConversations(
  context: ServerContext,
  userId: string,
  { category, cursor, limit }: ConversationQuery,
): Promise<ConversationPage> {
  const { updatedAt, id } = cursor ? decodeCursor(cursor) : FIRST_CURSOR;
  const { rows } = await context.pool.query<ConversationRecord>({
    ...CONVERSATIONS_QUERY,
    values: [userId, updatedAt, id, category, limit + 1],
  });
  const { items, nextCursor } = splitPage(rows, limit, encodeCursor);
  return { conversations: items.map(serializeConversation), nextCursor };
}
