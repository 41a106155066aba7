/** Follows `nextCursor` to the end of a list and returns the items of each page. */
export async function listPages(client, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

export async function listAllItems(client, path, query = {}) {
  return (await listPages(client, path, query)).flat();
}
