import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Standing } from '@/domain/myParts';
import { countDone } from '@/domain/status';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';
import { StepMeter } from '../part/StepMeter';
import { standingIn, type Shop } from './shop';

interface Props {
  partId: string;
  shop: Shop;
  queued?: boolean;
  /** Above a button, the row must keep its height from step to step. */
  fixedHeight: boolean;
}

/** The next step with its machine, and how many steps are done. */
export function RowProgress({ partId, shop, queued, fixedHeight }: Props): ReactElement | null {
  const part = useTeamView((view) => view.parts.get(partId));
  if (!part) return null;

  const { standing, waitingOn } = standingIn(shop, part);
  const machine = 'step' in standing && shop.machines.get(standing.step.machineId ?? '');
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
        {queued && <QueuedClock />}
      </View>
      {waitingOn && !fixedHeight && (
        <Text variant="smallStrong" tone="waiting" className="-mt-1">
          Waiting on {waitingOn}
        </Text>
      )}
      {part.steps.length > 0 && (
        <View className="flex-row items-center gap-3">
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
