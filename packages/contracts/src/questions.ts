import { array, object, string, type InferType } from 'yup';
import { CATEGORIES } from './category.ts';
import { createTextSchema, idSchema } from './fields.ts';
import { citationSchema } from './legislation.ts';
import { OUTCOMES } from './messages.ts';
import { quotaSchema } from './quota.ts';

export const MAX_QUESTION_LENGTH = 2000;
export const ANSWER_TIMEOUT_MS = 30_000;
const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

export const questionTextSchema = createTextSchema(MAX_QUESTION_LENGTH);

/**
 * Repeating a request with its key returns the stored answer, waits for a pending one, or generates a failed
 * one again. The question is stored and charged once.
 */
export const idempotencyHeadersSchema = object({
  'idempotency-key': string().min(1).max(MAX_IDEMPOTENCY_KEY_LENGTH),
});

/** Body of `POST /questions`. */
export const questionRequestSchema = object({
  /** Absent for a new conversation. */
  conversationId: idSchema.nullable(),
  text: questionTextSchema,
  /** Category of a new conversation. When absent, the first answer determines it. */
  category: string().oneOf(CATEGORIES).nullable(),
  inputMode: string().oneOf(['text', 'voice'] as const),
});

export type QuestionRequest = InferType<typeof questionRequestSchema>;

export const answerSchema = object({
  /**
   * The complete answer as a person would copy it. Blocks are separated by a blank line. A block's first line
   * is a heading when it ends with ":". Lines that start with "• " or "1. " are list items, and lines that
   * start with "> " quote the law. The last block is the disclaimer.
   */
  text: string().required(),
  citations: array(citationSchema).required(),
  immediateSteps: array(string().required()).required(),
  /** Only `answered` consumes quota. */
  outcome: string().oneOf(OUTCOMES).required(),
  /** Matching rights guides, best first. */
  guideIds: array(string().required()).required(),
  category: string().oneOf(CATEGORIES).required(),
});

export type Answer = InferType<typeof answerSchema>;

/** Response of `POST /questions` and `POST /messages/:id/retry`. `category` is the conversation's. */
export const questionResponseSchema = answerSchema.shape({
  /** The assistant message. */
  messageId: string().required(),
  conversationId: string().required(),
  quota: quotaSchema.required(),
});

export type QuestionResponse = InferType<typeof questionResponseSchema>;
