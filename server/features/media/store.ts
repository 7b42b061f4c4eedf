import { randomUUID } from 'node:crypto';
import { MEDIA_KEY_FIELDS, type MediaKind } from '@/domain/parts/media';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ownRow } from '@/server/core/db/scope';
import { invalid } from '@/server/core/http/refusal';

/** The bytes decide a file's type, never its name or header: nothing that a browser would run gets in. */
const FORMATS: Record<MediaKind, { expected: string; signatures: Record<string, RegExp> }> = {
  thumbnail: {
    expected: 'A thumbnail must be a PNG or JPEG picture.',
    signatures: { 'image/png': /^\x89PNG/, 'image/jpeg': /^\xFF\xD8\xFF/ },
  },
  drawing: { expected: 'A drawing must be a PDF.', signatures: { 'application/pdf': /%PDF-/ } },
  cadFile: { expected: 'A CAD file must be a STEP file.', signatures: { 'model/step': /ISO-10303-21/ } },
};

function contentTypeOf(kind: MediaKind, bytes: Buffer): string {
  const { expected, signatures } = FORMATS[kind];
  const opening = bytes.toString('latin1', 0, 1024);
  const [contentType] = Object.entries(signatures).find(([, signature]) => signature.test(opening)) ?? [];
  if (!contentType) throw invalid(expected, 'file');
  return contentType;
}

/** Replaces a part's file, or removes it given null. Returns the key, which is new so that no cache can be stale. */
export async function setPartMedia(
  tx: TeamTransaction,
  partId: string,
  kind: MediaKind,
  bytes: Buffer | null,
): Promise<string | null> {
  const { db, teamId } = tx;
  const field = MEDIA_KEY_FIELDS[kind];
  const media = bytes && { id: randomUUID(), teamId, contentType: contentTypeOf(kind, bytes), bytes };

  await db
    .deleteFrom('media')
    .where('id', '=', db.selectFrom('parts').select(field).where(ownRow(tx, partId)))
    .execute();
  if (media) await db.insertInto('media').values(media).execute();
  await db
    .updateTable('parts')
    .set({ [field]: media?.id ?? null, updatedAt: tx.now })
    .where(ownRow(tx, partId))
    .execute();
  return media?.id ?? null;
}
