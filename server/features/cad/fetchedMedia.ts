import type { MediaKind } from '@/domain/parts/media';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ownRow } from '@/server/core/db/scope';
import { setPartMedia } from '../media/store';
import type { BomPart, CadModel } from './bom/bom';
import { hashOf } from './hash';

/** Names what a fetched file shows. A drawing shows the model too, so it goes stale with either. */
export function sourceOf(kind: MediaKind, model: CadModel | null, drawingUrl: string | null): string {
  const version = model && [
    model.documentId,
    model.elementId,
    model.partId,
    model.configuration,
    model.microversionId ?? model.wvmId,
  ];
  return hashOf([version, kind === 'drawing' ? drawingUrl : null]);
}

/** Drops the fetched files of parts whose model has changed. A part removed from CAD keeps its last ones. */
export async function dropStaleMedia(
  tx: TeamTransaction,
  listings: ReadonlyMap<string, BomPart | null>,
): Promise<void> {
  const fetched = await tx.db
    .selectFrom('cadMedia')
    .innerJoin('parts', 'parts.id', 'cadMedia.partId')
    .select(['partId', 'kind', 'source', 'drawingUrl'])
    .where('teamId', '=', tx.teamId)
    .execute();
  for (const { partId, kind, source, drawingUrl } of fetched) {
    const listing = listings.get(partId);
    if (listing && source !== sourceOf(kind, listing.model, drawingUrl))
      await setPartMedia(tx, partId, kind, null);
  }
}

/** A drawing fetched from the old link goes with it; an uploaded one stays. */
export async function setDrawingUrl(
  tx: TeamTransaction,
  partId: string,
  drawingUrl: string | null,
): Promise<void> {
  const { db } = tx;
  const part = await db
    .selectFrom('parts')
    .leftJoin('cadMedia', 'cadMedia.mediaId', 'parts.drawingKey')
    .select(['drawingUrl', 'mediaId'])
    .where(ownRow(tx, partId))
    .executeTakeFirstOrThrow();
  if (part.drawingUrl === drawingUrl) return;
  if (part.mediaId) await setPartMedia(tx, partId, 'drawing', null);
  await db.updateTable('parts').set({ drawingUrl, updatedAt: tx.now }).where('id', '=', partId).execute();
}
