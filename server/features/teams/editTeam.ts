import { describeTeam, teamLabelSchema, type TeamEdit } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { Refusal } from '@/server/core/http/refusal';
import { loadTeam } from './load';

export async function editTeam(
  { db, teamId }: TeamTransaction,
  { expected = {}, ...edit }: TeamEdit,
): Promise<void> {
  const team = await loadTeam(db, teamId);
  const { name = team.name, number = team.number } = edit;
  const edited = { name, number };
  const overwritesUnseen = (['name', 'number'] as const).some(
    (field) => edited[field] !== team[field] && (expected[field] ?? team[field]) !== team[field],
  );
  if (overwritesUnseen) {
    const message = `Another admin has just made it ${describeTeam(team)}. Save again to make it ${describeTeam(edited)}.`;
    throw new Refusal(409, 'conflict', message, undefined, teamLabelSchema.parse(team));
  }
  await db.updateTable('teams').set(edited).where('id', '=', teamId).execute();
}
