import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { standingOf, type Standing } from '@/domain/myParts';
import { countDone } from '@/domain/status';
import { useTeamView } from '@/src/stores/team';
import { nameOf, type PartView, type TeamView } from '@/src/sync/teamView';
import { PriorityBadge, QueuedClock, RemovedBadge, StatusBadge } from '../part/badges';
import { StepMeter } from '../part/StepMeter';
import { Thumbnail } from '../part/Thumbnail';
import { AfterPaint } from './AfterPaint';
import { NextStepActions } from './NextStepActions';

interface Props {
  partId: string;
  /** Rows in the ready group keep their button's place even once there is nothing to press. */
  withActions: boolean;
  onOpen: (partId: string) => void;
}

/** Subscribes to its own part, so that a tap on one row renders no other. */
export const MyPartRow = memo(function MyPartRow({
  partId,
  withActions,
  onOpen,
}: Props): ReactElement | null {
  const part = useTeamView((view) => view.parts.get(partId));
  const userId = useTeamView((view) => view.viewer.userId);
  const members = useTeamView((view) => view.members);
  const machines = useTeamView((view) => view.machines);
  if (!part) return null;

  const standing = standingOf(part, userId);
  const waitingOn = standing.kind === 'waitingOnOther' ? nameOf(members, standing.step.assigneeId) : null;
  return (
    <Card flush className="web:[contain:content]" testID={`part-${part.partNumber}`}>
      <Pressable role="link" onPress={() => onOpen(partId)} className="gap-3 p-4 active:bg-sunken">
        <Identity
          thumbnailKey={part.thumbnailKey}
          partNumber={part.partNumber}
          name={part.name}
          quantity={part.quantity}
          priority={part.priority}
          blocked={part.blocked}
          removedFromCad={part.removedFromCad}
        />
        <View className="flex-row items-center gap-2">
          {/* One line beside a button, so that the row keeps its height from step to step. */}
          <Text numberOfLines={withActions ? 1 : undefined} className="flex-1">
            <Text variant="strong">{headline(standing)}</Text>
            <Text tone="muted">{machineNote(standing, machines)}</Text>
          </Text>
          <AfterPaint when={part.queued === true}>
            <QueuedClock />
          </AfterPaint>
        </View>
        {waitingOn && !withActions && (
          <Text variant="smallStrong" tone="waiting" className="-mt-2">
            Waiting on {waitingOn}
          </Text>
        )}
        {part.steps.length > 0 && (
          <View className="-mt-1 flex-row items-center gap-3">
            <StepMeter steps={part.steps} />
            <Text variant="small" tone="muted">
              {countDone(part.steps)} of {part.steps.length} done
            </Text>
          </View>
        )}
      </Pressable>
      {withActions && <NextStepActions part={part} standing={standing} waitingOn={waitingOn} />}
    </Card>
  );
});

type IdentityProps = Pick<
  PartView,
  'thumbnailKey' | 'partNumber' | 'name' | 'quantity' | 'priority' | 'blocked' | 'removedFromCad'
>;

/** Takes only what a mark never changes, so a tap skips it. */
const Identity = memo(function Identity(part: IdentityProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Thumbnail mediaKey={part.thumbnailKey} size={56} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone="muted" className="shrink">
            {part.partNumber}
          </Text>
          <PriorityBadge priority={part.priority} />
          {part.blocked && <StatusBadge status="blocked" />}
          <RemovedBadge part={part} />
        </View>
        <Text variant="heading">{part.name}</Text>
      </View>
      <Text variant="heading" tone="muted">
        ×{part.quantity}
      </Text>
    </View>
  );
});

const HEADLINES = {
  blocked: 'On hold: check with a mentor',
  noSteps: 'No steps yet',
  finished: 'All steps done',
};

const headline = (standing: Standing): string =>
  'step' in standing ? `Next: ${standing.step.name}` : HEADLINES[standing.kind];

function machineNote(standing: Standing, machines: TeamView['machines']): string {
  const machine = 'step' in standing && machines.get(standing.step.machineId ?? '');
  return machine ? ` · ${machine.name}` : '';
}
