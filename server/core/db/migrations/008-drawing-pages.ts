import type { Kysely } from 'kysely';
import { addIndex, mayReferTo, primaryKey, required, startsAtZero, type Schema } from './columns';

const CHUNK_BYTES = 256 * 1024;
const LONG_AGO = new Date(0).toISOString();

interface MediaTables {
  parts: { id: string; thumbnailKey: string | null; drawingKey: string | null; cadFileKey: string | null };
  media: { id: string; bytes: Buffer; size: number; partId: string | null; undrawnSince: string | null };
  mediaContents: { id: string; mediaId: string };
  mediaChunks: { contentsId: string; position: number; bytes: Buffer };
}

export async function migrateDrawingPages(db: Kysely<unknown>): Promise<void> {
  await addTables(db.schema);
  await splitIntoChunks(db as Kysely<MediaTables>);
  await db.schema.alterTable('media').dropColumn('bytes').execute();
  await addIndex(db.schema, 'media', 'partId');
  await addIndex(db.schema, 'media', 'undrawnSince');
  await addIndex(db.schema, 'media', 'uploadedBy', 'size');
}

async function addTables(schema: Schema): Promise<void> {
  const media = schema.alterTable('media');
  await media.addColumn('size', 'integer', startsAtZero).execute();
  await media
    .addColumn('partId', 'text', (column) => column.references('parts.id').onDelete('cascade'))
    .execute();
  await media.addColumn('uploadedBy', 'text', mayReferTo('users')).execute();
  await media.addColumn('undrawnSince', 'text').execute();

  await schema
    .createTable('mediaContents')
    .addColumn('id', 'text', primaryKey)
    .addColumn('mediaId', 'text', mayReferTo('media'))
    .execute();
  await addIndex(schema, 'mediaContents', 'mediaId');

  await schema
    .createTable('mediaChunks')
    .addColumn('contentsId', 'text', (column) => column.notNull().references('mediaContents.id'))
    .addColumn('position', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('mediaChunks_key', ['contentsId', 'position'])
    .execute();
}

/** A file at a time, emptying each as it goes, so that neither memory nor the database doubles. */
async function splitIntoChunks(db: Kysely<MediaTables>): Promise<void> {
  const parts = await db
    .selectFrom('parts')
    .select(['id', 'thumbnailKey', 'drawingKey', 'cadFileKey'])
    .execute();
  const partOf = new Map(
    parts.flatMap((part) => [part.thumbnailKey, part.drawingKey, part.cadFileKey].map((key) => [key, part])),
  );
  for (const { id } of await db.selectFrom('media').select('id').execute()) {
    const { bytes } = await db
      .selectFrom('media')
      .select('bytes')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const part = partOf.get(id);
    await db
      .updateTable('media')
      .set({
        bytes: Buffer.alloc(0),
        size: bytes.length,
        partId: part?.id ?? null,
        undrawnSince: part?.drawingKey === id ? LONG_AGO : null,
      })
      .where('id', '=', id)
      .execute();
    await db.insertInto('mediaContents').values({ id, mediaId: id }).execute();
    for (let position = 0; position * CHUNK_BYTES < bytes.length; position++) {
      const chunk = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
      await db.insertInto('mediaChunks').values({ contentsId: id, position, bytes: chunk }).execute();
    }
  }
}
