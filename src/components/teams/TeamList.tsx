import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Callout } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { teamCalls } from '@/domain/api/teams';
import { ROLE_LABELS } from '@/domain/teams/roles';
import type { MyTeams, TeamLabel } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { useTeamId } from '@/src/stores/team';

interface Props extends MyTeams {
  /** The server couldn't be asked. */
  outdated: boolean;
  onOpen: (team: TeamLabel) => void;
}

export function TeamList({ teams, joinRequests, outdated, onOpen }: Props): ReactElement {
  const openTeamId = useTeamId();
  return (
    <>
      {outdated && (
        <Callout tone="waiting" icon={CloudOff}>
          This is the list as it last was. A team that you have opened here before works offline.
        </Callout>
      )}
      {teams.length + joinRequests.length === 0 && (
        <EmptyState
          icon={Users}
          title="You’re not on a team yet"
          message="Ask a mentor for your team’s code. If you’re the first one here, create the team."
        />
      )}
      {teams.length > 0 && (
        <RowGroup>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              title={team.name}
              detail={`Team ${team.number} · ${ROLE_LABELS[team.role]}`}
              trailing={team.id === openTeamId && <Badge label="Current" icon={Check} />}
              onPress={() => onOpen(team)}
            />
          ))}
        </RowGroup>
      )}
      {joinRequests.length > 0 && (
        <Section label="Your requests">
          <RowGroup>
            {joinRequests.map((request) => (
              <OwnRequestRow key={request.id} {...request} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function OwnRequestRow({ id, teamName, teamNumber }: MyTeams['joinRequests'][number]): ReactElement {
  const withdrawal = useAction(() => saveOnline(teamCalls.withdrawRequest, { body: { requestId: id } }));
  const withdraw = async (): Promise<void> => {
    const message = `You’ll need the code to ask ${teamName} again.`;
    if (await confirm({ title: 'Withdraw your request?', message, action: 'Withdraw' })) withdrawal.mutate();
  };
  return (
    <ListRow
      title={teamName}
      detail={`Team ${teamNumber} · Waiting for a mentor`}
      trailing={
        <>
          <View>
            <Badge label="Pending" tone="waiting" icon={Clock} />
          </View>
          <IconButton
            icon={X}
            label={`Withdraw request to ${teamName}`}
            tone="muted"
            disabled={withdrawal.isPending}
            onPress={() => void withdraw()}
          />
        </>
      }
    />
  );
}
