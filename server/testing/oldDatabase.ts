import { databaseFileIn } from '@/server/cli/dataFolder';
import { migrate } from '@/server/core/db/migrate';
import { openPostgres } from '@/server/core/db/postgres';
import { openSqlite } from '@/server/core/db/sqlite';
import { createStorage } from './storage';

/** Runs `work({db, insert})` on a database that stops at this migration, with one team and its user "sam". */
export async function withOldDatabase(upTo, work) {
  const storage = await createStorage();
  const db = storage.databaseUrl
    ? openPostgres(storage.databaseUrl)
    : openSqlite(databaseFileIn(storage.data));
  const insert = (table, ...rows) => db.insertInto(table).values(rows).execute();
  try {
    await migrate(db, upTo);
    const createdAt = new Date(0).toISOString();
    await insert('users', { id: 'sam', email: 'sam@example.org', displayName: 'Sam', createdAt });
    await insert('teams', {
      id: 'team',
      name: 'Team',
      number: 1,
      joinCode: 'ABCD2345',
      version: 0,
      createdAt,
    });
    await work({ db, insert });
  } finally {
    await db.destroy();
    await storage.remove();
  }
}
