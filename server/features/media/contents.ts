import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Db } from '@/server/core/db/tables';
import { Turns } from '@/server/core/turns';

/** Files are stored in pieces of this size, so that sending or deleting one never holds all of it. Fixed by stored data. */
export const CHUNK_BYTES = 256 * 1024;
const CHUNKS_PER_SWEEP = 8;

/** Many downloads at once would otherwise take every connection that marks need. */
const chunkReads = new Turns(2);

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  first: number;
  last: number;
}

export async function saveContents(db: Db, id: string, bytes: Buffer): Promise<void> {
  await db.insertInto('mediaContents').values({ id, mediaId: id }).execute();
  for (let position = 0; position * CHUNK_BYTES < bytes.length; position++) {
    const chunk = bytes.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
    await db.insertInto('mediaChunks').values({ contentsId: id, position, bytes: chunk }).execute();
  }
}

/** Reads each chunk only when it is asked for. */
export async function* readContents(db: Db, id: string, { first, last }: ByteRange): AsyncGenerator<Buffer> {
  for (let position = Math.floor(first / CHUNK_BYTES); position * CHUNK_BYTES <= last; position++) {
    const chunk = await chunkReads.take('', () =>
      db
        .selectFrom('mediaChunks')
        .select('bytes')
        .where('contentsId', '=', id)
        .where('position', '=', position)
        .executeTakeFirst(),
    );
    if (!chunk) throw new Error('The file was removed while it was being read.');
    const offset = position * CHUNK_BYTES;
    yield chunk.bytes.subarray(Math.max(0, first - offset), last + 1 - offset);
    // SQLite answers without waiting, so a fast reader would otherwise keep everyone else out.
    await letOthersIn();
  }
}

export async function readWhole(db: Db, { id, size }: { id: string; size: number }): Promise<Buffer> {
  const chunks = [];
  for await (const chunk of readContents(db, id, { first: 0, last: size - 1 })) chunks.push(chunk);
  return Buffer.concat(chunks);
}

/** Deletes a little of what deleted files have left behind. False once there is nothing left. */
export async function sweepSlice(db: Db): Promise<boolean> {
  const abandoned = await db
    .selectFrom('mediaContents')
    .select('id')
    .where('mediaId', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!abandoned) return false;

  const ofFile = db.selectFrom('mediaChunks').select('position').where('contentsId', '=', abandoned.id);
  await db.transaction().execute(async (tx) => {
    await tx
      .deleteFrom('mediaChunks')
      .where('contentsId', '=', abandoned.id)
      .where('position', 'in', ofFile.limit(CHUNKS_PER_SWEEP))
      .execute();
    await tx
      .deleteFrom('mediaContents')
      .where('id', '=', abandoned.id)
      .where(({ not, exists }) => not(exists(ofFile)))
      .execute();
  });
  return true;
}
