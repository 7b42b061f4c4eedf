import { describeTeam, formatCode, joinPath } from '@/domain/teams/teams';
import { toastFailure } from '@/src/hooks/api/useAction';
import { shareText } from '@/src/lib/shareText';
import { currentAccount } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Shares a join code or an invite, with all that a newcomer needs to use it. */
export function shareCode(code: string): void {
  const { team } = useTeam.getState();
  if (!team) return;
  const text = `Join ${describeTeam(team)} on Robot Parts. Open ${currentAccount().serverUrl}${joinPath(code)} or, in the app, choose “Join with code”: ${formatCode(code)}`;
  shareText(text, 'robot-parts-invite.txt').catch(toastFailure);
}
