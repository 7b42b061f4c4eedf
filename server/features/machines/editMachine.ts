import {
  MACHINE_TYPE_LABELS,
  type Machine,
  type MachineEdit,
  type MachineType,
} from '@/domain/parts/machines';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notFound } from '@/server/core/http/refusal';
import { refuseUnseen } from '@/server/core/http/unseen';
import { loadMachines } from './load';

export async function editMachine(
  tx: TeamTransaction,
  id: string,
  { expected, ...edit }: MachineEdit,
): Promise<Machine> {
  const saved = await findMachine(tx, id);
  refuseUnseen(saved, edit, expected, { name: 'name', type: 'type' }, (field, value) =>
    field === 'type' ? MACHINE_TYPE_LABELS[value as MachineType] : String(value),
  );
  const { name, type } = { ...saved, ...edit };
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
