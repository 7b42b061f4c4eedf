import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { teamCalls } from '@/domain/api/teams';
import type { Decision, Roster } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { formatMoment } from '@/src/lib/time';
import { ApproveSeveralSheet } from './ApproveSeveralSheet';

type JoinRequest = Roster['joinRequests'][number];

const CHOICES = [
  { status: 'denied', label: 'Deny', variant: 'quiet' },
  { status: 'approved', label: 'Approve', variant: 'primary' },
] as const;

export function JoinRequestList({ requests }: { requests: JoinRequest[] }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <Section label={`Asking to join · ${requests.length}`}>
      {requests.length > 1 && (
        <Button
          label="Approve several"
          icon={UserCheck}
          variant="outline"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <ApproveSeveralSheet requests={requests} onClose={() => setChoosing(false)} />}
      <RowGroup>
        {requests.map((request) => (
          <JoinRequestRow key={request.id} {...request} />
        ))}
      </RowGroup>
    </Section>
  );
}

function JoinRequestRow({ id, displayName, email, createdAt }: JoinRequest): ReactElement {
  const decision = useAction((status: Decision) =>
    saveOnline(teamCalls.decideRequest, { params: { id }, body: { status } }),
  );
  return (
    <>
      <ListRow title={displayName} detail={`${email} · ${formatMoment(createdAt)}`} />
      <View className="flex-row gap-2 px-4 pb-4">
        {CHOICES.map(({ status, label, variant }) => (
          <Button
            key={status}
            label={label}
            spokenLabel={`${label} ${displayName}`}
            variant={variant}
            size="small"
            guarded={id}
            className="flex-1"
            busy={decision.isPending && decision.variables === status}
            disabled={decision.isPending}
            onPress={() => decision.mutate(status)}
          />
        ))}
      </View>
    </>
  );
}
