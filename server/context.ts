import { CommitSignal } from './changes/commitSignal';
import { migrate } from './db/migrate';
import { openSqlite } from './db/sqlite';
import type { Db } from './db/tables';
import type { Settings } from './settings';

/** What every feature works with. */
export interface Context {
  db: Db;
  settings: Settings;
  commits: CommitSignal;
  now: () => Date;
  close: () => Promise<void>;
}

export async function openContext(settings: Settings, sqliteFile: string): Promise<Context> {
  const db = openSqlite(sqliteFile);
  await migrate(db);
  return { db, settings, commits: new CommitSignal(), now: () => new Date(), close: () => db.destroy() };
}
