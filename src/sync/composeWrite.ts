import { adjustItem } from '@/domain/inventory/stock';
import { describeStep } from '@/domain/parts/parts';
import { stockChangeSchema, type StockChange, type Write } from '@/domain/writes';
import { denialMessage, stepControl } from './stepControl';
import { nameOf, type StepView, type TeamView } from './teamView';
import type { WaitingWrite } from './writeQueue';

/** What the user asked for. It names its step, and an undo the mark that was on screen. */
export type Tap =
  | { type: 'mark'; partId: string; stepId: string }
  | { type: 'undo'; partId: string; stepId: string; completionId: string }
  | { type: 'adjustStock'; change: StockChange };

/** A tap that the rules turn down on the spot. The message is fit to show. */
export class WriteRefused extends Error {}

interface Moment {
  view: TeamView;
  waiting: readonly WaitingWrite[];
  clientId: string;
  tappedAt: number;
}

export type Composed = Omit<WaitingWrite, 'key'> | undefined;

/** Turns a tap into a write, or into nothing when what it asks for is already so, as after a double tap. */
export function composeWrite(tap: Tap, moment: Moment): Composed {
  if (tap.type === 'adjustStock') return composeAdjustment(tap.change, moment);

  const part = moment.view.parts.get(tap.partId);
  const step = part?.steps.find(({ id }) => id === tap.stepId);
  if (!part || !step) throw new WriteRefused('That step was taken off the part.');

  // The step may have changed between the drawing of its button and the tap.
  if (tap.type === 'mark' ? step.doneBy === moment.view.viewer.userId : step.status === 'todo')
    return undefined;
  if (step.completionId !== (tap.type === 'undo' ? tap.completionId : null)) {
    throw new WriteRefused(
      `${step.name} has just been marked done by ${nameOf(moment.view.members, step.doneBy)}.`,
    );
  }

  const { denial } = stepControl(moment.view, step, moment.tappedAt);
  if (denial) throw new WriteRefused(denialMessage(moment.view.members, step, denial));

  const subject = describeStep(step.name, part.partNumber);
  return tap.type === 'mark'
    ? { write: markWrite(step, moment), label: `Mark ${subject} done` }
    : { write: undoWrite(step, tap.completionId, moment), label: `Undo ${subject}` };
}

const stamp = ({ clientId, tappedAt }: Moment): Pick<Write, 'clientId' | 'tappedAt'> => ({
  clientId,
  tappedAt: new Date(tappedAt).toISOString(),
});

function markWrite({ id: stepId, undoCount }: StepView, moment: Moment): Write {
  const queuedUndoIds = moment.waiting
    .filter(({ write }) => write.type === 'undoStep' && write.stepId === stepId)
    .map(({ write }) => write.clientId);
  return { ...stamp(moment), type: 'completeStep', stepId, undoCount, queuedUndoIds };
}

function undoWrite({ id: stepId }: StepView, completionId: string, moment: Moment): Write {
  const markedHereAt = moment.view.ownMarks[completionId];
  const elapsedMs = markedHereAt === undefined ? undefined : Math.max(0, moment.tappedAt - markedHereAt);
  return { ...stamp(moment), type: 'undoStep', stepId, completionId, elapsedMs };
}

function composeAdjustment(unchecked: StockChange, moment: Moment): Composed {
  const { data: change, error } = stockChangeSchema.safeParse(unchecked);
  if (!change) throw new WriteRefused(error.issues[0]?.message);
  const item = moment.view.inventoryItems.get(change.inventoryItemId);
  if (!item) throw new WriteRefused('That item no longer exists.');
  const outcome = adjustItem(item, change, [...moment.view.bins.values()]);
  if ('refusal' in outcome) throw new WriteRefused(outcome.refusal);

  const label = `${change.delta > 0 ? 'Add' : 'Take'} ${Math.abs(change.delta)} of ${item.name}`;
  return { write: { ...stamp(moment), type: 'adjustStock', ...change }, label };
}
