import type { ReactElement } from 'react';
import { create } from 'zustand';
import type { PartView, StepView, TeamView } from '@/src/sync/teamView';
import { Reveal } from './Reveal';
import { RowProgress } from './RowProgress';
import type { Shop } from './shop';

/** A press on a row, and the status that it would give the step. */
export interface Press {
  part: PartView;
  stepId: string;
  status: StepView['status'];
}

const useLastPress = create<Press | null>(() => null);

/** Call it as a finger lands. */
export const drawAhead = (press: Press): void => useLastPress.setState(press, true);

/**
 * A row's progress as the press under way would leave it, drawn while the finger is down. It shows only once
 * the team's view says the same, which is after the tap is saved, and goes when the row has caught up.
 */
export function ProgressAhead({ part, shop }: { part: PartView; shop: Shop }): ReactElement | null {
  const press = useLastPress((last) => (last?.part === part ? last : null));
  if (!press) return null;
  const { stepId, status } = press;
  const steps = part.steps.map((step) => (step.id === stepId ? { ...step, status } : step));
  const hasHappened = ({ parts }: TeamView): boolean =>
    parts.get(part.id)?.steps.find(({ id }) => id === stepId)?.status === status;
  return (
    <Reveal when={hasHappened}>
      <RowProgress part={{ ...part, steps }} shop={shop} fixedHeight />
    </Reveal>
  );
}
