import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { openerOf } from '../components/notifications/openNotification';
import { createPushChannel } from '../lib/push';
import type { PushEvent } from '../lib/push/channel';
import { queryClient } from '../lib/queryClient';
import { connection } from '../stores/account';
import { useSession } from '../stores/session';
import { refreshNotifications } from './useNotifications';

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
  void refreshNotifications();
  if (event.kind !== 'assigned') void queryClient.invalidateQueries({ queryKey: ['/teams'] });
  if (event.missed) return;
  const open = openerOf(event);
  toast({ message: event.message, action: open && { label: 'Open', onPress: open } });
}
