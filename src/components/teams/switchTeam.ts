import type { TeamLabel } from '@/domain/teams/teams';
import { mayCloseAllForms } from '@/src/hooks/form/unsavedWork';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Opens a team at its home. False where someone chose to keep an unsaved edit on the open one. */
export async function switchTeam(team: TeamLabel): Promise<boolean> {
  if (useTeam.getState().team?.id === team.id) return true;
  if (!(await mayCloseAllForms())) return false;
  connection().openTeam(team);
  return true;
}
