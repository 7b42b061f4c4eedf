import type { MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { isAssignedTo } from '@/domain/parts/status';
import type { TeamView } from '@/src/sync/teamView';

export interface CloudFile {
  partId: string;
  kind: MediaKind;
}

/** What a device should keep for a pit with no signal. Each list has the most wanted first. */
export interface MediaPlan {
  wanted: string[];
  /** Those of `wanted` that are PDF and CAD files, which may be large. The rest are pictures. */
  files: string[];
  /** Files that the server must get from cloud CAD before a device can have them. */
  fromCloud: CloudFile[];
  inUse: Set<string>;
}

const present = (keys: (string | null)[]): string[] => keys.filter((key) => key !== null);
const picturesOf = (part: Part): string[] => present([part.thumbnailKey, ...part.drawingPageKeys]);
const filesOf = (part: Part): string[] => present([part.drawingKey, part.cadFileKey]);
const isUnfinished = (part: Part): boolean => part.status !== 'done' && !part.removedFromCad;

const lacksLinkedDrawing = (part: Part): boolean => part.drawingUrl !== null && part.drawingKey === null;

/** Cloud CAD's calls are scarce: a model is exported ahead only for someone who will make the part. */
const lacksModelFor = (part: Part, userId: string): boolean =>
  part.inCloudCad &&
  part.cadFileKey === null &&
  part.classification === 'custom' &&
  (part.fabricatorId === userId || part.steps.some((step) => step.assigneeId === userId));

export function planMedia({
  parts,
  robots,
  viewer: { userId },
}: Pick<TeamView, 'parts' | 'robots' | 'viewer'>): MediaPlan {
  const all = [...parts.values()];
  const active = all
    .filter((part) => robots.get(part.robotId)?.active)
    .sort((a, b) => a.priority - b.priority);
  const unfinished = active.filter(isUnfinished);
  const mine = unfinished.filter((part) => isAssignedTo(part, userId));
  const inTurn = [...new Set([...mine, ...unfinished, ...active])];

  const files = mine.flatMap(filesOf);
  const ownPages = mine.flatMap((part) => part.drawingPageKeys);
  const drawings = inTurn.filter((part) => isUnfinished(part) && lacksLinkedDrawing(part));
  const models = mine.filter((part) => lacksModelFor(part, userId));
  return {
    wanted: [...new Set([...ownPages, ...files, ...inTurn.flatMap(picturesOf)])],
    files,
    fromCloud: [
      ...drawings.map(({ id }): CloudFile => ({ partId: id, kind: 'drawing' })),
      ...models.map(({ id }): CloudFile => ({ partId: id, kind: 'cadFile' })),
    ],
    inUse: new Set(all.flatMap((part) => [...picturesOf(part), ...filesOf(part)])),
  };
}
