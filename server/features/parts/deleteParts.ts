import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inScope } from '@/server/core/db/scope';
import { invalid } from '@/server/core/http/refusal';
import { dropEmptySubsystems } from '../robots/subsystems';
import { loadPart } from './load';

/** Their steps, marks and files go with them, by foreign key. */
export async function deleteParts(tx: TeamTransaction, partIds: string[]): Promise<void> {
  await tx.emit('partsDeleting', { partIds });
  await tx.db
    .deleteFrom('parts')
    .where(inScope({ teamId: tx.teamId, ids: partIds }))
    .execute();
}

export async function deleteHandAddedPart(tx: TeamTransaction, id: string): Promise<void> {
  const { cadPartId, partNumber, robotId } = await loadPart(tx.db, tx.teamId, id);
  if (cadPartId !== null)
    throw invalid(`${partNumber} comes from CAD. Only a part added by hand can be deleted.`);
  await deleteParts(tx, [id]);
  await dropEmptySubsystems(tx, robotId);
}
