import type { Notification } from '@/domain/teams/notifications';
import { navigationRef } from '@/src/navigation/linking';
import { PANEL } from '@/src/navigation/panel';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Opens the part or team that a notification is about. A denied request has neither. */
export function openerOf({ kind, team, partId }: Notification): (() => void) | undefined {
  if (kind === 'joinDenied') return undefined;
  // The CAD side panel has only the BOM.
  const [tab, list] = PANEL ? (['BomTab', 'Bom'] as const) : (['MyPartsTab', 'MyParts'] as const);
  const params = partId
    ? ({ screen: 'PartDetail', params: { partId }, initial: false } as const)
    : ({ screen: list, pop: true } as const);
  return () => {
    if (useTeam.getState().team?.id !== team.id) connection().openTeam(team);
    // Once the navigator has taken in the change of team.
    setTimeout(() => navigationRef.navigate('Home', { screen: tab, params }, { pop: true }));
  };
}
