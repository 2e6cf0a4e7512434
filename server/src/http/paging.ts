import { z } from 'zod';
import { createOptionalParameterSchema, parseJsonField } from './route-schemas';

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/**
 * `rows` comes from a query with the limit `pageSize + 1`: the extra row shows that a next page
 * exists. The cursor is the sort key of the page's last row, as base64url JSON.
 */
export function toPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows[pageSize - 1];
  if (!lastRow || rows.length === pageSize) return { rows, nextCursor: null };
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url'),
  };
}

/** Returns the schema of a `cursor` parameter, which parses to the sort key that it encodes. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodOptional<z.ZodType<SortKey | undefined>> {
  return createOptionalParameterSchema(
    z
      .string()
      .transform((cursor, context) =>
        parseJsonField(Buffer.from(cursor, 'base64url').toString(), context),
      )
      .pipe(sortKeySchema),
  );
}
