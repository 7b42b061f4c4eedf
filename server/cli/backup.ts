import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Command } from 'commander';
import { databaseFileIn, DEFAULT_DATA_FOLDER } from './dataFolder';
import { failure } from './failure';

/** Copies one moment of the database, while a server goes on writing to it. */
function backUp(database: string, file: string): void {
  if (!existsSync(database))
    throw new Error(`There is no database at ${database}. Name its folder with --data.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);

  // An interrupted copy must never look like a backup.
  const draft = `${file}.${process.pid}.partial`;
  try {
    writeFileSync(draft, '', { flag: 'wx', mode: 0o600 });
    const sqlite = new Sqlite(database, { fileMustExist: true });
    sqlite.pragma('synchronous = FULL');
    sqlite.prepare('vacuum into ?').run(draft);
    sqlite.close();
    renameSync(draft, file);
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw failure(`back up ${database} to ${file}`, error);
  }
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('copy the database to a new file; the server can keep running')
    .argument('<file>', 'the backup to create')
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action((file: string, { data }: { data: string }) => {
      if (process.env.DATABASE_URL) throw new Error('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
      backUp(databaseFileIn(data), resolve(file));
      console.log(`Backed up to ${resolve(file)}`);
    });
}
