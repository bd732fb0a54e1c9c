import type { ConversationPage, ConversationQuery } from '@legal-rights/contracts/conversations';
import { idSchema } from '@legal-rights/contracts/fields';
import type { ServerContext } from '../../context.ts';
import { queryBuilder } from '../../database/database.ts';
import { splitPage } from '../../database/splitPage.ts';
import { ApiError } from '../../http/ApiError.ts';
import { serializeConversation } from './getConversation.ts';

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

// Without a cursor or a category, the parameters take values that match every row.
const conversationsQuery = await queryBuilder.prepare(
  {
    userId: 'pg/uuid@1',
    category: 'pg/text@1',
    updatedAt: 'pg/timestamptz-date@1',
    id: 'pg/uuid@1',
    rowCount: 'pg/int4@1',
  },
  ({ userId, category, updatedAt, id, rowCount }) =>
    queryBuilder.orm.public.Conversation.where({ userId, deletedAt: null })
      .where((row, { fns }) =>
        fns.raw`${category} IN ('', coalesce(${row.category}, 'general'))`.returns('pg/bool@1'),
      )
      .where((row, { fns }) =>
        fns.raw`(${row.updatedAt}, ${row.id}) < (${updatedAt}, ${id})`.returns('pg/bool@1'),
      )
      .orderBy([(row) => row.updatedAt.desc(), (row) => row.id.desc()])
      .include('document', (document) => document.select('id'))
      .limit(rowCount)
      .prepared.all(),
);

export async function listConversations(
  context: ServerContext,
  userId: string,
  { category, cursor, limit }: ConversationQuery,
): Promise<ConversationPage> {
  const rows = await conversationsQuery.query(context.db.runtime(), {
    userId,
    category: category ?? '',
    ...(cursor ? decodeCursor(cursor) : FIRST_CURSOR),
    rowCount: limit + 1,
  });
  const { items, nextCursor } = splitPage(rows, limit, encodeCursor);
  return { conversations: items.map(serializeConversation), nextCursor };
}
