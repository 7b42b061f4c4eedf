import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ROLE_LABELS, rolesManagedBy } from '@/domain/teams/roles';
import type { Roster } from '@/domain/teams/teams';
import { useTeamView } from '@/src/stores/team';
import { MemberSheet } from './MemberSheet';

export function MemberList({ members }: Pick<Roster, 'members'>): ReactElement {
  const viewer = useTeamView((view) => view.viewer);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = members.find(({ id }) => id === openId);
  return (
    <Section label={`On the team · ${members.length}`}>
      <RowGroup>
        {members.map(({ id, displayName, email, role }) => (
          <ListRow
            key={id}
            title={id === viewer.userId ? `${displayName} (you)` : displayName}
            detail={email}
            trailing={<Badge label={ROLE_LABELS[role]} />}
            onPress={rolesManagedBy(viewer.role).includes(role) ? () => setOpenId(id) : undefined}
          />
        ))}
      </RowGroup>
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
