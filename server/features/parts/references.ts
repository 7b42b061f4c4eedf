import type { PartEdit } from '@/domain/parts/partEdit';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { invalid } from '@/server/core/http/refusal';
import { loadMachines } from '../machines/load';
import { loadMembers } from '../teams/load';

/** Refuses an edit that names a person or machine that isn't the team's, and says in which field. */
export async function checkReferences(
  { db, teamId }: TeamTransaction,
  edits: Iterable<PartEdit>,
): Promise<void> {
  const checkPerson = checkerOf(await loadMembers(db, { teamId }), 'That person is not on this team.');
  const checkMachine = checkerOf(
    await loadMachines(db, { teamId }),
    'That machine is not one of this team’s.',
  );
  for (const edit of edits) {
    checkPerson(edit.designerId, 'designerId');
    checkPerson(edit.fabricatorId, 'fabricatorId');
    edit.steps?.forEach((step, index) => {
      checkPerson(step.designerId, `steps.${index}.designerId`);
      checkPerson(step.assigneeId, `steps.${index}.assigneeId`);
      checkMachine(step.machineId, `steps.${index}.machineId`);
    });
  }
}

function checkerOf(
  records: { id: string }[],
  message: string,
): (id: string | null | undefined, field: string) => void {
  const known = new Set(records.map(({ id }) => id));
  return (id, field) => {
    if (id && !known.has(id)) throw invalid(message, field);
  };
}
