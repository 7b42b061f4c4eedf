import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { raiseStepsVersions } from './steps';

/** Takes someone who has left the team off its parts and steps. */
export async function clearAssignments(tx: TeamTransaction, userId: string): Promise<void> {
  const { db, teamId } = tx;
  const partIds = new Set<string>();
  for (const job of ['designerId', 'fabricatorId'] as const) {
    const parts = db.updateTable('parts').set(job, null).where('teamId', '=', teamId).where(job, '=', userId);
    for (const { id } of await parts.returning('id').execute()) partIds.add(id);
  }
  for (const job of ['designerId', 'assigneeId'] as const) {
    const steps = db.updateTable('steps').set(job, null).where('teamId', '=', teamId).where(job, '=', userId);
    for (const { partId } of await steps.returning('partId').execute()) partIds.add(partId);
  }
  // A step list that someone has open still names this person.
  await raiseStepsVersions(tx, [...partIds]);
}
