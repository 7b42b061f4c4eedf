import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import type { TeamLabel } from '@/domain/teams/teams';
import { Loaded } from '@/src/components/Loaded';
import { SyncStrip } from '@/src/components/queue/SyncStrip';
import { switchTeam } from '@/src/components/teams/switchTeam';
import { TeamList } from '@/src/components/teams/TeamList';
import { CreateTeamSheet, JoinTeamSheet } from '@/src/components/teams/teamSheets';
import { useKeptFresh } from '@/src/hooks/api/useKeptFresh';
import { useMyTeams } from '@/src/hooks/teams/useMyTeams';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamId } from '@/src/stores/team';

export default function TeamPickerScreen({ navigation }: ScreenProps<'TeamPicker'>): ReactElement {
  const { list, query } = useMyTeams();
  useKeptFresh(query, list !== null);
  const openTeamId = useTeamId();
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
  const close = (): void => setSheet(null);
  const open = (team: TeamLabel): void =>
    team.id === openTeamId ? navigation.popTo('Home') : void switchTeam(team);

  return (
    <Page
      onRefresh={query.refetch}
      footer={
        <>
          <Button label="Join with code" icon={KeyRound} onPress={() => setSheet('join')} />
          <Button label="Create team" icon={Plus} variant="outline" onPress={() => setSheet('create')} />
        </>
      }
    >
      {list ? (
        <TeamList {...list} outdated={query.errorUpdatedAt > query.dataUpdatedAt} onOpen={open} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
      <View className="-mx-5 -mb-5 mt-auto">
        <SyncStrip />
      </View>
      {sheet === 'create' && <CreateTeamSheet onOpen={open} onClose={close} />}
      {sheet === 'join' && <JoinTeamSheet onOpen={open} onClose={close} />}
    </Page>
  );
}
