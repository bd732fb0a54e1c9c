import { number, object, string, type InferType } from 'yup';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 200;

export const pageQuerySchema = object({
  /** `nextCursor` of the previous page. */
  cursor: string().max(MAX_CURSOR_LENGTH),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = InferType<typeof pageQuerySchema>;

/** Null on the last page. */
export const nextCursorSchema = string().nullable().defined();
