import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import type { Roster } from '@/domain/teams/teams';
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
      <Loaded query={roster}>{(loaded) => <RosterSections {...loaded} />}</Loaded>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
}

function RosterSections({ joinCode, joinRequests, invites, members }: Roster): ReactElement {
  // Requests come first for a mentor who has come to answer them, but never push away a code that is being scanned.
  const [requestsFirst] = useState(joinRequests.length > 0);
  const requests = joinRequests.length > 0 && <JoinRequestList requests={joinRequests} />;
  return (
    <>
      {requestsFirst && requests}
      <JoinCodeCard joinCode={joinCode} />
      {!requestsFirst && requests}
      {invites.length > 0 && <InviteList invites={invites} />}
      <MemberList members={members} />
    </>
  );
}
