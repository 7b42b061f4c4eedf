import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Loaded } from '@/src/components/Loaded';
import { InviteList } from '@/src/components/teams/InviteList';
import { InviteSheet } from '@/src/components/teams/InviteSheet';
import { JoinCodeCard } from '@/src/components/teams/JoinCodeCard';
import { JoinRequestList } from '@/src/components/teams/JoinRequestList';
import { MemberList } from '@/src/components/teams/MemberList';
import { useRoster } from '@/src/hooks/teams/useRoster';

export default function MembersScreen(): ReactElement {
  const roster = useRoster();
  const [inviting, setInviting] = useState(false);

  return (
    <Page
      onRefresh={roster.refetch}
      footer={
        roster.data && <Button label="Invite someone" icon={UserPlus} onPress={() => setInviting(true)} />
      }
    >
      <Loaded query={roster}>
        {({ joinCode, joinRequests, invites, members }) => (
          <>
            <JoinCodeCard joinCode={joinCode} />
            {joinRequests.length > 0 && <JoinRequestList requests={joinRequests} />}
            {invites.length > 0 && <InviteList invites={invites} />}
            <MemberList members={members} />
          </>
        )}
      </Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
}
