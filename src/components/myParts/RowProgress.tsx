import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Standing } from '@/domain/myParts';
import { countDone } from '@/domain/status';
import { useStanding } from '@/src/hooks/useMyParts';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';
import { StepMeter } from '../part/StepMeter';
import { AfterPaint } from './AfterPaint';

interface Props {
  partId: string;
  /** Above a button, the row must keep its height from step to step. */
  fixedHeight: boolean;
}

/** The next step with its machine, and how many steps are done. */
export function RowProgress({ partId, fixedHeight }: Props): ReactElement | null {
  const row = useStanding(partId);
  const machines = useTeamView((view) => view.machines);
  if (!row) return null;

  const { part, standing, waitingOn } = row;
  const machine = 'step' in standing && machines.get(standing.step.machineId ?? '');
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={fixedHeight ? 1 : undefined} className="flex-1">
          {headline(standing)}
          {machine && (
            <Text tone="muted" className="font-normal">
              {' '}
              · {machine.name}
            </Text>
          )}
        </Text>
        <AfterPaint when={part.queued === true}>
          <QueuedClock />
        </AfterPaint>
      </View>
      {waitingOn && !fixedHeight && (
        <Text variant="smallStrong" tone="waiting" className="-mt-2">
          Waiting on {waitingOn}
        </Text>
      )}
      {part.steps.length > 0 && (
        <View className="-mt-1 flex-row items-center gap-3">
          <StepMeter steps={part.steps} />
          <Text variant="small" tone="muted">
            {`${countDone(part.steps)} of ${part.steps.length} done`}
          </Text>
        </View>
      )}
    </>
  );
}

const HEADLINES = {
  blocked: 'On hold: check with a mentor',
  noSteps: 'No steps yet',
  finished: 'All steps done',
};

const headline = (standing: Standing): string =>
  'step' in standing ? `Next: ${standing.step.name}` : HEADLINES[standing.kind];
