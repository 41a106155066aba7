import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The sort key and the id of the previous page's last row, as values or as placeholders. */
type Cursor = [key: unknown, id: unknown];

type SortColumns = [key: SQLWrapper, id: SQLWrapper];

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** True for the later rows of a descending list. Without `cursor` there is no condition. */
export function isBeforeCursor(columns: SortColumns, cursor: Cursor | undefined): SQL | undefined {
  return cursor && sql`${columns} < ${cursor}`;
}

/** True for the later rows of an ascending list. Without `cursor` there is no condition. */
export function isAfterCursor(columns: SortColumns, cursor: Cursor | undefined): SQL | undefined {
  return cursor && sql`${columns} > ${cursor}`;
}

/** The cursor of a prepared statement. `bindCursor` returns its values. */
export const CURSOR_PLACEHOLDERS: Cursor = [
  sql.placeholder('cursorKey'),
  sql.placeholder('cursorId'),
];

/**
 * A prepared statement always compares with a cursor, so the first page uses `firstPageKey`, which
 * must precede every row in the order of the list.
 */
export function bindCursor(
  cursor: Cursor | undefined,
  firstPageKey: 'infinity' | '-infinity' | number,
): { cursorKey: unknown; cursorId: unknown } {
  const [cursorKey, cursorId] = cursor ?? [firstPageKey, NIL_UUID];
  return { cursorKey, cursorId };
}
