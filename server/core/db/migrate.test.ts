import { sql } from 'kysely';
import { databaseFileIn } from '@/server/cli/dataFolder';
import { createStorage } from '@/server/testing/storage';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

test('a migration that fails halfway leaves nothing behind, so it can be run again', async () => {
  const storage = await createStorage();
  const db = storage.databaseUrl
    ? openPostgres(storage.databaseUrl)
    : openSqlite(databaseFileIn(storage.data));
  try {
    await sql`create table steps (id text)`.execute(db);
    await expect(migrate(db)).rejects.toMatchObject({ message: expect.stringContaining('already exists') });
    expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(['steps']);

    await sql`drop table steps`.execute(db);
    await migrate(db);
    expect(await db.selectFrom('steps').select('partId').execute()).toEqual([]);
  } finally {
    await db.destroy();
    await storage.remove();
  }
});
