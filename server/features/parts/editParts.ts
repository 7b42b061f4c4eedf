import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { updateAll } from '@/server/core/db/bulk';
import type { Db } from '@/server/core/db/tables';
import { draftEdit, type Draft, type Edit, type StepsMode } from './draftEdit';
import { loadPartRows, type PartRow } from './load';
import { notifyAssignments } from './notifyAssignments';
import { freePartNumber } from './partNumbers';
import { checkReferences } from './references';
import { refuseConflicts } from './refuseConflicts';
import { loadPlannedSteps, reclassifySteps, saveStepChanges } from './steps';

/**
 * Applies edits, by part id, to this team's parts. Each changes only the fields it names. They are worked out
 * in memory and saved hundreds to a statement, since on SQLite every other team waits meanwhile.
 */
export async function editParts(
  tx: TeamTransaction,
  editorId: string,
  edits: ReadonlyMap<string, Edit>,
  mode: StepsMode = 'byId',
): Promise<void> {
  await checkReferences(tx, new Set(edits.values()));
  const rows = await loadPartRows(tx, [...edits.keys()]);
  await reclassifySteps(
    tx,
    rows.map(({ id, classification }) => ({ id, from: classification, to: edits.get(id)?.classification })),
  );
  await saveDrafts(tx, editorId, await draftEdits(tx, rows, edits, mode));
}

export async function draftEdits(
  team: { db: Db; teamId: string },
  rows: PartRow[],
  edits: ReadonlyMap<string, Edit>,
  mode: StepsMode,
): Promise<Draft[]> {
  const replanned = rows.map(({ id }) => id).filter((id) => edits.get(id)?.steps);
  const steps = await loadPlannedSteps(team, replanned);
  return rows.map((row) => draftEdit(row, steps.get(row.id) ?? [], edits.get(row.id) ?? {}, mode));
}

export async function saveDrafts(tx: TeamTransaction, editorId: string, drafts: Draft[]): Promise<void> {
  await refuseConflicts(
    tx,
    drafts.flatMap(({ conflicts }) => conflicts),
  );

  await saveStepChanges(
    tx,
    drafts.map(({ stepChanges }) => stepChanges),
  );
  await saveRows(
    tx,
    editorId,
    drafts.filter(({ changes }) => Object.keys(changes).length > 0),
  );
  await notifyAssignments(tx, editorId, drafts);
}

async function saveRows(tx: TeamTransaction, editorId: string, drafts: Draft[]): Promise<void> {
  for (const { row, changes } of drafts)
    if (changes.partNumber) await freePartNumber(tx, row, changes.partNumber);
  await updateAll(
    tx.db,
    'parts',
    drafts.map(({ row, changes }) => ({ ...changes, id: row.id, updatedAt: tx.now })),
  );
  const revisions = drafts.map(({ row, changes }) => ({ before: row, after: { ...row, ...changes } }));
  await tx.emit('partsRevised', { revisions, bySync: false, editorId });
  if (drafts.some(({ changes }) => changes.name ?? changes.partNumber ?? changes.classification))
    await tx.emit('partsRelabelled', {});
}
