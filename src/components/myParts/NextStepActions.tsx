import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SOFT_FILLS } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { SETTLE_MS } from '@/components/ui/press/guard';
import { Text } from '@/components/ui/text';
import { describeStep } from '@/domain/parts/parts';
import { UNDO_WINDOW_MS } from '@/domain/parts/rights';
import { useSettled } from '@/src/hooks/common/useSettled';
import type { MyPart } from '@/src/hooks/myParts/useMyPart';
import { currentView } from '@/src/stores/team';
import { queueFromButton } from '@/src/stores/writes';
import { markedAt } from '@/src/sync/stepControl';
import type { PartView, TeamView } from '@/src/sync/teamView';
import { UndoButton } from '../part/UndoButton';

const WIDE = 'min-w-0 shrink grow basis-36';
const WIDE_STEP = { icon: Check, size: 'step', className: WIDE } as const;

/** "Done next step", with Undo beside it for ten minutes after the viewer's last mark on the part. */
export function NextStepActions({ part, standing, waitingOn }: MyPart): ReactElement {
  const lastMark = lastOwnMark(currentView(), part);
  const nextStepId = standing.kind === 'ready' ? standing.step.id : undefined;
  const settledStepId = useSettled(nextStepId, SETTLE_MS);
  const justMarked =
    settledStepId !== nextStepId && lastMark !== undefined && lastMark.stepId === settledStepId;

  return (
    // With large text, Undo drops below and the step button keeps its place.
    <View className="flex-row flex-wrap-reverse gap-2 px-4 pb-4">
      {lastMark && (
        <UndoButton
          compact
          stepName={describeStep(lastMark.name, part.partNumber)}
          expiresAt={lastMark.expiresAt}
          guarded={lastMark.completionId}
          onPress={() =>
            queueFromButton(
              { type: 'undoStep', stepId: lastMark.stepId, completionId: lastMark.completionId },
              'Undone',
            )
          }
        />
      )}
      {justMarked ? (
        // Not disabled, which would dim it.
        <Button
          label="Marked"
          variant="done"
          guarded={nextStepId ?? true}
          onPress={() => {}}
          {...WIDE_STEP}
        />
      ) : standing.kind === 'ready' ? (
        <Button
          label="Done next step"
          spokenLabel={`Done next step: ${describeStep(standing.step.name, part.partNumber)}`}
          guarded={standing.step.id}
          {...WIDE_STEP}
          onPress={() => queueFromButton({ type: 'completeStep', stepId: standing.step.id }, 'Marked done')}
        />
      ) : (
        <Outcome finished={standing.kind === 'finished'} waitingOn={waitingOn} />
      )}
    </View>
  );
}

function Outcome({ finished, waitingOn }: { finished: boolean; waitingOn: string | null }): ReactElement {
  const tone = finished ? 'done' : 'waiting';
  return (
    <View className={`${WIDE} min-h-14 items-center justify-center rounded-xl px-3 ${SOFT_FILLS[tone]}`}>
      <Text variant="smallStrong" tone={tone} numberOfLines={2} className="text-center">
        {finished ? 'Finished' : waitingOn ? `Waiting on ${waitingOn}` : 'Waiting'}
      </Text>
    </View>
  );
}

interface OwnMark {
  stepId: string;
  name: string;
  completionId: string;
  expiresAt: number;
}

function lastOwnMark(view: TeamView, part: PartView): OwnMark | undefined {
  let last: OwnMark | undefined;
  for (const step of part.steps) {
    if (step.doneBy !== view.viewer.userId || !step.completionId) continue;
    const expiresAt = markedAt(view, step) + UNDO_WINDOW_MS;
    if (last && expiresAt < last.expiresAt) continue;
    last = { stepId: step.id, name: step.name, completionId: step.completionId, expiresAt };
  }
  return last;
}
