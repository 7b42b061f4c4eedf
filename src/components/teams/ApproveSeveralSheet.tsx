import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { Toggle } from '@/components/ui/toggle';
import { teamCalls } from '@/domain/api/teams';
import { counted } from '@/domain/common/wording';
import type { Roster } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { useTeamId } from '@/src/stores/team';

interface Props {
  requests: Roster['joinRequests'];
  onClose: () => void;
}

export function ApproveSeveralSheet({ requests, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  // Someone who asks while this is open isn't approved unseen.
  const [shown] = useState(requests);
  const [requestIds, setRequestIds] = useState(shown.map(({ id }) => id));
  const approval = useAction(async () => {
    const body = { requestIds, status: 'approved' } as const;
    const { decidedIds } = await saveOnline(teamCalls.decideRequests, { params: { id: teamId }, body });
    const skipped = requestIds.length - decidedIds.length;
    const rest = skipped > 0 ? ` ${counted(skipped, 'request was', 'requests were')} no longer waiting.` : '';
    toast({
      message: `${counted(decidedIds.length, 'person', 'people')} joined the team.${rest}`,
      tone: 'done',
    });
    onClose();
  });

  return (
    <Sheet
      title="Approve several"
      onClose={onClose}
      footer={
        <Button
          label={`Approve ${counted(requestIds.length, 'person', 'people')}`}
          guarded
          busy={approval.isPending}
          disabled={requestIds.length === 0}
          onPress={() => approval.mutate()}
        />
      }
    >
      <Text tone="muted">
        They join as members. Turn off anyone you don’t know, and their request keeps waiting.
      </Text>
      {shown.map(({ id, displayName, email }) => (
        <View key={id}>
          <Toggle
            label={displayName}
            value={requestIds.includes(id)}
            onChange={(chosen) =>
              setRequestIds(chosen ? [...requestIds, id] : requestIds.filter((other) => other !== id))
            }
          />
          <Text variant="small" tone="muted">
            {email}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
