import { array, object, string, type InferType } from 'yup';
import { CATEGORIES } from './category.ts';
import { createTextSchema } from './fields.ts';
import { nextCursorSchema, pageQuerySchema } from './pagination.ts';

export const CONVERSATION_KINDS = ['chat', 'document'] as const;
export const MAX_TITLE_LENGTH = 80;

export const conversationSchema = object({
  id: string().required(),
  title: string().required(),
  category: string().oneOf(CATEGORIES).required(),
  kind: string().oneOf(CONVERSATION_KINDS).required(),
  /** The upload of a `document` conversation. */
  documentId: string().nullable().defined(),
  createdAt: string().required(),
  /** Time of the last question. Renaming does not change it. */
  updatedAt: string().required(),
});

export type Conversation = InferType<typeof conversationSchema>;

/** Query of `GET /conversations`. */
export const conversationQuerySchema = pageQuerySchema.shape({ category: string().oneOf(CATEGORIES) });

export type ConversationQuery = InferType<typeof conversationQuerySchema>;

/** Ordered by `updatedAt`, newest first. */
export const conversationPageSchema = object({
  conversations: array(conversationSchema).required(),
  nextCursor: nextCursorSchema,
});

export type ConversationPage = InferType<typeof conversationPageSchema>;

/** Body of `PATCH /conversations/:id`. */
export const conversationUpdateSchema = object({ title: createTextSchema(MAX_TITLE_LENGTH) });
