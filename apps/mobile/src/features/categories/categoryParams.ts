import { CATEGORIES, type Category } from '@legal-rights/contracts/category';

/** Reads a category from a link. An unknown one opens `general`. */
export function parseCategory(value: string): Category {
  return CATEGORIES.find((category) => category === value) ?? 'general';
}
