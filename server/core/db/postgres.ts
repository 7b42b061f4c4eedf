import { Kysely, PostgresAdapter, PostgresDialect } from 'kysely';
import { Pool, type ClientConfig } from 'pg';
import type { Db, Tables } from './tables';

export const connectionTo = (databaseUrl: string): ClientConfig => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A host that vanishes mid-write must not keep its team locked.
  idle_in_transaction_session_timeout: 60_000,
});

export function openPostgres(databaseUrl: string): Db {
  const pool = new Pool(connectionTo(databaseUrl));
  // An unheard error would end the process. The pool replaces the connection, and a query on it fails by itself.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;
