import { sql } from 'kysely';
import type { Db } from './tables';

/** For several queries that must see one moment of the database. */
export function inSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** Runs `work` within a transaction, and takes back all that it did unless `keeps` accepts its result. */
export async function inSavepoint<Result>(
  db: Db,
  work: () => Promise<Result>,
  keeps: (result: Result) => boolean,
): Promise<Result> {
  await sql`savepoint attempt`.execute(db);
  const result = await work();
  if (!keeps(result)) await sql`rollback to savepoint attempt`.execute(db);
  await sql`release savepoint attempt`.execute(db);
  return result;
}
