import { groupBy } from '@/domain/common/collections';
import type { MediaKind } from '@/domain/parts/media';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { updateAll } from '@/server/core/db/bulk';
import { ownRow } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { setPartMedia } from '../media/store';
import type { PartRow } from '../parts/load';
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

export const outdatedFilesOf = (part: Pick<PartRow, 'outdatedFiles'>): MediaKind[] =>
  JSON.parse(part.outdatedFiles) as MediaKind[];

type FetchedFile = Tables['cadMedia'] & Pick<PartRow, 'drawingUrl' | 'outdatedFiles'>;

/** The files of a robot's parts that came from cloud CAD. A part removed from CAD just keeps its last ones. */
export function loadFetchedFiles(db: Db, teamId: string, robotId: string): Promise<FetchedFile[]> {
  return db
    .selectFrom('cadMedia')
    .innerJoin('parts', 'parts.id', 'cadMedia.partId')
    .selectAll('cadMedia')
    .select(['drawingUrl', 'outdatedFiles'])
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .where('removedFromCad', '=', 0)
    .orderBy('kind')
    .execute();
}

/** What each drawing that was checked is at now, by its link. */
export type DrawingRevisions = ReadonlyMap<string, string>;

/** Flags the fetched files that may no longer show their part, and clears those that do again. None is dropped. */
export async function flagOutdatedFiles(
  { db, teamId, now }: TeamTransaction,
  robotId: string,
  listings: ReadonlyMap<string, BomPart | null>,
  revisions: DrawingRevisions,
): Promise<void> {
  const isOutdated = (file: FetchedFile): boolean => {
    const { kind, drawingUrl } = file;
    // A drawing's own revision is surer than its model's, which moves with any edit in the Part Studio.
    const revision = kind === 'drawing' && revisions.get(drawingUrl ?? '');
    if (revision) return revision !== file.revision;
    const listing = listings.get(file.partId);
    const wasOutdated = outdatedFilesOf(file).includes(kind);
    if (!listing || (kind === 'drawing' && wasOutdated)) return wasOutdated;
    return file.source !== sourceOf(kind, listing.model, drawingUrl);
  };
  const filesByPart = groupBy(await loadFetchedFiles(db, teamId, robotId), ({ partId }) => partId);
  const updates = [...filesByPart].flatMap(([id, files]) => {
    const outdatedFiles = JSON.stringify(files.filter(isOutdated).map(({ kind }) => kind));
    return outdatedFiles === files[0]?.outdatedFiles ? [] : { id, outdatedFiles, updatedAt: now };
  });
  await updateAll(db, 'parts', updates);
}

/** A drawing fetched from the old link is outdated by a new one, and goes when there is none. An uploaded one stays. */
export async function setDrawingUrl(
  tx: TeamTransaction,
  partId: string,
  drawingUrl: string | null,
): Promise<void> {
  const part = await tx.db
    .selectFrom('parts')
    .leftJoin('cadMedia', 'cadMedia.mediaId', 'parts.drawingKey')
    .select(['drawingUrl', 'mediaId', 'outdatedFiles'])
    .where(ownRow(tx, partId))
    .executeTakeFirstOrThrow();
  if (part.drawingUrl === drawingUrl) return;
  if (part.mediaId && !drawingUrl) await setPartMedia(tx, partId, 'drawing', null);
  const outdatedFiles =
    part.mediaId && drawingUrl
      ? JSON.stringify([...new Set([...outdatedFilesOf(part), 'drawing'])].sort())
      : undefined;
  await updateAll(tx.db, 'parts', [{ id: partId, drawingUrl, outdatedFiles, updatedAt: tx.now }]);
}
