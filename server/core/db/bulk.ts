import type { Insertable } from 'kysely';
import { chunked } from '@/domain/common/collections';
import type { Db, Tables } from './tables';

/** Keeps a statement well under both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 500;

export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for (const chunk of chunked(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto(table).values(chunk).execute();
  }
}

/** Runs a query with an `in` list of any length, the empty one included. */
export async function inChunks<Row>(
  ids: readonly string[],
  query: (ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[][] = [];
  for (const chunk of chunked(ids, ROWS_PER_STATEMENT)) rows.push(await query(chunk));
  return rows.flat();
}
