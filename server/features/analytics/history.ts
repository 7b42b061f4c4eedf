import type { RobotHistory } from '@/domain/analytics/figures';
import type { Db } from '@/server/core/db/tables';

const toMs = (time: string | null): number | null => (time === null ? null : Date.parse(time));

export async function loadRobotHistory(db: Db, teamId: string, robotId: string): Promise<RobotHistory> {
  const steps = await db
    .selectFrom('parts')
    .innerJoin('steps', 'steps.partId', 'parts.id')
    // Each undo starts a new round, so this finds only the mark that stands.
    .leftJoin('completions', (join) =>
      join.onRef('completions.stepId', '=', 'steps.id').onRef('completions.round', '=', 'steps.undoCount'),
    )
    .select(['steps.partId', 'steps.order', 'steps.createdAt', 'steps.removedAt', 'parts.removedFromCad'])
    .select(['completions.doneAt', 'completions.doneBy', 'completions.machineId'])
    .where('parts.robotId', '=', robotId)
    .execute();
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'users.displayName as name'])
    .where('memberships.teamId', '=', teamId)
    .execute();
  const machines = await db
    .selectFrom('machines')
    .select(['id', 'teamId', 'name', 'type'])
    .where('teamId', '=', teamId)
    .execute();

  return {
    members,
    machines,
    steps: steps.map((row) => ({
      partId: row.partId,
      order: row.order,
      inCad: row.removedFromCad === 0,
      createdAt: Date.parse(row.createdAt),
      removedAt: toMs(row.removedAt),
      doneAt: toMs(row.doneAt),
      doneBy: row.doneBy,
      machineId: row.machineId,
    })),
  };
}
