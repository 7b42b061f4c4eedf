import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { OUTDATED_ADVICE } from '@/src/lib/api/problem';
import { useQueues } from '@/src/stores/queue';
import { useTeam } from '@/src/stores/team';
import { PlainHttpNote } from './PlainHttpNote';

/** What stands between the waiting changes and the server, other than the signal. */
export function QueueAdvice(): ReactElement {
  const outdated = useTeam((state) => state.outdated);
  const serverFull = useQueues((queues) => Object.values(queues).some((queue) => queue.serverFull));
  return (
    <View className="gap-3">
      {outdated && (
        <Callout tone="waiting" icon={RefreshCw}>
          {OUTDATED_ADVICE[outdated]} Until then, your changes are kept here.
        </Callout>
      )}
      {serverFull && (
        <Callout tone="waiting" icon={HardDrive}>
          The server’s disk is full. Tell whoever runs it. Your changes are kept here until it has room.
        </Callout>
      )}
      <PlainHttpNote />
    </View>
  );
}
