import { CommitSignal } from './changes/commitSignal';
import { Peers } from './changes/peers';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import type { Db } from './db/tables';
import type { Features } from './features';
import type { Settings } from './settings';

/** What every feature works with. */
export interface Context {
  db: Db;
  settings: Settings;
  features: Features;
  commits: CommitSignal;
  now: () => Date;
  close: () => Promise<void>;
}

/** Opens PostgreSQL when the settings name it, or else the SQLite file, and brings it up to date. */
export async function openContext(
  settings: Settings,
  sqliteFile: string,
  features: Features,
): Promise<Context> {
  const { databaseUrl, secretKey } = settings;
  const commits = new CommitSignal();
  const db = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile);
  const peers = databaseUrl ? new Peers(databaseUrl, secretKey, commits) : undefined;
  const close = async (): Promise<void> => {
    await peers?.leave();
    await db.destroy();
  };
  try {
    await peers?.join();
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, settings, features, commits, now: () => new Date(), close };
}
