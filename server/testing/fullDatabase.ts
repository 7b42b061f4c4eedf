import { sql } from 'kysely';

/** Makes the database itself answer as on a full disk. SQLite does so only once it needs another page. */
export function setDatabaseFull(server, isFull) {
  const onSqlite = `pragma max_page_count = ${isFull ? 1 : 2 ** 30}`;
  const onPostgres = isFull
    ? `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger no_room before insert on commits execute function no_room()`
    : 'drop function no_room cascade';
  return sql.raw(server.storage.databaseUrl ? onPostgres : onSqlite).execute(server.context.db);
}
