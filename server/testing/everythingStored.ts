import { sql } from 'kysely';
import { choresDone } from '@/server/features/media/testing/chores';

/** Every row of the server's database as text, in a fixed order, once its work on files has settled. */
export async function everythingStored({ context: { db }, storage }, { except = [] } = {}) {
  await choresDone({ context: { db } });
  const listing = storage.databaseUrl
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table'`;
  const lines = [];
  for (const { name } of (await listing.execute(db)).rows as any[]) {
    if (except.includes(name)) continue;
    for (const row of await db.selectFrom(name).selectAll().execute()) lines.push(name + JSON.stringify(row));
  }
  return lines.sort().join('\n');
}
