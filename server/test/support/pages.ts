/** Follows nextCursor to the end of a list and returns every item. */
export async function listAllItems(user, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function listAllIds(user, path, query = {}) {
  return (await listAllItems(user, path, query)).map(item => item.id);
}
