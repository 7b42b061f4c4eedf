import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { isManager } from '@/domain/teams/roles';
import type { Navigation } from '../navigation/routes';
import { useTeamView } from '../stores/team';

export function NoRobotPrompt(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const canAdd = useTeamView(({ viewer }) => isManager(viewer.role));
  const message = canAdd
    ? 'Its parts become the bill of materials that your whole team works from.'
    : 'A mentor or admin can do that. The parts will show up here.';
  return (
    <EmptyState icon={Bot} title="Add a robot and link CAD." message={message}>
      {canAdd && <Button label="Open CAD Link" onPress={() => navigation.navigate('CadLink')} />}
    </EmptyState>
  );
}
