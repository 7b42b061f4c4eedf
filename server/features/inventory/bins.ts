import { randomUUID } from 'node:crypto';
import { UNSORTED_BIN, type Bin, type NewBin } from '@/domain/inventory/inventory';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { belongsToTeam } from '@/server/core/db/scope';
import { conflict, invalid } from '@/server/core/http/refusal';
import { loadBins } from './load';

export async function addUnsortedBin(tx: TeamTransaction): Promise<void> {
  await addBin(tx, { label: UNSORTED_BIN });
}

/** Takes draw on bins in the order in which they were added. */
export async function addBin(tx: TeamTransaction, { label, robotId = null }: NewBin): Promise<Bin> {
  const { db, teamId } = tx;
  if (!(await belongsToTeam(tx, 'robots', robotId))) throw invalid('That robot no longer exists.', 'robotId');
  const bins = await loadBins(db, { teamId });
  if (bins.some((bin) => bin.robotId === robotId && bin.label.toLowerCase() === label.toLowerCase())) {
    throw conflict(`There is already a bin labelled ${label}.`, 'label');
  }
  const bin = { id: randomUUID(), teamId, label, robotId, position: bins.length };
  await db.insertInto('bins').values(bin).execute();
  return bin;
}
