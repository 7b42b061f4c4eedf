import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import { groupBy } from '@/domain/common/collections';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Db, Tables } from '@/server/core/db/tables';
import { inSnapshot } from '@/server/core/db/transactions';
import { notFound } from '@/server/core/http/refusal';
import type { PartRow } from '@/server/features/parts/load';
import { ifRefused } from '../cloud/failures';
import { loadRobotLinks, type LinkRow } from '../load';
import { loadShares, type Share } from './shares';

export interface RobotRef {
  teamId: string;
  robotId: string;
}

const STEP_COLUMNS = [
  'id',
  'partId',
  'name',
  'shelved',
  'made',
  'completionId',
  'machineId',
  'assigneeId',
  'designerId',
] as const;
export type StepRow = Pick<Selectable<Tables['steps']>, (typeof STEP_COLUMNS)[number]>;

/** All that a sync needs to know of a robot, so that working one out touches no database. */
export interface RobotState extends RobotRef {
  /** The team's counter when it was read. */
  version: number;
  links: LinkRow[];
  rows: PartRow[];
  shares: Share[];
  /** By part id and in order, with those that a change to or from COTS has shelved. */
  steps: Map<string, StepRow[]>;
  subsystemNames: Map<string, string>;
}

export async function loadRobotState(db: Db, { teamId, robotId }: RobotRef): Promise<RobotState> {
  const team = await db
    .selectFrom('robots')
    .innerJoin('teams', 'teams.id', 'robots.teamId')
    .select('teams.version')
    .where('robots.id', '=', robotId)
    .where('robots.deletedAt', 'is', null)
    .where('teams.id', '=', teamId)
    .executeTakeFirst();
  if (!team) throw notFound('That robot no longer exists.');
  const parts = db.selectFrom('parts').where('robotId', '=', robotId);
  const steps = await db
    .selectFrom('steps')
    .select(STEP_COLUMNS)
    .where('partId', 'in', parts.select('id'))
    .where((step) => step('removedAt', 'is', null).or('shelved', '=', 1))
    .orderBy('order')
    .execute();
  const subsystems = await db
    .selectFrom('subsystems')
    .select(['id', 'name'])
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .execute();
  return {
    teamId,
    robotId,
    version: team.version,
    links: await loadRobotLinks(db, teamId, robotId),
    rows: await parts.selectAll().orderBy('partNumberKey').execute(),
    shares: await loadShares(db, { teamId, robotId }),
    steps: groupBy(steps, ({ partId }) => partId),
    subsystemNames: new Map(subsystems.map(({ id, name }) => [id, name])),
  };
}

/** Reads a robot at one moment, without the team's lock. Other requests get a turn before and after. */
export async function readRobotState(db: Db, robot: RobotRef): Promise<RobotState> {
  await letOthersIn();
  const state = await inSnapshot(db, (snapshot) => loadRobotState(snapshot, robot));
  await letOthersIn();
  return state;
}

/**
 * Works a plan out before the team's lock is taken, and returns a way to get it under the lock. There it is
 * worked out again if the team has changed meanwhile, or if it was refused: only then is a refusal certain.
 */
export async function planAhead<Plan>(
  db: Db,
  robot: RobotRef,
  plan: (state: RobotState) => Plan,
): Promise<(tx: TeamTransaction) => Promise<Plan>> {
  const early = await readRobotState(db, robot)
    .then((state) => ({ version: state.version, plan: plan(state) }))
    .catch(ifRefused(null));
  await letOthersIn();
  return async (tx) =>
    early?.version === tx.version - 1 ? early.plan : plan(await loadRobotState(tx.db, robot));
}
