import { closeSync, existsSync, openSync, readSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { isSqliteBusy } from '@/server/core/db/sqlite';

/** This byte of an SQLite file is 2 in a database that has a write-ahead log, and 1 in a backup. */
const WRITE_VERSION = { offset: 18, withoutLog: 1 };

const nameBeside = (database: string, label: string): string =>
  join(dirname(database), `${label}-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`);

/** Moves a database out of the way, with the writes that a crash left in its log. Returns where to. */
export function setDatabaseAside(database: string): string | undefined {
  setStrayLogAside(database);
  const kept = nameBeside(database, 'replaced');
  const exists = existsSync(database);
  if (exists) {
    foldLogIn(database);
    renameSync(database, kept);
  }
  moveLog(database, kept);
  return exists ? kept : undefined;
}

/** SQLite would mix a backup that was copied in by hand with the log of the database that it replaced. */
export function setStrayLogAside(database: string): void {
  const hasLog = Boolean(statSync(`${database}-wal`, { throwIfNoEntry: false })?.size);
  if (hasLog && existsSync(database) && readByte(database, WRITE_VERSION.offset) === WRITE_VERSION.withoutLog)
    moveLog(database, nameBeside(database, 'stray'));
}

function foldLogIn(database: string): void {
  const sqlite = new Sqlite(database, { timeout: 0 });
  try {
    sqlite.pragma('journal_mode = delete');
  } catch (error) {
    // Any other failure is damage, which is what a restore is for. The files are then kept as they are.
    if (isSqliteBusy(error))
      throw new Error('A running server, or another program, has the database open. Stop it first.', {
        cause: error,
      });
  } finally {
    sqlite.close();
  }
}

function moveLog(database: string, kept: string): void {
  for (const suffix of ['-wal', '-journal']) {
    if (existsSync(database + suffix)) renameSync(database + suffix, kept + suffix);
  }
  rmSync(`${database}-shm`, { force: true });
}

function readByte(file: string, position: number): number | undefined {
  const byte = Buffer.alloc(1);
  const descriptor = openSync(file, 'r');
  readSync(descriptor, byte, { position });
  closeSync(descriptor);
  return byte[0];
}
