import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTeamView } from '@/src/stores/team';
import { queueFromButton } from '@/src/stores/writes';
import { denialMessage, stepControl } from '@/src/sync/stepControl';
import type { StepView } from '@/src/sync/teamView';
import { UndoButton } from '../part/UndoButton';

interface Props {
  step: StepView;
  isNext: boolean;
}

/** What the viewer can do with a step. `children` say who finished it. */
export function StepAction({ step, isNext, children }: PropsWithChildren<Props>): ReactElement {
  const members = useTeamView((view) => view.members);
  const { denial, expiresAt } = useTeamView(useShallow((view) => stepControl(view, step, Date.now())));
  const { id: stepId, completionId } = step;

  if (completionId) {
    return (
      // As tall as the button it replaces, so that the steps below stay put.
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 ${denial ? '' : 'min-h-14'}`}
      >
        {children}
        {!denial && (
          <UndoButton
            stepName={step.name}
            expiresAt={expiresAt}
            guarded={completionId}
            onPress={() => queueFromButton({ type: 'undoStep', stepId, completionId }, 'Undone')}
          />
        )}
      </View>
    );
  }
  return (
    <>
      <Button
        label="Mark done"
        spokenLabel={`Mark done: ${step.name}${denial ? ' (locked)' : ''}`}
        icon={denial ? Lock : Check}
        variant={denial ? 'locked' : isNext ? 'primary' : 'outline'}
        size="step"
        guarded={step.name}
        onPress={() => queueFromButton({ type: 'completeStep', stepId }, 'Marked done')}
      />
      {denial && (
        <Text variant="small" tone="muted">
          {denialMessage(members, step, denial)}
        </Text>
      )}
    </>
  );
}
