import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { teamCalls } from '@/domain/api/teams';
import { counted } from '@/domain/common/wording';
import { describeTeam } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import type { Navigation } from '@/src/navigation/routes';
import { currentAccount } from '@/src/stores/account';
import { useQueues } from '@/src/stores/queue';
import { useTeam, useTeamView } from '@/src/stores/team';
import { DeleteTeamSheet } from '../teams/teamSettingsSheets';

export function TeamSection(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const team = useTeam((state) => state.team);
  const isAlone = useTeamView(({ members }) => members.size === 1);
  const [deleting, setDeleting] = useState(false);
  // The team's own sync hears of it, closes the team and wipes its copy.
  const leaving = useAction((teamId: string) =>
    saveOnline(teamCalls.removeMember, { params: { id: teamId, userId: currentAccount().userId } }),
  );
  if (!team) return null;

  const leave = async (): Promise<void> => {
    const waiting = useQueues.getState()[team.id]?.waiting.length;
    const unsent = waiting ? ` ${counted(waiting, 'change')} not sent yet will be lost.` : '';
    const message = `Your assignments are cleared, and you’ll need a code to come back.${unsent}`;
    if (await confirm({ title: `Leave ${team.name}?`, message, action: 'Leave', destructive: true }))
      leaving.mutate(team.id);
  };
  return (
    <Section label="Team">
      <RowGroup>
        <ListRow
          icon={ArrowLeftRight}
          title="Switch team"
          detail={describeTeam(team)}
          onPress={() => navigation.navigate('TeamPicker')}
        />
        <ListRow
          icon={DoorOpen}
          title="Leave team"
          trailing={leaving.isPending && <Spinner />}
          onPress={() => (isAlone ? setDeleting(true) : void leave())}
        />
      </RowGroup>
      {deleting && <DeleteTeamSheet team={team} onClose={() => setDeleting(false)} />}
    </Section>
  );
}
