import { dirname } from 'node:path';
import { Backups } from './backups/backups';
import { CommitSignal } from './changes/commitSignal';
import { Peers } from './changes/peers';
import { countMigrations, migrate, MIGRATION_NAMES } from './db/migrate';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import type { Db } from './db/tables';
import type { Features } from './features';
import { SteadyClock } from './host/clock';
import { Disk } from './host/disk';
import type { Settings } from './settings';

/** What every feature works with. */
export interface Context {
  db: Db;
  settings: Settings;
  features: Features;
  commits: CommitSignal;
  disk: Disk;
  backups?: Backups;
  clock: SteadyClock;
  /** The clock's time, unless the demo or a test has put its own here. */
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
  const disk = new Disk(databaseUrl ? undefined : dirname(sqliteFile));
  const backups =
    settings.backups && !databaseUrl ? new Backups(db, sqliteFile, settings.backups) : undefined;
  const clock = new SteadyClock();
  const close = async (): Promise<void> => {
    await peers?.leave();
    await db.destroy();
  };
  try {
    await peers?.join();
    if (backups) {
      const count = await countMigrations(db);
      if (count > 0 && count < MIGRATION_NAMES.length) await backups.takeBeforeUpgrade(clock.now(), count);
    }
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, settings, features, commits, disk, backups, clock, now: () => clock.now(), close };
}
