import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { chunked, groupBy } from '@/domain/common/collections';
import { isPostgres } from './postgres';
import type { TeamOwnedTable } from './scope';
import type { Db, Tables } from './tables';

/** Keeps a statement short, and well under both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 500;

/** Inserts rows of text and numbers. A column that a row leaves out gets its default. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for await (const { columns, select } of asSelects(db, table, rows)) {
    await db
      .insertInto(table)
      .columns(columns as never[])
      .expression(select)
      .execute();
  }
}

/** Gives each row, found by its id, values of its own. A column that a row leaves out stays as it is. */
export async function updateAll<Table extends TeamOwnedTable>(
  db: Db,
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  for await (const { columns, select } of asSelects(db, table, rows)) {
    const given = (column: string): RawBuilder<never> => sql`${sql.id('given', aliasOf(column))}`;
    const values = columns.filter((column) => column !== 'id').map((column) => [column, given(column)]);
    if (values.length === 0) continue;
    await db
      .updateTable<TeamOwnedTable>(table)
      .from(sql`(${select})`.as('given'))
      .set(Object.fromEntries(values))
      .where(sql.id(table, 'id'), '=', given('id'))
      .execute();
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

/** Unlike the table's own names, so that a `returning` clause can't mean either. */
const aliasOf = (column: string): string => `new:${column}`;

type Row = Record<string, unknown>;

/** Lists the columns that a row gives. Most rows give the same as the last, and then share its list. */
function columnLister(): (row: Row) => string {
  let last = { columns: [] as string[], names: '' };
  return (row) => {
    const columns = Object.keys(row).filter((column) => row[column] !== undefined);
    if (columns.length !== last.columns.length || columns.some((column, at) => column !== last.columns[at])) {
      last = { columns, names: columns.join() };
    }
    return last.names;
  };
}

/** Rows as queries that each take one JSON parameter, which costs far less than a parameter for each value. */
async function* asSelects(
  db: Db,
  table: string,
  rows: readonly object[],
): AsyncGenerator<{ columns: string[]; select: RawBuilder<never> }> {
  for (const [names, alike] of groupBy(rows as Row[], columnLister())) {
    const columns = names.split(',');
    const selecting = (read: (column: string, index: number) => RawBuilder<unknown>): RawBuilder<unknown> =>
      sql.join(columns.map((column, index) => sql`${read(column, index)} as ${sql.id(aliasOf(column))}`));
    for (const chunk of chunked(alike, ROWS_PER_STATEMENT)) {
      const select = isPostgres(db)
        ? sql<never>`select ${selecting((column) => sql.id(column))}
            from json_populate_recordset(null::${sql.id(table)}, ${toJson(chunk)})`
        : sql<never>`select ${selecting((_, index) => sql`value->>${sql.lit(index)}`)}
            from jsonb_each(${toJson(chunk.map((row) => columns.map((column) => row[column])))})`;
      yield { columns, select };
      // SQLite answers without ever leaving the event loop's turn.
      if (chunk.length === ROWS_PER_STATEMENT) await letOthersIn();
    }
  }
}

/** Half of a surrogate pair becomes U+FFFD, as it does in a parameter of its own. PostgreSQL would refuse it. */
const toJson = (value: unknown): string =>
  JSON.stringify(value).replace(/\\\\|(\\ud[89a-f]..)/g, (escape, half) => (half ? '\ufffd' : escape));
