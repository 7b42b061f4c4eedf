import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNotificationFeed } from '@/src/hooks/notifications/useNotificationFeed';
import type { Navigation } from '@/src/navigation/routes';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const unread = useNotificationFeed().data?.notifications.filter(({ read }) => !read).length ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread > 0 ? `Notifications, ${unread} new` : 'Notifications'}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unread > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute right-1 top-1 min-w-4 items-center rounded-full bg-primary px-1"
        >
          <Text variant="caption" tone="on-primary" maxFontSizeMultiplier={1.3}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}
