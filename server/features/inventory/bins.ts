import { randomUUID } from 'node:crypto';
import { isUnsorted, UNSORTED_BIN, type Bin, type BinEdit, type NewBin } from '@/domain/inventory/inventory';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { belongsToTeam } from '@/server/core/db/scope';
import { conflict, invalid, notFound } from '@/server/core/http/refusal';
import { refuseUnseen } from '@/server/core/http/unseen';
import { loadRobots } from '../robots/load';
import { addAllToHistory } from './history';
import { loadBins } from './load';

export async function addUnsortedBin(tx: TeamTransaction): Promise<void> {
  await addBin(tx, { label: UNSORTED_BIN });
}

async function checkBin(
  tx: TeamTransaction,
  { id, label, robotId }: Bin,
  bins: readonly Bin[],
): Promise<void> {
  if (!(await belongsToTeam(tx, 'robots', robotId))) throw invalid('That robot no longer exists.', 'robotId');
  const isTaken = (bin: Bin): boolean =>
    bin.id !== id && bin.robotId === robotId && bin.label.toLowerCase() === label.toLowerCase();
  if (bins.some(isTaken)) throw conflict(`There is already a bin labelled ${label}.`, 'label');
}

/** Takes draw on bins in the order in which they were added. */
export async function addBin(tx: TeamTransaction, { label, robotId = null }: NewBin): Promise<Bin> {
  const { db, teamId } = tx;
  const bins = await loadBins(db, { teamId });
  const position = bins.reduce((next, bin) => Math.max(next, bin.position + 1), 0);
  const bin = { id: randomUUID(), teamId, label, robotId, position };
  await checkBin(tx, bin, bins);
  await db.insertInto('bins').values(bin).execute();
  return bin;
}

function ownBin(bins: readonly Bin[], id: string): Bin {
  const bin = bins.find((each) => each.id === id);
  if (!bin) throw notFound('That bin no longer exists.');
  if (isUnsorted(bin))
    throw invalid(`${UNSORTED_BIN} holds the stock that is in no other bin, so it stays as it is.`);
  return bin;
}

export async function editBin(tx: TeamTransaction, id: string, { expected, ...edit }: BinEdit): Promise<Bin> {
  const { db, teamId } = tx;
  const bins = await loadBins(db, { teamId });
  const saved = ownBin(bins, id);
  const robots = await loadRobots(db, { teamId });
  refuseUnseen(saved, edit, expected, { label: 'label', robotId: 'robot' }, (field, value) =>
    String(field === 'robotId' ? robots.find((robot) => robot.id === value)?.name : value),
  );
  const bin = { ...saved, ...edit };
  await checkBin(tx, bin, bins);
  await db.updateTable('bins').set({ label: bin.label, robotId: bin.robotId }).where('id', '=', id).execute();
  return bin;
}

/** What the bin held goes to Unsorted. */
export async function removeBin(tx: TeamTransaction, id: string, userId: string | null): Promise<void> {
  const { db, teamId } = tx;
  const bins = await loadBins(db, { teamId });
  const { label } = ownBin(bins, id);
  const unsortedId = bins.find(isUnsorted)?.id ?? '';

  await db
    .insertInto('binStock')
    .columns(['teamId', 'inventoryItemId', 'qty', 'binId'])
    .expression((query) =>
      query
        .selectFrom('binStock')
        .select(['teamId', 'inventoryItemId', 'qty', query.val(unsortedId).as('binId')])
        .where('teamId', '=', teamId)
        .where('binId', '=', id),
    )
    .onConflict((clash) =>
      clash
        .columns(['inventoryItemId', 'binId'])
        .doUpdateSet((row) => ({ qty: row('binStock.qty', '+', row.ref('excluded.qty')) })),
    )
    .execute();
  const moved = await db
    .deleteFrom('binStock')
    .where('teamId', '=', teamId)
    .where('binId', '=', id)
    .returning(['inventoryItemId', 'qty'])
    .execute();
  const entries = moved.map(({ inventoryItemId, qty }) => ({
    inventoryItemId,
    userId,
    reason: `Moved ${qty} to ${UNSORTED_BIN}, as ${label} was removed`,
  }));
  await addAllToHistory(tx, entries);
  await db.deleteFrom('bins').where('id', '=', id).execute();
}

/** A robot's stock goes back to the team. What was taken for it stays taken. */
export async function clearRobot(tx: TeamTransaction, robotId: string): Promise<void> {
  const { db, teamId } = tx;
  for (const bin of await loadBins(db, { teamId }))
    if (bin.robotId === robotId) await removeBin(tx, bin.id, null);
  for (const table of ['reservations', 'takenStock'] as const)
    await db.deleteFrom(table).where('teamId', '=', teamId).where('robotId', '=', robotId).execute();
}
