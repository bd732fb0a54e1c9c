import type { Conversation } from '@legal-rights/contracts/conversations';
import type { ServerContext } from '../../context.ts';
import { createTitle } from './createConversation.ts';
import { getConversation, serializeConversation } from './getConversation.ts';

export async function renameConversation(
  context: ServerContext,
  userId: string,
  id: string,
  title: string,
): Promise<Conversation> {
  await context.db.orm.public.Conversation.where({ id, userId, deletedAt: null }).updateAndCount({
    title: createTitle(title),
  });
  return serializeConversation(await getConversation(context.db, userId, id));
}
