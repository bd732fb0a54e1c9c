import type { Category } from '@legal-rights/contracts/category';

export type ChatParams = {
  /** Absent for a new conversation. */
  conversationId?: string;
  /** The first question of a new conversation, while it is in the outbox. */
  questionId?: string;
  /** Category of a new conversation. Without it, the server derives one from the answer. */
  category?: Category;
  starterIndex?: number;
};

/** Each conversation, category and starter has its own draft, so opening one never replaces typed text. */
export function getDraftKey({ conversationId, questionId, category, starterIndex }: ChatParams): string {
  return (
    conversationId ??
    questionId ??
    ['new', category, starterIndex].filter((part) => part !== undefined).join('-')
  );
}
