import { randomUUID } from 'node:crypto';
import type { TeamTransaction } from '../changes/teamTransaction';

/** The id of the robot's subsystem with this name in any letter case, made if there is none. */
export async function ensureSubsystem(
  tx: TeamTransaction,
  robotId: string,
  name: string,
  cadElementId: string | null = null,
): Promise<string> {
  const { db, teamId } = tx;
  const subsystems = await db
    .selectFrom('subsystems')
    .select(['id', 'name'])
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .execute();
  const existing = subsystems.find((subsystem) => subsystem.name.toLowerCase() === name.toLowerCase());
  if (existing) return existing.id;

  const id = randomUUID();
  await db.insertInto('subsystems').values({ id, teamId, robotId, name, cadElementId }).execute();
  tx.touch('subsystems', [id]);
  return id;
}
