import { MAX_TITLE_LENGTH } from '@legal-rights/contracts/conversations';
import type { Row } from '../../database/database.ts';
import type { UserTransaction } from '../../database/runUserTransaction.ts';

/** Collapses `text` to one line and truncates it, at a word boundary when one is near. */
export function createTitle(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_TITLE_LENGTH) return line;
  return `${line.slice(0, MAX_TITLE_LENGTH).replace(/ \S{0,20}$|.$/u, '')}…`;
}

/** `title` can be a whole question; it is truncated. */
export function createConversation(
  { transaction, user, now }: UserTransaction,
  { title, category, kind }: Pick<Row<'Conversation'>, 'title' | 'category' | 'kind'>,
): Promise<Row<'Conversation'>> {
  return transaction.orm.public.Conversation.create({
    userId: user.id,
    title: createTitle(title),
    category,
    kind,
    createdAt: now,
    updatedAt: now,
  });
}
