import { renameSync, rmSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Command } from 'commander';
import { copyDatabase, DRAFT_SUFFIX } from '@/server/core/backups/copyDatabase';
import { MIGRATION_NAMES } from '@/server/core/db/migrate';
import { failure } from '@/server/core/host/failure';
import { databaseFileIn, DEFAULT_DATA_FOLDER, giveToFolderOwner } from './dataFolder';
import { lockFolder } from './folderLock';
import { setDatabaseAside } from './replacedDatabase';

function checkBackup(file: string): void {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error('There is no such file.');
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    const column = (query: string): string[] => sqlite.prepare<[], string>(query).pluck().all();
    const hasMigrations = column('select name from sqlite_schema').includes('kysely_migration');
    const migrations = hasMigrations ? column('select name from kysely_migration') : [];
    const isKnown = (name: string): boolean => MIGRATION_NAMES.includes(name);
    if (!migrations.some(isKnown)) throw new Error('That file is not a Robot Parts backup.');
    if (!migrations.every(isKnown)) throw new Error('A newer Robot Parts made it: install that version.');
    if (sqlite.pragma('integrity_check(1)', { simple: true }) !== 'ok')
      throw new Error('That file is damaged.');
  } finally {
    sqlite.close();
  }
}

/** The database is touched only once a whole copy of the backup lies beside it. Returns where it is kept. */
async function restore(file: string, folder: string): Promise<string | undefined> {
  const database = databaseFileIn(folder);
  if (file === database) throw new Error('That is the database itself, not a backup.');
  checkBackup(file);
  if (!lockFolder(folder)) throw new Error(`A server is running on ${folder}. Stop it first.`);

  const incoming = database + DRAFT_SUFFIX;
  try {
    await copyDatabase(file, incoming);
    giveToFolderOwner(incoming);
    const kept = setDatabaseAside(database);
    renameSync(incoming, database);
    return kept;
  } finally {
    rmSync(incoming, { force: true });
  }
}

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('put a backup in place, keeping the database that it replaces; stop the server first')
    .argument('<file>', 'the backup')
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action(async (name: string, { data }: { data: string }) => {
      if (process.env.DATABASE_URL)
        throw new Error('DATABASE_URL is set: restore PostgreSQL with pg_restore.');
      const [file, folder] = [resolve(name), resolve(data)];
      const kept = await restore(file, folder).catch((error: unknown) => {
        throw failure(`restore ${file}`, error);
      });
      console.log(`Restored ${file} to ${folder}`);
      if (kept) console.log(`The database that it replaced is kept as ${kept}`);
    });
}
