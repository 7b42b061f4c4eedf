import type { Plan } from '@/domain/parts/partEdit';
import type { Part } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notFound } from '@/server/core/http/refusal';
import { editParts } from './editParts';

/** Gives several of a robot's parts the same plan. */
export async function planParts(
  tx: TeamTransaction,
  editorId: string,
  { robotId, partIds }: { robotId: string; partIds: readonly string[] },
  plan: Plan,
): Promise<Part[]> {
  const rows = await tx.db.selectFrom('parts').select('id').where('robotId', '=', robotId).execute();
  const onRobot = new Set(rows.map(({ id }) => id));
  if (!partIds.every((id) => onRobot.has(id))) throw notFound('One of those parts is not on this robot.');
  return editParts(tx, editorId, new Map(partIds.map((id) => [id, plan])), { stepsByName: true });
}
