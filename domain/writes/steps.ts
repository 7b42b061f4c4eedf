import { defineRefusal, type Reader, type WriteRefusal } from '../common/refusals';
import { describeMoment } from '../common/wording';
import { isSameText, type Design } from '../parts/designChanges';
import { describeStep, type Part, type Step } from '../parts/parts';
import { denyMark, explainDenial, type Denial } from '../parts/rights';
import { deriveStatus } from '../parts/status';
import type { Viewer } from '../teams/roles';
import type { Target } from './kind';

/** A time that a step stood done, and how that ended. */
export interface PastMark {
  id: string;
  /** The step's `undoCount` meanwhile. */
  round: number;
  doneBy: string | null;
  doneAt: string;
  undoId: string | null;
  undoneBy: string | null;
  undoneAt: string | null;
  /** When a remake or a higher quantity opened the step again. */
  reopenedAt: string | null;
  /** Who asked for the remake. */
  reopenedBy: string | null;
}

export interface StepSubject {
  part: Pick<Part, 'id' | 'partNumber' | 'quantity'> & Design;
  step: Step;
}

/** How a refusal names a step. */
export type StepNames = { step: string; partNumber: string };

export const namesOf = ({ part, step }: StepSubject): StepNames => ({
  step: step.name,
  partNumber: part.partNumber,
});

export const nameStep = ({ step, partNumber }: StepNames, reader?: Reader): string =>
  reader?.onTheSpot ? step : describeStep(step, partNumber);

/** The parameters of a refusal that says who did something to a step, and when. */
export type StepEvent = StepNames & { personId: string | null; at: string };

/** "by Sam at 4:12 pm on Jan 6" */
export const byWhomAndWhen = ({ personId, at }: StepEvent, { nameOf, timeZone }: Reader): string =>
  `by ${nameOf(personId)} ${describeMoment(at, timeZone)}`;

export const stepGone = defineRefusal('stepGone', 404, (_, { onTheSpot }) =>
  onTheSpot ? 'That step was taken off the part.' : 'That step no longer exists.',
);

export const stepRemoved = defineRefusal<StepNames>(
  'stepRemoved',
  404,
  (names) => `${nameStep(names)} was taken off the part.`,
);

export const stepAlreadyDone = defineRefusal<StepEvent>('stepAlreadyDone', 409, (event, reader) =>
  reader.onTheSpot
    ? `${event.step} has just been marked done by ${reader.nameOf(event.personId)}.`
    : `${nameStep(event)} was already done ${byWhomAndWhen(event, reader)}.`,
);

export const stepDenied = defineRefusal<StepNames & { denial: Denial; personId: string | null }>(
  'stepDenied',
  403,
  (params, reader) => explainDenial(params.denial, nameStep(params, reader), reader.nameOf(params.personId)),
);

const stepRenamed = defineRefusal<StepNames & { shownAs: string }>(
  'stepRenamed',
  409,
  (params, reader) =>
    `${nameStep({ ...params, step: params.shownAs }, reader)} has since been renamed ${params.step}. Check that it is still the work you did.`,
);

/** Work logged under one name says nothing of a step that now has another. */
export const refuseIfRenamed = (subject: StepSubject, shownAs: string | undefined): WriteRefusal | null =>
  shownAs === undefined || isSameText(shownAs, subject.step.name)
    ? null
    : stepRenamed({ ...namesOf(subject), shownAs });

export function refuseIfDoneByAnother(subject: StepSubject, author: Viewer): WriteRefusal | null {
  const { doneAt, doneBy } = subject.step;
  return doneAt && doneBy !== author.userId
    ? stepAlreadyDone({ ...namesOf(subject), personId: doneBy, at: doneAt })
    : null;
}

export function refuseIfNotTheirs(subject: StepSubject, author: Viewer): WriteRefusal | null {
  const denial = denyMark(author, subject.step);
  return denial && stepDenied({ ...namesOf(subject), denial, personId: subject.step.assigneeId });
}

/** The target of a write that changes one step. */
export const ON_STEP: Target<{ stepId: string }, StepSubject, Step, 'parts'> = {
  collection: 'parts',
  namedId: ({ stepId }) => stepId,
  recordId: ({ stepId }, held) => held.partIdOf(stepId),
  subjectIn(part, { stepId }) {
    const step = part.steps.find(({ id }) => id === stepId);
    return step && { part, step };
  },
  merge(part, changed) {
    const steps = part.steps.map((step) => (step.id === changed.id ? changed : step));
    return { ...part, steps, status: deriveStatus({ ...part, steps }) };
  },
  gone: stepGone(),
};
