import type { ImportOptions } from '@/domain/api/cad';
import type { PartChanges } from '@/domain/cad/bomPreview';
import type { SyncResult } from '@/domain/cad/cadLinks';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Bom } from './bom/bom';
import type { DrawingRevisions } from './fetchedMedia';
import { SETTLED, updateLink } from './links';
import type { LinkRow } from './load';
import { findMatchingLink, fingerprintOf, type LinkMatch } from './matchingLink';
import { describeSync, type DescribedSync } from './reconcile/describeSync';
import { planSync, type SyncPlan } from './reconcile/planSync';
import type { RobotRef, RobotState } from './reconcile/robotState';
import { saveSync } from './reconcile/saveSync';

/** Every device keeps each link's last result, so it names only this many parts of each kind. */
const MOST_NAMED = 100;

/** Where a BOM goes: to a robot as a new link, or to the link that it replaces. */
export interface Destination extends RobotRef {
  link?: LinkRow;
}

/** An import, worked out and not yet saved. */
export interface PlannedImport {
  bom: Bom;
  /** The link whose share it replaces, if any. */
  replaces: LinkRow | undefined;
  /** The link that a new BOM mostly matches. Only `ifMatching` says whether to replace it. */
  match: LinkMatch | undefined;
  sync: SyncPlan;
  changes: DescribedSync;
  /** What the link records of it. */
  record: Partial<LinkRow>;
}

interface Source extends Pick<LinkRow, 'name' | 'url'> {
  bom: Bom;
  /** Where parts outside any assembly go, given the link that is replaced. */
  looseSubsystemIn: (link: LinkRow | undefined) => string;
}

/** Works out importing a BOM into a link or, given none, into the robot. */
export function planImport(
  state: RobotState,
  link: LinkRow | undefined,
  { bom, name, url, looseSubsystemIn }: Source,
  { ifMatching, pairs }: Pick<ImportOptions, 'ifMatching' | 'pairs'>,
): PlannedImport {
  const match = link ? undefined : findMatchingLink(state, bom);
  const answer = ifMatching ?? (match?.wouldDouble ? 'replace' : 'add');
  const replaces = link ?? (answer === 'add' ? undefined : match?.link);
  const looseSubsystem = looseSubsystemIn(replaces);
  const parts = bom.parts.map((part) => ({
    ...part,
    subsystems: part.subsystems.map((subsystem) => ({
      ...subsystem,
      name: subsystem.name ?? looseSubsystem,
    })),
  }));
  const { documentId, workspaceId, elementId } = bom;
  const record = {
    name,
    url,
    looseSubsystem,
    documentId,
    workspaceId,
    elementId,
    partCount: parts.length,
    fingerprint: fingerprintOf(bom),
  };
  const sync = planSync(state, replaces, parts, pairs);
  return { bom, replaces, match, sync, changes: describeSync(sync), record };
}

/** Saves an import as this link's, and records the good sync. */
export async function saveImport(
  tx: TeamTransaction,
  link: LinkRow,
  { sync, changes, record }: PlannedImport,
  drawings?: DrawingRevisions,
): Promise<LinkRow> {
  await saveSync(tx, link.id, sync, drawings);
  const { added, changed, removed } = changes;
  const firstOf = <Part extends { id: string }>(parts: Part[]): Omit<Part, 'id'>[] =>
    parts.slice(0, MOST_NAMED).map(({ id: _id, ...part }) => part);
  const result: SyncResult = { added: added.length, changed: changed.length, removed: removed.length };
  const parts: PartChanges = { added: firstOf(added), changed: firstOf(changed), removed: firstOf(removed) };
  return updateLink(tx, link, {
    ...record,
    ...SETTLED,
    lastSyncAt: tx.now,
    lastSyncStatus: 'ok',
    lastSyncResult: JSON.stringify(result),
    lastSyncParts: JSON.stringify(parts),
  });
}
