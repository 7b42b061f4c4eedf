import { setTimeout as sleep } from 'node:timers/promises';
import { writeTeam, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import { findRobot } from './load';

const PARTS_PER_SLICE = 100;
const BETWEEN_SLICES_MS = 2;

/** Takes the robot off every device, and settles that it goes. `clearRobot` then removes its rows. */
export async function closeRobot(tx: TeamTransaction, robotId: string): Promise<void> {
  await findRobot(tx, robotId);
  await tx.emit('robotDeleting', { robotId });
  await tx.db
    .updateTable('robots')
    .set({ deletedAt: tx.now, active: 0 })
    .where(ownRow(tx, robotId))
    .execute();
}

/** Works in slices, so that other writes get in between. */
export async function clearRobot(
  context: Context,
  { id, teamId }: { id: string; teamId: string },
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted && (await writeTeam(context, teamId, (tx) => clearSlice(tx, id))))
    await sleep(BETWEEN_SLICES_MS);
}

/** Finishes the deletions that a stop cut short. */
export async function clearClosedRobots(context: Context, stopping: AbortSignal): Promise<void> {
  const closed = await context.db
    .selectFrom('robots')
    .innerJoin('teams', 'teams.id', 'robots.teamId')
    .select(['robots.id', 'teamId'])
    .where('robots.deletedAt', 'is not', null)
    .where('teams.deletedAt', 'is', null)
    .execute();
  for (const robot of closed) await clearRobot(context, robot, stopping);
}

/** False once the robot's own row has gone. */
async function clearSlice(tx: TeamTransaction, robotId: string): Promise<boolean> {
  const { db } = tx;
  const parts = await db
    .selectFrom('parts')
    .select('id')
    .where('robotId', '=', robotId)
    .limit(PARTS_PER_SLICE)
    .execute();
  if (parts.length > 0) {
    await tx.emit('partsAbandoned', { partIds: parts.map(({ id }) => id) });
    return true;
  }
  // Again, for whatever was tied to the robot between slices.
  await tx.emit('robotDeleting', { robotId });
  await db.deleteFrom('subsystems').where('teamId', '=', tx.teamId).where('robotId', '=', robotId).execute();
  await db.deleteFrom('robots').where(ownRow(tx, robotId)).execute();
  return false;
}
