import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { openerOf } from '@/src/components/notifications/openNotification';
import { createPushChannel } from '@/src/lib/push';
import type { PushEvent } from '@/src/lib/push/channel';
import { queryClient } from '@/src/lib/queryClient';
import { connection } from '@/src/stores/account';
import { useSession } from '@/src/stores/session';
import { refreshNotifications } from './useNotificationFeed';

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
