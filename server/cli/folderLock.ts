import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { isSqliteBusy } from '@/server/core/db/sqlite';
import { failure } from '@/server/core/host/failure';
import { giveToFolderOwner, prepareFolder } from './dataFolder';

/**
 * Takes a data folder until this process ends, or returns false if another has it. The lock is the operating
 * system's, on an empty file, so it goes with a process that crashes and the file itself means nothing.
 */
export function lockFolder(folder: string): boolean {
  prepareFolder(folder);
  const file = resolve(folder, 'server.lock');
  try {
    writeFileSync(file, '', { mode: 0o600, flag: 'a' });
    giveToFolderOwner(file);
    // Of two that start together, one must be able to wait for the other to back off.
    const lock = new Sqlite(file, { timeout: 500 });
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
    // Also keeps the connection from being collected, which would let go of the lock.
    process.once('exit', () => lock.close());
    return true;
  } catch (error) {
    if (isSqliteBusy(error)) return false;
    throw failure(`lock ${file}`, error);
  }
}
