import type { Conversation, ConversationPage } from '@legal-rights/contracts/conversations';

/** The server lists conversations in descending order of this key. */
function getSortKey({ updatedAt, id }: Conversation): string {
  return updatedAt + id;
}

/** Adds or replaces conversations by id, in the server's order. */
export function mergeConversations(
  cached: readonly Conversation[],
  received: readonly Conversation[],
): Conversation[] {
  const conversationsById = new Map(
    [...cached, ...received].map((conversation) => [conversation.id, conversation]),
  );
  return [...conversationsById.values()].sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? 1 : -1,
  );
}

/** Returns the ids of cached conversations that fall within the range of `page` but are not in it. */
export function findMissingIds(
  cached: readonly Conversation[],
  page: ConversationPage,
  previousPageEnd: Conversation | undefined,
): string[] {
  const pageIds = new Set(page.conversations.map(({ id }) => id));
  const pageEnd = page.nextCursor === null ? undefined : page.conversations.at(-1);
  return cached
    .filter((conversation) => !previousPageEnd || getSortKey(conversation) < getSortKey(previousPageEnd))
    .filter((conversation) => !pageEnd || getSortKey(conversation) > getSortKey(pageEnd))
    .map(({ id }) => id)
    .filter((id) => !pageIds.has(id));
}
