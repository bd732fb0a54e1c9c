import { array, number, object, string, type InferType, type Schema } from 'yup';
import { MAX_PAGE_SIZE } from '../pagination.ts';

const MAX_PAGE_NUMBER = 1_000_000;

export const listQuerySchema = object({
  /** One-based. */
  page: number().integer().min(1).max(MAX_PAGE_NUMBER).default(1),
  perPage: number().integer().min(1).max(MAX_PAGE_SIZE).default(25),
  order: string()
    .oneOf(['ASC', 'DESC'] as const)
    .default('DESC'),
});

export type ListQuery = InferType<typeof listQuerySchema>;

/** The result format of react-admin's `getList`. */
export interface ListPage<Item> {
  data: Item[];
  total: number;
}

export function createListPageSchema<Item>(itemSchema: Schema<Item>): Schema<ListPage<Item>> {
  return object({ data: array(itemSchema).required(), total: number().integer().required() });
}
