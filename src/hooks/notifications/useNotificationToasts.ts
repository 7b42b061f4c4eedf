import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { notificationCalls } from '@/domain/api/notifications';
import { teamCalls } from '@/domain/api/teams';
import { openerOf } from '@/src/components/notifications/openNotification';
import { createPushChannel } from '@/src/lib/push';
import type { PushEvent } from '@/src/lib/push/channel';
import { connection } from '@/src/stores/account';
import { useSession } from '@/src/stores/session';
import { refreshRead } from '../api/useRead';

/** Listens for notifications while someone is signed in. */
export function useNotificationToasts(): void {
  const userId = useSession(({ user }) => user?.id);
  useEffect(() => {
    if (!userId) return;
    const channel = createPushChannel(connection().api);
    channel.onNotification(announce);
    channel.register();
    return () => channel.unregister();
  }, [userId]);
}

function announce(event: PushEvent): void {
  void refreshRead(notificationCalls.feed);
  if (event.kind === 'joinApproved' || event.kind === 'joinDenied') void refreshRead(teamCalls.list);
  if (event.kind === 'joinRequested') void refreshRead(teamCalls.roster);
  if (event.missed) return;
  const open = openerOf(event);
  toast({ message: event.message, action: open && { label: 'Open', onPress: open } });
}
