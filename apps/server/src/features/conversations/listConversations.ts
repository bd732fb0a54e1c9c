import type { ConversationPage, ConversationQuery } from '@legal-rights/contracts/conversations';
import { idSchema } from '@legal-rights/contracts/fields';
import { or } from '@prisma/orm-postgres/orm-client';
import type { ServerContext } from '../../context.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { serializeConversation } from './getConversation.ts';

interface Cursor {
  updatedAt: Date;
  id: string;
}

function encodeCursor({ updatedAt, id }: Cursor): string {
  return `${updatedAt.getTime()}_${id}`;
}

function decodeCursor(cursor: string): Cursor {
  const [, timestamp, id = ''] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!idSchema.isValidSync(id)) throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  return { updatedAt: new Date(Number(timestamp)), id };
}

export async function listConversations(
  context: ServerContext,
  userId: string,
  { category, cursor, limit }: ConversationQuery,
): Promise<ConversationPage> {
  const rows = await context.db.orm.public.Conversation.where({ userId, deletedAt: null })
    .with(
      (query) =>
        category &&
        query.where((row) =>
          category === 'general'
            ? or(row.category.eq(category), row.category.isNull())
            : row.category.eq(category),
        ),
    )
    .orderBy([(row) => row.updatedAt.desc(), (row) => row.id.desc()])
    .with((query) => cursor && query.cursor(decodeCursor(cursor)))
    .include('document', (document) => document.select('id'))
    .limit(limit + 1)
    .all();
  const { items, nextCursor } = splitPage(rows, limit, encodeCursor);
  return { conversations: items.map(serializeConversation), nextCursor };
}
