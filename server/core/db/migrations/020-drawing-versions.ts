import { createHash } from 'node:crypto';
import type { Kysely } from 'kysely';

interface DrawingTables {
  parts: { id: string; drawingKey: string | null; drawingVersion: string | null };
  mediaChunks: { contentsId: string; position: number; bytes: Buffer };
}

export async function migrateDrawingVersions(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('parts').addColumn('drawingVersion', 'text').execute();
  await hashStoredDrawings(db as Kysely<DrawingTables>);
}

async function hashStoredDrawings(db: Kysely<DrawingTables>): Promise<void> {
  const drawn = db.selectFrom('parts').select(['id', 'drawingKey']).where('drawingKey', 'is not', null);
  for (const { id, drawingKey } of await drawn.execute()) {
    const chunks = db.selectFrom('mediaChunks').select('bytes').where('contentsId', '=', drawingKey);
    const hash = createHash('sha256');
    for (const { bytes } of await chunks.orderBy('position').execute()) hash.update(bytes);
    const drawingVersion = hash.digest('base64url').slice(0, 8);
    await db.updateTable('parts').set({ drawingVersion }).where('id', '=', id).execute();
  }
}
