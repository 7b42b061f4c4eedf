import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { OUTDATED_ADVICE } from '@/src/lib/api/problem';
import { useTeam } from '@/src/stores/team';
import { PlainHttpNote } from './PlainHttpNote';

/** What stands between the waiting changes and the server, other than the signal. */
export function QueueAdvice(): ReactElement {
  const outdated = useTeam((state) => state.outdated);
  return (
    <View className="gap-3">
      {outdated && (
        <Callout tone="waiting" icon={RefreshCw}>
          {OUTDATED_ADVICE[outdated]} Until then, your changes are kept here.
        </Callout>
      )}
      <PlainHttpNote />
    </View>
  );
}
