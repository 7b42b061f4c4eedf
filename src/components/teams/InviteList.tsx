import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { teamCalls } from '@/domain/api/teams';
import { calendarDay } from '@/domain/common/wording';
import { ROLE_LABELS } from '@/domain/teams/roles';
import { formatCode, type Invite, type ListedInvite } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { shareCode } from './shareCode';

export const describeInvite = ({ role, expiresAt }: Pick<Invite, 'role' | 'expiresAt'>): string =>
  `${ROLE_LABELS[role]} · Expires ${calendarDay(expiresAt)}`;

export function InviteList({ invites }: { invites: ListedInvite[] }): ReactElement {
  return (
    <Section label={`Unused invites · ${invites.length}`}>
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </RowGroup>
    </Section>
  );
}

function InviteRow({ invite }: { invite: ListedInvite }): ReactElement {
  const { code, makerName } = invite;
  const name = code ? formatCode(code) : `from ${makerName}`;
  const revocation = useAction(() => saveOnline(teamCalls.revokeInvite, { params: { id: invite.id } }));
  const revoke = async (): Promise<void> => {
    const message = `Nobody will be able to join with the invite ${name}.`;
    if (await confirm({ title: 'Revoke this invite?', message, action: 'Revoke', destructive: true }))
      revocation.mutate();
  };
  return (
    <ListRow
      title={code ? name : `Invite ${name}`}
      detail={describeInvite(invite)}
      trailing={
        <>
          {code && <IconButton icon={Share} label={`Share invite ${name}`} onPress={() => shareCode(code)} />}
          <IconButton
            icon={Trash}
            label={`Revoke invite ${name}`}
            tone="muted"
            disabled={revocation.isPending}
            onPress={() => void revoke()}
          />
        </>
      }
    />
  );
}
