import { array, boolean, object, string, type InferType } from 'yup';
import { documentAnalysisSchema } from './documents.ts';
import { ERROR_CODES } from './errors.ts';
import { createOptionalTextSchema } from './fields.ts';
import { citationSchema } from './legislation.ts';
import { nextCursorSchema } from './pagination.ts';

export const MESSAGE_ROLES = ['user', 'assistant'] as const;
export const MESSAGE_STATUSES = ['pending', 'done', 'failed'] as const;
export const INPUT_MODES = ['text', 'voice', 'document'] as const;
export const OUTCOMES = ['answered', 'off_topic', 'not_covered'] as const;
export const RATINGS = ['up', 'down'] as const;
export const REPORT_REASONS = ['incorrect', 'outdated', 'irrelevant', 'harmful', 'other'] as const;
export const MAX_REPORT_COMMENT_LENGTH = 500;

export type MessageRole = (typeof MESSAGE_ROLES)[number];
export type InputMode = (typeof INPUT_MODES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type Rating = (typeof RATINGS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export const messageSchema = object({
  id: string().required(),
  conversationId: string().required(),
  role: string().oneOf(MESSAGE_ROLES).required(),
  status: string().oneOf(MESSAGE_STATUSES).required(),
  /** Empty while an answer is pending or failed. `answerSchema` describes the format of an answer. */
  text: string().defined(),
  inputMode: string().oneOf(INPUT_MODES).required(),
  outcome: string().oneOf(OUTCOMES).nullable().defined(),
  /** On an assistant message, the `Idempotency-Key` of its question. */
  idempotencyKey: string().nullable().defined(),
  /** Cause of the `failed` status. */
  errorCode: string().oneOf(ERROR_CODES).nullable().defined(),
  citations: array(citationSchema).required(),
  immediateSteps: array(string().required()).required(),
  guideIds: array(string().required()).required(),
  /** In a page of messages, the sections of the answer that is a document's analysis. */
  analysis: documentAnalysisSchema.optional().default(undefined),
  rating: string().oneOf(RATINGS).nullable().defined(),
  reported: boolean().required(),
  /** An operator's correction of a reported answer. */
  correction: object({ text: string().required(), createdAt: string().required() }).nullable().defined(),
  createdAt: string().required(),
});

export type Message = InferType<typeof messageSchema>;

/** Response of `GET /conversations/:id/messages`, newest first. */
export const messagePageSchema = object({
  messages: array(messageSchema).required(),
  nextCursor: nextCursorSchema,
});

export type MessagePage = InferType<typeof messagePageSchema>;

/** Body of `PUT /messages/:id/rating`. Null removes the rating. */
export const ratingRequestSchema = object({ rating: string().oneOf(RATINGS).nullable().defined() });

export type RatingRequest = InferType<typeof ratingRequestSchema>;

/** Body of `POST /messages/:id/report`. */
export const reportRequestSchema = object({
  reason: string().oneOf(REPORT_REASONS).required(),
  comment: createOptionalTextSchema(MAX_REPORT_COMMENT_LENGTH),
});

export type ReportRequest = InferType<typeof reportRequestSchema>;
