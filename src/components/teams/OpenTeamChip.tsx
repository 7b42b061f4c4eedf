import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { describeTeam } from '@/domain/teams/teams';
import { useMyTeams } from '@/src/hooks/teams/useMyTeams';
import type { Navigation } from '@/src/navigation/routes';
import { useTeam } from '@/src/stores/team';

/** Tells someone who is on several teams which one is open. */
export function OpenTeamChip(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const team = useTeam((state) => state.team);
  const { list } = useMyTeams();
  if (!team || !list || list.teams.length < 2) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Current team: ${describeTeam(team)}. Switch team`}
      onPress={() => navigation.navigate('TeamPicker')}
      className="min-h-11 max-w-28 flex-row items-center gap-1.5 active:opacity-70 web:ml-4"
    >
      <Icon as={ArrowLeftRight} tone="muted" size={14} />
      <View className="shrink">
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {team.name}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {team.number}
        </Text>
      </View>
    </Pressable>
  );
}
