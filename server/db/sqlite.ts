import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Db, Tables } from './tables';

const CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 2000;

export function openSqlite(file: string): Db {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged mark must survive a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(sqlite) }) });
}

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (sql.length <= LONGEST_CACHED_SQL) statements.set(sql, statement);
      return statement;
    },
  };
}
