import type { Robot, Subsystem } from '@/domain/parts/robots';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';

export async function loadRobots(db: Db, scope: Scope): Promise<Robot[]> {
  const robots = await db
    .selectFrom('robots')
    .select(['id', 'teamId', 'name', 'season', 'active'])
    .where(inScope(scope))
    .where('deletedAt', 'is', null)
    .execute();
  return robots.map((robot) => ({ ...robot, active: robot.active === 1 }));
}

export async function findRobot({ db, teamId }: { db: Db; teamId: string }, id: string): Promise<Robot> {
  const [robot] = await loadRobots(db, { teamId, ids: [id] });
  if (!robot) throw notFound('That robot no longer exists.');
  return robot;
}

export function loadSubsystems(db: Db, scope: Scope): Promise<Subsystem[]> {
  return db
    .selectFrom('subsystems')
    .select(['id', 'robotId', 'name', 'cadElementId'])
    .where(inScope(scope))
    .execute();
}
