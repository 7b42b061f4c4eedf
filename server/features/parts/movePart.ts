import { fieldConflicts } from '@/domain/parts/editConflicts';
import type { FieldValues } from '@/domain/parts/partEdit';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { toColumns } from '@/server/core/db/records';
import { invalid } from '@/server/core/http/refusal';
import { loadSubsystems } from '../robots/load';
import { dropEmptySubsystems, ensureSubsystem } from '../robots/subsystems';
import { loadPart } from './load';
import { refuseConflicts } from './refuseConflicts';

/** Puts a part that was added by hand in the subsystem of this name. `seenIn` is where its mover saw it. */
export async function movePart(
  tx: TeamTransaction,
  id: string,
  subsystem: string,
  seenIn: FieldValues['subsystem'],
): Promise<void> {
  const { db, teamId, now } = tx;
  const part = await loadPart(db, teamId, id);
  if (part.cadPartId !== null) {
    throw invalid(
      `${part.partNumber} comes from CAD, which decides its subsystem. Move it there.`,
      'subsystem',
    );
  }
  if (seenIn !== undefined) {
    const [current] = await loadSubsystems(db, { teamId, ids: [part.subsystemId] });
    await refuseConflicts(
      tx,
      fieldConflicts({ ...part, subsystem: current?.name }, { subsystem }, { subsystem: seenIn }),
    );
  }
  const subsystemId = await ensureSubsystem(tx, part.robotId, subsystem);
  await db
    .updateTable('parts')
    .set(toColumns({ subsystemId, subsystemIds: [subsystemId], updatedAt: now }))
    .where('id', '=', id)
    .execute();
  await dropEmptySubsystems(tx, part.robotId);
}
