import { sql, type Kysely } from 'kysely';

export async function migrateDrawingVersions(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('parts').addColumn('drawingVersion', 'text').execute();
  // The key tells a stored drawing from its successors as well as a hash would, without reading every file.
  await sql`update "parts" set "drawingVersion" = "drawingKey"`.execute(db);
}
