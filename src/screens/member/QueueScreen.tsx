import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { ListPage } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { QueueAdvice } from '@/src/components/queue/QueueAdvice';
import { toastFailure } from '@/src/hooks/api/useAction';
import { formatMoment } from '@/src/lib/time';
import { connection } from '@/src/stores/account';
import { useQueues } from '@/src/stores/queue';

interface Entry {
  teamId: string;
  key: string;
  label: string;
  detail: string;
  state: 'refused' | 'stuck' | 'waiting';
}

export default function QueueScreen(): ReactElement {
  const queues = Object.entries(useQueues());
  const notices = queues.flatMap(([teamId, queue]) =>
    queue.notices.map(({ key, label, refusal }): Entry => ({
      teamId,
      key,
      label,
      detail: refusal,
      state: 'refused',
    })),
  );
  const waiting = queues.flatMap(([teamId, { waiting, stuck }]) =>
    waiting.map(({ key, label, write }): Entry =>
      key === stuck?.key
        ? {
            teamId,
            key,
            label,
            state: 'stuck',
            detail: `${stuck.message} Later changes wait behind this one.`,
          }
        : { teamId, key, label, state: 'waiting', detail: `Waiting since ${formatMoment(write.tappedAt)}` },
    ),
  );

  return (
    <ListPage
      data={[...notices, ...waiting]}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={QueueAdvice}
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          title="Everything is sent"
          message="Steps that you mark with no signal wait here, and send themselves when it’s back."
        />
      }
      footer={
        waiting.length > 0 && (
          <Button label="Try sending now" variant="outline" onPress={() => connection().sync.nudge()} />
        )
      }
    />
  );
}

function EntryCard({ entry: { teamId, key, label, detail, state } }: { entry: Entry }): ReactElement {
  const refused = state === 'refused';
  const tone = state === 'waiting' ? 'waiting' : 'danger';
  const remove = async (): Promise<void> => {
    const message = `“${label}” won’t be sent. If it has already reached the server, it stays done.`;
    if (
      refused ||
      (await confirm({ title: 'Discard this change?', message, action: 'Discard', destructive: true }))
    ) {
      await connection().sync.team(teamId).discard(key).catch(toastFailure);
    }
  };
  const action = refused ? 'Dismiss' : 'Discard';

  return (
    <Card flush className="flex-row items-center gap-3 p-4">
      <Icon as={refused ? CircleAlert : Clock} tone={tone} />
      <View className="flex-1 gap-0.5">
        {refused && (
          <Text variant="label" tone="danger">
            Not saved
          </Text>
        )}
        <Text variant="strong">{label}</Text>
        <Text variant="small" tone={state === 'stuck' ? 'danger' : 'muted'}>
          {detail}
        </Text>
      </View>
      <Button
        label={action}
        spokenLabel={`${action}: ${label}`}
        size="small"
        variant="quiet"
        guarded={key}
        onPress={() => void remove()}
      />
    </Card>
  );
}
