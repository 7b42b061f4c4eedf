import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { copyDatabase } from '@/server/core/backups/copyDatabase';
import { failure } from '@/server/core/host/failure';
import { databaseFileIn, DEFAULT_DATA_FOLDER } from './dataFolder';

async function backUp(database: string, file: string): Promise<void> {
  if (!existsSync(database))
    throw new Error(`There is no database at ${database}. Name its folder with --data.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);

  try {
    await copyDatabase(database, file);
  } catch (error) {
    throw failure(`back up ${database} to ${file}`, error);
  }
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('copy the database to a new file; the server can keep running')
    .argument('<file>', 'the backup to create')
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action(async (file: string, { data }: { data: string }) => {
      if (process.env.DATABASE_URL) throw new Error('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
      await backUp(databaseFileIn(data), resolve(file));
      console.log(`Backed up to ${resolve(file)}`);
    });
}
