import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Labelled } from '@/components/ui/input';
import { optionsFrom, Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { accountCalls } from '@/domain/api/accounts';
import { teamCalls } from '@/domain/api/teams';
import { calendarDay } from '@/domain/common/wording';
import { ROLE_LABELS, type Role } from '@/domain/teams/roles';
import type { Roster } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { currentAccount } from '@/src/stores/account';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { MemberLinkSheet } from './MemberLinkSheet';

const ROLE_HINTS: Record<Role, string> = {
  member: 'Marks their own and unassigned steps.',
  mentor: 'Edits everything, and lets members in or removes them.',
  admin: 'Does all that a mentor can, and changes roles.',
};

interface Props {
  member: Roster['members'][number];
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: Props): ReactElement {
  const viewer = useTeamView((view) => view.viewer);
  const isSelf = member.id === viewer.userId;
  const params = { id: useTeamId(), userId: member.id };
  const roleChange = useAction((role: Role) =>
    saveOnline(teamCalls.changeRole, { params, body: { role, expected: { role: member.role } } }),
  );
  const linking = useAction(() =>
    saveOnline(accountCalls.linkForMember, { params, query: { origin: currentAccount().serverUrl } }),
  );
  const removal = useAction(() => saveOnline(teamCalls.removeMember, { params }));
  const shownRole = roleChange.isPending ? roleChange.variables : member.role;

  const pickRole = async (role: Role): Promise<void> => {
    if (role === member.role) return;
    const message = 'Only another admin can give it back.';
    if (!isSelf || (await confirm({ title: 'Give up your admin role?', message, action: 'Give it up' })))
      roleChange.mutate(role);
  };
  const remove = async (): Promise<void> => {
    const message =
      'Their assignments are cleared. The steps that they finished stay done, under their name.';
    if (
      await confirm({ title: `Remove ${member.displayName}?`, message, action: 'Remove', destructive: true })
    )
      removal.mutate();
  };

  if (linking.data)
    return <MemberLinkSheet name={member.displayName} link={linking.data} onClose={onClose} />;
  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        !isSelf && (
          <Button
            label="Remove from team"
            icon={UserMinus}
            variant="danger"
            busy={removal.isPending}
            onPress={() => void remove()}
          />
        )
      }
    >
      <Text selectable tone="muted">
        {member.email} · Joined {calendarDay(member.joinedAt)}
      </Text>
      {viewer.role === 'admin' && (
        <Labelled label="Role" hint={ROLE_HINTS[shownRole]}>
          <Select
            label="Role"
            options={optionsFrom(ROLE_LABELS)}
            value={shownRole}
            onChange={(role) => void pickRole(role)}
          />
        </Labelled>
      )}
      {viewer.role === 'admin' && !isSelf && (
        <Labelled label="Forgotten password" hint="They sign in with the link, and choose a new one.">
          <Button
            label="Make a sign-in link"
            icon={KeyRound}
            variant="outline"
            busy={linking.isPending}
            onPress={() => linking.mutate()}
          />
        </Labelled>
      )}
    </Sheet>
  );
}
