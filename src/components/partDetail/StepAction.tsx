import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { isManager } from '@/domain/teams/roles';
import { useTeamView } from '@/src/stores/team';
import { denialMessage, stepControl } from '@/src/sync/stepControl';
import type { PartView, StepView } from '@/src/sync/teamView';
import { CountButton } from '../part/CountButton';
import { markDone } from '../part/stepWrites';
import { UndoButton } from '../part/UndoButton';
import { hasWarning } from './PartWarnings';
import { AskToUndoButton, SendBackButton } from './undoRequests';

interface Props {
  part: PartView;
  step: StepView;
  isNext: boolean;
}

/**
 * What the viewer can do with a step. `children` say who finished it, where Mark done was. Undo has a place of
 * its own beside that, so that it never appears under the finger that has just marked.
 */
export function StepAction({ part, step, isNext, children }: PropsWithChildren<Props>): ReactElement {
  const members = useTeamView((view) => view.members);
  const viewer = useTeamView((view) => view.viewer);
  const { denial, expiresAt } = useTeamView(useShallow((view) => stepControl(view, step, Date.now())));

  if (step.status === 'done') {
    if (step.doneBy !== viewer.userId && !isManager(viewer.role)) return <>{children}</>;
    return (
      <ActionRow
        beside={
          step.doneBy === viewer.userId ? (
            <UndoButton
              step={step}
              expiresAt={expiresAt}
              expired={<AskToUndoButton part={part} step={step} />}
            />
          ) : (
            <SendBackButton step={step} />
          )
        }
      >
        {children}
      </ActionRow>
    );
  }
  return (
    <>
      <ActionRow beside={!denial && part.quantity > 1 ? <CountButton part={part} step={step} /> : null}>
        <Button
          label="Mark done"
          spokenLabel={`Mark done: ${step.name}${denial ? ' (locked)' : ''}`}
          icon={denial ? Lock : Check}
          variant={denial ? 'locked' : isNext && !hasWarning(part) ? 'primary' : 'outline'}
          size="step"
          guarded={[step.name, part.quantity].join()}
          onPress={() => markDone(part, step)}
        />
      </ActionRow>
      {denial && (
        <Text variant="small" tone="muted">
          {denialMessage(members, step, denial)}
        </Text>
      )}
    </>
  );
}

function ActionRow({ beside, children }: PropsWithChildren<{ beside: ReactElement | null }>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="min-h-14 min-w-0 shrink grow basis-32 justify-center">{children}</View>
      <View className="w-28 justify-center">{beside}</View>
    </View>
  );
}
