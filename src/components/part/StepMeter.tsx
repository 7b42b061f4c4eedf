import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { StepView } from '@/src/sync/teamView';

/** A segment per step. Decorative: the count is always written beside it. */
export function StepMeter({ steps }: { steps: readonly StepView[] }): ReactElement {
  return (
    <View aria-hidden className="flex-1 flex-row gap-1">
      {steps.map(({ id, status }) => (
        <Segment key={id} done={status === 'done'} />
      ))}
    </View>
  );
}

const Segment = memo(function Segment({ done }: { done: boolean }): ReactElement {
  return <View className={`h-1.5 flex-1 rounded-full ${done ? 'bg-done' : 'bg-hairline'}`} />;
});
