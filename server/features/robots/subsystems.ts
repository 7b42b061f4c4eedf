import { randomUUID } from 'node:crypto';
import type { Subsystem } from '@/domain/parts/robots';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';

function loadRobotSubsystems(
  { db, teamId }: TeamTransaction,
  robotId: string,
): Promise<Pick<Subsystem, 'id' | 'name'>[]> {
  return db
    .selectFrom('subsystems')
    .select(['id', 'name'])
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .execute();
}

/** Makes those of these subsystems that the robot lacks in any letter case. Returns a lookup from name to id. */
export async function ensureSubsystems(
  tx: TeamTransaction,
  robotId: string,
  wanted: readonly Pick<Subsystem, 'name' | 'cadElementId'>[],
): Promise<(name: string) => string> {
  const ids = new Map(
    (await loadRobotSubsystems(tx, robotId)).map(({ id, name }) => [name.toLowerCase(), id]),
  );
  const added = [];
  for (const { name, cadElementId } of wanted) {
    if (ids.has(name.toLowerCase())) continue;
    const id = randomUUID();
    ids.set(name.toLowerCase(), id);
    added.push({ id, teamId: tx.teamId, robotId, name, cadElementId });
  }
  await insertAll(tx.db, 'subsystems', added);
  return (name) => ids.get(name.toLowerCase()) ?? '';
}

/** The id of the robot's subsystem with this name in any letter case, made if there is none. */
export async function ensureSubsystem(tx: TeamTransaction, robotId: string, name: string): Promise<string> {
  return (await ensureSubsystems(tx, robotId, [{ name, cadElementId: null }]))(name);
}

/** A subsystem that was renamed in CAD leaves its old name behind, with no parts. */
export async function dropEmptySubsystems(tx: TeamTransaction, robotId: string): Promise<void> {
  const { db, teamId } = tx;
  const parts = await db
    .selectFrom('parts')
    .select('subsystemIds')
    .distinct()
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .execute();
  const inUse = new Set(parts.flatMap(({ subsystemIds }) => JSON.parse(subsystemIds) as string[]));
  const empty = (await loadRobotSubsystems(tx, robotId)).map(({ id }) => id).filter((id) => !inUse.has(id));
  await inChunks(empty, (ids) => db.deleteFrom('subsystems').where('id', 'in', ids).execute());
}
