import type { Category } from '@legal-rights/contracts/category';
import type { MessageRole } from '@legal-rights/contracts/messages';
import type { Answer } from '@legal-rights/contracts/questions';

export interface AnswerRequest {
  /** At most 10 messages, oldest first. The last one is the question. */
  messages: { role: MessageRole; text: string }[];
  /** The conversation's category. `general` gives search no hint. */
  category: Category;
  /** The whole text of the document in a `document` conversation. */
  documentText?: string;
  /** The analysis of that document, in the format of an answer. */
  documentAnalysisText?: string;
  /** Aborts at the timeout. A client's disconnect does not abort it. */
  signal: AbortSignal;
}

export interface AnswerEngine {
  generateAnswer(request: AnswerRequest): Promise<Answer>;
}

declare module '../../context.ts' {
  interface Adapters {
    answerEngine: AnswerEngine;
  }
}
