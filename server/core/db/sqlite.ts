import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Db, Tables } from './tables';

const CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 2000;

/** SQLite can roll a migration back, but Kysely only asks it to when told so. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(file: string): Db {
  // SQLite gives the files that it keeps beside this one the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged mark must survive a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Otherwise a deleted account stays readable in the file's free space.
  sqlite.pragma('secure_delete = ON');
  const dialect = new SqliteDialect({ database: withStatementCache(sqlite) });
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  return new Kysely<Tables>({ dialect });
}

/** The write-ahead log keeps earlier versions of pages, deleted rows included, until it is emptied. */
export async function emptySqliteLog(db: Db): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    prepare(text) {
      const statement = statements.get(text) ?? sqlite.prepare(text);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (text.length <= LONGEST_CACHED_SQL) statements.set(text, statement);
      return statement;
    },
  };
}
