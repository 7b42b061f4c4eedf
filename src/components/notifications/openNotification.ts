import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Notification } from '@/domain/teams/notifications';
import { navigationRef } from '@/src/navigation/linking';
import { PANEL } from '@/src/navigation/panel';
import type { TabParams } from '@/src/navigation/routes';
import { switchTeam } from '../teams/switchTeam';

/** Opens what a notification announces, where there is anything to open. */
export function openerOf(notification: Notification): (() => void) | undefined {
  const place = placeOf(notification);
  if (!place) return undefined;
  const open = async (): Promise<void> => {
    // Once the navigator has taken in the change of team.
    if (await switchTeam(notification.team))
      setTimeout(() => navigationRef.navigate('Home', place, { pop: true }));
  };
  return () => void open();
}

/** The CAD side panel has only the BOM, under My Parts' name. */
function placeOf({ id, kind, partId }: Notification): NavigatorScreenParams<TabParams> | undefined {
  if (kind === 'joinDenied') return undefined;
  if (kind === 'joinRequested')
    return PANEL
      ? undefined
      : { screen: 'AdminTab', params: { screen: 'Members', initial: false, pop: true } };
  if (partId)
    return { screen: 'MyPartsTab', params: { screen: 'PartDetail', params: { partId }, initial: false } };
  return {
    screen: 'MyPartsTab',
    params: PANEL
      ? { screen: 'Bom', pop: true }
      : { screen: 'MyParts', params: { fromNotification: id }, pop: true },
  };
}
