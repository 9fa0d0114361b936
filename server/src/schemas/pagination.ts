import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { limits } from '../limits.js';
import { idSchema, timestampSchema } from './common.js';
import { createQueryNumberSchema } from './query.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** `cursor` and `limit`. The handler receives `cursor` as the last row's validated sort key. */
export function createPageQuerySchema<Key>(keySchema: z.ZodType<Key>) {
  const cursorSchema = z.string().transform((cursor, context) => {
    const result = keySchema.safeParse(decodeCursor(cursor));
    if (!result.success) {
      context.addIssue({ code: 'custom', message: 'This list is out of date. Please refresh.' });
      return z.NEVER;
    }
    return result.data;
  });
  return z.object({
    cursor: cursorSchema.optional(),
    limit: createQueryNumberSchema(z.int().min(1).max(limits.pageSize.max)).default(
      limits.pageSize.default,
    ),
  });
}

/** For lists ordered by a timestamp, then an ID. */
export const timePageQuerySchema = createPageQuerySchema(
  z.tuple([timestampSchema.transform(text => new Date(text)), idSchema]),
);
export type TimePageQuery = z.infer<typeof timePageQuerySchema>;

/** Keyset condition for rows that follow `cursor` when all `columns` are sorted in `direction`. */
export function isAfterCursor(
  columns: string[],
  direction: 'asc' | 'desc',
  cursor: readonly unknown[] | undefined,
): RawBuilder<boolean> {
  if (!cursor) {
    return sql`true`;
  }
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(columns.map(column => sql.ref(column)))}) ${operator} (${sql.join(cursor)})`;
}

export function createPageSchema<Item extends z.ZodType>(id: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that a page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
