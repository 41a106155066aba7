/** Follows `nextCursor` to the end of a list and returns the items of every page. */
export async function listAllItems(client, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
