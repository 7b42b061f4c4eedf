import type { Notification } from '@/domain/notifications';
import { navigationRef } from '@/src/navigation/linking';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Opens the part or team that a notification is about. A denied request has neither. */
export function openerOf({ kind, team, partId }: Notification): (() => void) | undefined {
  if (kind === 'joinDenied') return undefined;
  const params = partId
    ? ({ screen: 'PartDetail', params: { partId }, initial: false } as const)
    : ({ screen: 'MyParts', pop: true } as const);
  return () => {
    if (useTeam.getState().team?.id !== team.id) connection().openTeam(team);
    // Once the navigator has taken in the change of team.
    setTimeout(() => navigationRef.navigate('Home', { screen: 'MyPartsTab', params }, { pop: true }));
  };
}
