import Bell from 'lucide-react-native/icons/bell';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import type { Notification } from '@/domain/teams/notifications';
import { Loaded } from '@/src/components/Loaded';
import { openerOf } from '@/src/components/notifications/openNotification';
import { useMarkRead, useNotificationFeed } from '@/src/hooks/notifications/useNotificationFeed';
import { formatMoment } from '@/src/lib/time';

const ICONS = { assigned: Wrench, joinApproved: UserCheck, joinDenied: UserX, other: Bell };

export default function NotificationsScreen(): ReactElement {
  const feed = useNotificationFeed();
  const firstNewId = useMarkRead(feed.data);
  return (
    <Page onRefresh={feed.refetch}>
      <Loaded query={feed}>
        {({ notifications }) =>
          notifications.length === 0 ? (
            <EmptyState
              icon={Bell}
              title="Nothing yet"
              message="You’ll hear here when work is assigned to you, or a team answers your request to join."
            />
          ) : (
            <RowGroup>
              {[...notifications].reverse().map((notification) => (
                <NotificationRow
                  key={notification.id}
                  notification={notification}
                  isNew={notification.id >= firstNewId}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Page>
  );
}

function NotificationRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}): ReactElement {
  const { kind, message, team, createdAt } = notification;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={message}
      detail={formatMoment(createdAt) + (kind === 'assigned' ? ` · ${team.name}` : '')}
      trailing={isNew && <Badge label="New" tone="progress" />}
      onPress={openerOf(notification)}
    />
  );
}
