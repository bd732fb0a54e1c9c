/** Splits the result of a query with `LIMIT limit + 1` into one page and the cursor of the next. */
export function splitPage<Item>(
  rows: Item[],
  limit: number,
  encodeCursor: (lastItem: Item) => string,
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem) : null };
}
