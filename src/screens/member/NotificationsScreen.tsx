import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import type { Glyph } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import type { Notification } from '@/domain/teams/notifications';
import { Loaded } from '@/src/components/Loaded';
import { openerOf } from '@/src/components/notifications/openNotification';
import { useMarkRead, useNotificationFeed } from '@/src/hooks/notifications/useNotificationFeed';
import { formatMoment } from '@/src/lib/time';

const ICONS: Record<Notification['kind'], Glyph> = {
  assigned: Wrench,
  stepReady: CirclePlay,
  sentBack: Undo2,
  reopened: RotateCcw,
  partChanged: PencilRuler,
  problem: TriangleAlert,
  blocked: Ban,
  joinRequested: UserPlus,
  joinApproved: UserCheck,
  joinDenied: UserX,
  other: Bell,
};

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
              message="You’ll hear here when work is yours to do or has changed, and about requests to join."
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
      detail={formatMoment(createdAt) + (message.includes(team.name) ? '' : ` · ${team.name}`)}
      trailing={isNew && <Badge label="New" tone="progress" />}
      onPress={openerOf(notification)}
    />
  );
}
