import { createHash, randomUUID } from 'node:crypto';
import { MEDIA_KEY_FIELDS, type MediaKind } from '@/domain/parts/media';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ownRow } from '@/server/core/db/scope';
import type { Tables } from '@/server/core/db/tables';
import { loadPart } from '../parts/load';
import { requireAllowance } from './allowance';
import { saveContents } from './contents';
import { identify } from './formats';

type NewFile = Pick<Tables['media'], 'partId' | 'contentType' | 'uploadedBy' | 'undrawnSince'>;

/** Returns the key, which is new so that no cache can be stale. */
export async function addMedia(tx: TeamTransaction, file: NewFile, bytes: Buffer): Promise<string> {
  const { db, teamId } = tx;
  const media = { ...file, id: randomUUID(), teamId, size: bytes.length };
  await requireAllowance(db, media, media.size);
  await tx.requireRoomFor(media.size);
  await db.insertInto('media').values(media).execute();
  await saveContents(db, media.id, bytes);
  return media.id;
}

/** Fixed by stored data: another formula would make every drawing differ from itself. */
const versionOf = (drawing: Buffer): string =>
  createHash('sha256').update(drawing).digest('base64url').slice(0, 8);

/** Replaces a part's file, or removes it given null. Returns the new key. A drawing's pages follow in the background. */
export async function setPartMedia(
  tx: TeamTransaction,
  partId: string,
  kind: MediaKind,
  bytes: Buffer | null,
  uploadedBy: string | null = null,
): Promise<string | null> {
  const { db, teamId, now } = tx;
  const format = bytes && identify(kind, bytes);
  const part = await loadPart(db, teamId, partId);
  const field = MEDIA_KEY_FIELDS[kind];
  const isDrawing = kind === 'drawing';
  const oldKey = part[field];
  const drawingVersion = isDrawing && bytes ? versionOf(bytes) : part.drawingVersion;
  const isRevision = part.drawingVersion && drawingVersion !== part.drawingVersion;

  if (oldKey) {
    const oldKeys = isDrawing ? [oldKey, ...part.drawingPageKeys] : [oldKey];
    await db.deleteFrom('media').where('id', 'in', oldKeys).execute();
  }
  const file = { partId, uploadedBy, undrawnSince: isDrawing ? now : null };
  const key = bytes && format && (await addMedia(tx, { ...file, contentType: format.mimeType }, bytes));
  await db
    .updateTable('parts')
    .set({
      [field]: key,
      drawingVersion,
      ...(isDrawing && { drawingPageKeys: '[]' }),
      ...(kind === 'cadFile' && { cadFileFormat: format?.name ?? null }),
      outdatedFiles: JSON.stringify(part.outdatedFiles.filter((outdated) => outdated !== kind)),
      updatedAt: now,
    })
    .where(ownRow(tx, partId))
    .execute();
  if (isRevision) await tx.emit('drawingReplaced', { before: part });
  return key;
}
