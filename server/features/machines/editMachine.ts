import type { Machine } from '@/domain/parts/machines';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notFound } from '@/server/core/http/refusal';
import { loadMachines } from './load';

export async function editMachine(
  tx: TeamTransaction,
  id: string,
  edit: Partial<Pick<Machine, 'name' | 'type'>>,
): Promise<Machine> {
  const { name, type } = { ...(await findMachine(tx, id)), ...edit };
  await tx.db.updateTable('machines').set({ name, type }).where('id', '=', id).execute();
  return { id, teamId: tx.teamId, name, type };
}

/** Its steps stay, with no machine. Completions keep pointing at its row, so history can still name it. */
export async function removeMachine(tx: TeamTransaction, id: string): Promise<Machine> {
  const machine = await findMachine(tx, id);
  await tx.db.updateTable('machines').set({ removedAt: tx.now }).where('id', '=', id).execute();
  await tx.db
    .updateTable('steps')
    .set({ machineId: null })
    .where('teamId', '=', tx.teamId)
    .where('machineId', '=', id)

    .execute();
  return machine;
}

async function findMachine({ db, teamId }: TeamTransaction, id: string): Promise<Machine> {
  const [machine] = await loadMachines(db, { teamId, ids: [id] });
  if (!machine) throw notFound('That machine was deleted.');
  return machine;
}
