import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { DEFAULT_PRIORITY } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ascendingIds } from '@/server/core/db/ascendingIds';
import { insertAll, updateAll } from '@/server/core/db/bulk';
import type { Tables } from '@/server/core/db/tables';
import { reclassifySteps } from '@/server/features/parts/steps';
import { dropEmptySubsystems } from '@/server/features/robots/subsystems';
import { flagOutdatedFiles, type DrawingRevisions } from '../fetchedMedia';
import type { NewPart, Update } from './planParts';
import type { SyncPlan } from './planSync';
import { saveShares } from './shares';

/** Carries a plan out, as this link's. */
export async function saveSync(
  tx: TeamTransaction,
  linkId: string,
  plan: SyncPlan,
  drawings: DrawingRevisions = new Map(),
): Promise<void> {
  const { teamId, robotId } = plan.state;
  await insertAll(
    tx.db,
    'subsystems',
    plan.newSubsystems.map((subsystem) => ({ ...subsystem, teamId, robotId })),
  );
  await updateParts(tx, plan.updates);
  await insertParts(tx, robotId, plan.newParts);
  await saveShares(tx, linkId, plan.shares);
  await flagOutdatedFiles(tx, robotId, plan.listings, drawings);
  await dropEmptySubsystems(tx, robotId);
  const revisions = plan.updates.map(({ row, changes }) => ({ before: row, after: { ...row, ...changes } }));
  if (revisions.length > 0) await tx.emit('partsRevised', { revisions, bySync: true });
  await tx.emit('partsRelabelled', {});
}

async function updateParts(tx: TeamTransaction, updates: Update[]): Promise<void> {
  // Two parts can trade numbers, so each lets go of its own before any takes a new one.
  const renumbered = updates.filter(({ changes }) => changes.partNumberKey);
  await updateAll(
    tx.db,
    'parts',
    renumbered.map(({ row }) => ({ id: row.id, partNumberKey: randomUUID() })),
  );
  await updateAll(
    tx.db,
    'parts',
    updates.map(({ row, changes, steps }) => ({
      ...changes,
      id: row.id,
      stepsVersion: steps && row.stepsVersion + 1,
      updatedAt: tx.now,
    })),
  );
  await reclassifySteps(
    tx,
    updates.map(({ row, changes }) => ({ id: row.id, from: row.classification, to: changes.classification })),
  );
  await changeSteps(tx, updates);
}

function stepMaker({
  teamId,
  now,
}: TeamTransaction): (partId: string, name: string, index: number) => Insertable<Tables['steps']> {
  const newId = ascendingIds();
  return (partId, name, index) => ({ id: newId(), teamId, partId, order: index + 1, name, createdAt: now });
}

/** A step that stays keeps its id, since a mark for it may be waiting on a device. */
async function changeSteps(tx: TeamTransaction, updates: Update[]): Promise<void> {
  const stepRow = stepMaker(tx);
  const added: Insertable<Tables['steps']>[] = [];
  const changed: { id: string; order?: number; removedAt?: string }[] = [];
  for (const { row, steps } of updates) {
    const leftOut = new Set(steps?.from);
    steps?.to.forEach((name, index) => {
      const staying = [...leftOut].find((step) => step.name === name);
      if (staying && leftOut.delete(staying)) changed.push({ id: staying.id, order: index + 1 });
      else added.push(stepRow(row.id, name, index));
    });
    for (const { id } of leftOut) changed.push({ id, removedAt: tx.now });
  }
  await updateAll(tx.db, 'steps', changed);
  await insertAll(tx.db, 'steps', added);
}

async function insertParts(tx: TeamTransaction, robotId: string, parts: NewPart[]): Promise<void> {
  const stepRow = stepMaker(tx);
  const common = {
    teamId: tx.teamId,
    robotId,
    priority: DEFAULT_PRIORITY,
    createdAt: tx.now,
    updatedAt: tx.now,
  };
  await insertAll(
    tx.db,
    'parts',
    parts.map(({ id, values }) => Object.assign(values, common, { id })),
  );
  await insertAll(
    tx.db,
    'steps',
    parts.flatMap(({ id, steps }) => steps.map((name, index) => stepRow(id, name, index))),
  );
}
