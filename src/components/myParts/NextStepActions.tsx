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
import { markedAt } from '@/src/sync/stepControl';
import type { PartView, StepView, TeamView } from '@/src/sync/teamView';
import { CountButton } from '../part/CountButton';
import { markDone } from '../part/stepWrites';
import { UndoButton } from '../part/UndoButton';
import { toneOf } from './rowLines';

const WIDE = 'min-w-0 shrink grow basis-32';

/** "Done next step". Undo has a place of its own beside it, so that it never appears or goes under a finger. */
export function NextStepActions({ part, standing, holdUp }: MyPart): ReactElement {
  const lastMark = lastOwnMark(currentView(), part);
  const step = standing.kind === 'ready' || standing.kind === 'open' ? standing.step : undefined;
  const settledStepId = useSettled(step?.id, SETTLE_MS);
  const justMarked =
    settledStepId !== step?.id && lastMark !== undefined && lastMark.step.id === settledStepId;
  const meter = <StepMeter steps={part.steps} />;

  return (
    // With large text, the step button drops to a line of its own.
    <View className="flex-row flex-wrap gap-2 px-3 pb-2.5">
      <View className="min-h-14 w-16 justify-center">
        {lastMark ? <UndoButton {...lastMark} partNumber={part.partNumber} expired={meter} /> : meter}
      </View>
      {step && part.quantity > 1 && <CountButton part={part} step={step} />}
      {step || justMarked ? (
        <Button
          label={justMarked ? 'Marked' : 'Done next step'}
          spokenLabel={
            step && !justMarked ? `Done next step: ${describeStep(step.name, part.partNumber)}` : undefined
          }
          icon={Check}
          variant={justMarked ? 'done' : part.changedSinceWork.length > 0 ? 'outline' : 'primary'}
          size="step"
          className={WIDE}
          guarded={[step?.id, step?.name, part.quantity].join()}
          onPress={() => step && !justMarked && markDone(part, step)}
        />
      ) : (
        <View className={`${WIDE} min-h-14 justify-center rounded-xl px-3 ${SOFT_FILLS[toneOf(standing)]}`}>
          <Text variant="smallStrong" tone={toneOf(standing)} numberOfLines={2} className="text-center">
            {holdUp ?? 'Finished'}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A segment per step. The row says the same in words. */
function StepMeter({ steps }: Pick<PartView, 'steps'>): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-0.5 pr-1">
      {steps.map(({ id, status }) => (
        <View
          key={id}
          className={`h-1.5 flex-1 rounded-full ${status === 'done' ? 'bg-done' : 'bg-hairline'}`}
        />
      ))}
    </View>
  );
}

interface OwnMark {
  step: StepView;
  expiresAt: number;
}

function lastOwnMark(view: TeamView, part: PartView): OwnMark | undefined {
  let last: OwnMark | undefined;
  for (const step of part.steps) {
    if (step.doneBy !== view.viewer.userId) continue;
    const expiresAt = markedAt(view, step) + UNDO_WINDOW_MS;
    if (!last || expiresAt >= last.expiresAt) last = { step, expiresAt };
  }
  return last;
}
