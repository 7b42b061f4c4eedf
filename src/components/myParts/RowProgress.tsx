import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { countDone } from '@/domain/parts/status';
import type { MyPart } from '@/src/hooks/myParts/useMyPart';
import type { PartView } from '@/src/sync/teamView';
import { QueuedClock } from '../part/badges';

interface Props extends MyPart {
  /** Above a button, the row must keep its height from step to step. */
  fixedHeight: boolean;
}

const HEADLINES = {
  blocked: 'On hold: check with a mentor',
  noSteps: 'No steps yet',
  finished: 'All steps done',
};

/** The next step with its machine, and how many steps are done. */
export function RowProgress({ part, standing, waitingOn, machineName, fixedHeight }: Props): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={fixedHeight ? 1 : undefined} className="flex-1">
          {'step' in standing ? `Next: ${standing.step.name}` : HEADLINES[standing.kind]}
          {machineName && <Text tone="muted" className="font-normal">{` · ${machineName}`}</Text>}
        </Text>
        {part.queued && <QueuedClock />}
      </View>
      {waitingOn && !fixedHeight && (
        <Text variant="smallStrong" tone="waiting" className="-mt-1">
          Waiting on {waitingOn}
        </Text>
      )}
      {part.steps.length > 0 && <StepMeter steps={part.steps} />}
    </View>
  );
}

/** A segment per step, and the count in words. */
function StepMeter({ steps }: Pick<PartView, 'steps'>): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1 flex-row gap-1">
        {steps.map(({ id, status }) => (
          <View
            key={id}
            className={`h-1.5 flex-1 rounded-full ${status === 'done' ? 'bg-done' : 'bg-hairline'}`}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">{`${countDone(steps)} of ${steps.length} done`}</Text>
    </View>
  );
}
