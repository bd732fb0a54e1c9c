import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../../context.ts';
import { runUserTransaction } from '../../database/runUserTransaction.ts';

const PURGE_DELAY_DAYS = 7;

/** Soft-deletes the matching conversations and returns their count. Their documents are deleted at once. */
export function deleteConversations(
  context: ServerContext,
  filter: { userId: string } | { userId: string; id: string },
): Promise<number> {
  return runUserTransaction(context, filter.userId, async ({ transaction, now }) => {
    const { Conversation, DocumentUpload } = transaction.orm.public;
    await DocumentUpload.where((document) => document.conversation.some(filter)).deleteAndCount();
    return Conversation.where({ ...filter, deletedAt: null }).updateAndCount({ deletedAt: now });
  });
}

export async function purgeDeletedConversations(context: ServerContext): Promise<void> {
  const cutoff = subDays(context.clock.now(), PURGE_DELAY_DAYS);
  await context.db.orm.public.Conversation.where((row) => row.deletedAt.lte(cutoff)).deleteAndCount();
}
