import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Db, Tables } from './tables';

const BUSY_TIMEOUT_MS = 5000;
const KEPT_LOG_BYTES = 64 * 1024 * 1024;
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
  // The log grows for as long as a backup runs, and would keep that room for good.
  sqlite.pragma(`journal_size_limit = ${KEPT_LOG_BYTES}`);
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

/** The file never shrinks: `spareBytes` is what deleted rows left, which new ones fill first. */
export async function sqliteSizes(db: Db): Promise<{ usedBytes: number; spareBytes: number }> {
  const { rows } = await sql<{ usedBytes: number; spareBytes: number }>`
    select (page_count - freelist_count) * page_size as "usedBytes", freelist_count * page_size as "spareBytes"
    from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
  return rows[0] ?? { usedBytes: 0, spareBytes: 0 };
}

export const isSqliteBusy = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    prepare(text) {
      // On a full disk SQLite rolls back by itself. A second rollback would fail, and its error hide the cause.
      if (text === 'rollback' && !sqlite.inTransaction) sqlite.exec('begin');
      const statement = statements.get(text) ?? sqlite.prepare(text);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      // Some pragmas take effect as they are prepared.
      if (text.length <= LONGEST_CACHED_SQL && !text.startsWith('pragma')) statements.set(text, statement);
      return statement;
    },
  };
}
