import type { BomReading } from '@/domain/cad/bomFile';
import type { BomPreview } from '@/domain/cad/bomPreview';
import { CLASSIFICATIONS } from '@/domain/parts/parts';
import type { PlannedImport } from './imports';
import { describeMatch } from './matchingLink';
import { hasWork } from './reconcile/fileSteps';
import { likelyPairs } from './reconcile/likelyPairs';

const NO_READING: BomReading = { columns: {}, headings: [], unusedColumns: [], skipped: [], question: null };

/** The preview of a file that gives no parts until its question or its rows are settled. */
export const emptyPreview = (reading: BomReading): BomPreview => ({
  ...reading,
  added: [],
  changed: [],
  removed: [],
  totals: [],
  replaces: null,
  match: null,
});

const idsOf = (parts: { id: string }[]): Set<string> => new Set(parts.map(({ id }) => id));

export function previewImport(
  { bom, replaces, match, sync, changes }: PlannedImport,
  reading = NO_READING,
): BomPreview {
  const { added, changed, removed } = changes;
  const [addedIds, removedIds] = [idsOf(added), idsOf(removed)];
  const indexes = new Map(sync.listed.map(({ partId }, index) => [partId, index]));
  const worked = new Set(
    sync.updates
      .filter(({ row }) => removedIds.has(row.id) && hasWork(sync.state, row))
      .map(({ row }) => row.id),
  );
  const likely = likelyPairs(
    sync.dropped.filter(({ partId }) => removedIds.has(partId)),
    worked.size > 0 ? sync.listed.filter(({ partId }) => addedIds.has(partId)) : [],
  );
  return {
    ...reading,
    added: added.map((part) => ({ ...part, index: indexes.get(part.id) ?? -1 })),
    changed,
    removed: removed.map((part) => ({
      ...part,
      hasWork: worked.has(part.id),
      likelyIndex: indexes.get(likely.get(part.id) ?? '') ?? null,
    })),
    totals: CLASSIFICATIONS.map((classification) => {
      const parts = bom.parts.filter((part) => part.classification === classification);
      return {
        classification,
        parts: parts.length,
        pieces: parts.reduce((sum, part) => sum + part.quantity, 0),
      };
    }),
    replaces: replaces ? { name: replaces.name, partCount: replaces.partCount } : null,
    match: match ? { name: match.link.name, message: describeMatch(match) } : null,
  };
}
