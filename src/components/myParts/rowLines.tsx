import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { clockTime, joinDetails } from '@/domain/common/wording';
import { lastWorkedAt, type Standing } from '@/domain/parts/myParts';
import { countDone, nextStep } from '@/domain/parts/status';
import type { MyPart } from '@/src/hooks/myParts/useMyPart';
import { startOfToday } from '@/src/hooks/myParts/useMyParts';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';

/** The next step and its machine, never cut short, and how many steps are done. */
export function NextStep(props: MyPart & { showsPieces: boolean }): ReactElement | null {
  const { part, machineName, showsPieces } = props;
  if (part.steps.length === 0) return null;
  const step = nextStep(part.steps);
  const details = joinDetails(
    machineName,
    showsPieces && step && step.made > 0 && `${step.made} of ${part.quantity} made`,
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Text variant="smallStrong" className="shrink grow basis-40">
        {step ? `Next: ${step.name}` : 'All steps done'}
        {details ? <Text variant="small" tone="muted" className="font-normal">{` · ${details}`}</Text> : null}
      </Text>
      {/* The clock's place is kept, so that the step doesn't wrap anew for it. */}
      <View className="-mr-1 w-[18px]">{part.queued && <QueuedClock />}</View>
      <Text variant="fine" tone="muted">
        {`${countDone(part.steps)} of ${part.steps.length} done`}
      </Text>
    </View>
  );
}

export const toneOf = ({ kind }: Standing): 'done' | 'danger' | 'waiting' =>
  kind === 'finished' ? 'done' : kind === 'blocked' ? 'danger' : 'waiting';

export function HoldUp({ standing, holdUp }: MyPart): ReactElement | null {
  if (!holdUp) return null;
  return (
    <Text variant="smallStrong" tone={toneOf(standing)}>
      {holdUp}
    </Text>
  );
}

export function TodaysWork({ part }: Pick<MyPart, 'part'>): ReactElement | null {
  const userId = useTeamView((view) => view.viewer.userId);
  const marks = part.steps
    .map((step) => ({ name: step.name, at: lastWorkedAt(step, userId) }))
    .filter(({ at }) => at >= startOfToday());
  return (
    <Text variant="small" tone={marks.length > 0 ? 'done' : 'muted'}>
      {marks.map(({ name, at }) => `${name} at ${clockTime(at)}`).join(', ') || 'Undone'}
    </Text>
  );
}
