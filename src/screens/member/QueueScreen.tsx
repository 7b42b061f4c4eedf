import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { NoticeCard, WaitingCard } from '@/src/components/queue/EntryCards';
import { QueueAdvice } from '@/src/components/queue/QueueAdvice';
import { connection } from '@/src/stores/account';
import { useQueues } from '@/src/stores/queue';

export default function QueueScreen(): ReactElement {
  const queues = Object.entries(useQueues());
  const notices = queues.flatMap(([teamId, queue]) =>
    queue.notices.map((notice) => ({ key: notice.key, teamId, notice })),
  );
  const waiting = queues.flatMap(([teamId, { stuck, ...queue }]) =>
    queue.waiting.map((entry) => ({
      key: entry.key,
      teamId,
      waiting: entry,
      stuckBecause: entry.key === stuck?.key ? stuck.message : undefined,
    })),
  );

  return (
    <ListPage
      data={[...notices, ...waiting]}
      renderItem={({ item: { key, ...entry } }) =>
        'notice' in entry ? <NoticeCard key={key} {...entry} /> : <WaitingCard key={key} {...entry} />
      }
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
