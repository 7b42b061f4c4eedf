import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Db, Tables } from './tables';

const BUSY_TIMEOUT_MS = 5000;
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
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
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

/**
 * The write-ahead log keeps earlier versions of pages, deleted rows included, until it is emptied.
 * False while a reader, such as a backup, still needs it: this never waits for one.
 */
export const emptySqliteLog = (db: Db): Promise<boolean> =>
  db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      return (
        (await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection)).rows[0]?.busy === 0
      );
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(connection);
    }
  });

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    prepare(text) {
      const statement = statements.get(text) ?? sqlite.prepare(text);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      // Some pragmas take effect as they are prepared.
      if (text.length <= LONGEST_CACHED_SQL && !text.startsWith('pragma')) statements.set(text, statement);
      return statement;
    },
  };
}
