export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a page from a query that selected `limit + 1` rows; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursorValues: (row: Row) => (string | number | Date)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const cursorJson = JSON.stringify(getCursorValues(lastItem));
  return { items, nextCursor: Buffer.from(cursorJson).toString('base64url') };
}
