import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { NotificationBell } from '../components/notifications/NotificationBell';
import type { Navigation } from './routes';

export function HeaderActions(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <View className="flex-row web:pr-2">
      <NotificationBell />
      <IconButton icon={CircleUserRound} label="Account" onPress={() => navigation.navigate('Account')} />
    </View>
  );
}
