import type { z } from 'zod';
import {
  matchStepsByName,
  swapsSteps,
  type PartEdit,
  type partFieldsSchema,
  type Plan,
  type StepEdit,
} from './partEdit';
import type { Classification, Part, Step } from './parts';

export type PartForm = z.infer<typeof partFieldsSchema>;

export const stepEditsOf = (steps: readonly Step[]): StepEdit[] =>
  steps.map(({ id, name, machineId, assigneeId, designerId }) => ({
    id,
    name,
    machineId,
    assigneeId,
    designerId,
  }));

export function partFormOf(part: Part): PartForm {
  const { name, partNumber, quantity, classification, priority, blocked, designerId, fabricatorId } = part;
  const unchanged = {
    name,
    partNumber,
    quantity,
    classification,
    priority,
    blocked,
    designerId,
    fabricatorId,
  };
  return { ...unchanged, material: part.material ?? '', steps: stepEditsOf(part.steps) };
}

const sameStep = (a: StepEdit, b: StepEdit | undefined): boolean =>
  (['id', 'name', 'machineId', 'assigneeId', 'designerId'] as const).every(
    (field) => a[field] === b?.[field],
  );

/** Only what was changed since the form opened on `opened`, so that nobody else's edit is written over. */
export function changesIn({ steps, ...fields }: PartForm, opened: Part): PartEdit {
  const { steps: openedSteps, ...openedFields } = partFormOf(opened);
  const changed = (Object.keys(fields) as (keyof typeof fields)[]).filter(
    (name) => fields[name] !== openedFields[name],
  );
  const edit: PartEdit = Object.fromEntries(changed.map((name) => [name, fields[name]]));
  const sameSteps =
    steps.length === openedSteps.length && steps.every((step, at) => sameStep(step, openedSteps[at]));
  if (sameSteps || swapsSteps(opened.classification, fields.classification)) return edit;
  return { ...edit, steps, stepsVersion: opened.stepsVersion };
}

/** In a plan's form null means "keep what each part has", so taking a person off needs a value of its own. */
export const NOBODY = 'nobody';

export interface PlanForm {
  classification: Classification | null;
  priority: number | null;
  designerId: string | null;
  fabricatorId: string | null;
  steps: StepEdit[];
}

export function planOf({ classification, priority, designerId, fabricatorId, steps }: PlanForm): Plan {
  const person = (id: string | null): string | null | undefined => (id === NOBODY ? null : (id ?? undefined));
  const stepPlans = steps.map((step) => ({
    name: step.name,
    machineId: step.machineId ?? undefined,
    assigneeId: step.assigneeId ?? undefined,
    designerId: step.designerId ?? undefined,
  }));
  return {
    classification: classification ?? undefined,
    priority: priority ?? undefined,
    designerId: person(designerId),
    fabricatorId: person(fabricatorId),
    steps: steps.length > 0 ? stepPlans : undefined,
  };
}

export const finishedStepsLeftOut = (current: readonly Step[], wanted: readonly StepEdit[]): Step[] =>
  current.filter((step) => step.status === 'done' && !wanted.some(({ id }) => id === step.id));

/** A reclassified part's steps are put aside rather than removed, so they don't count. */
export function finishedStepsPlannedAway(
  part: Part,
  { steps, classification = part.classification }: Plan,
): Step[] {
  if (!steps || classification === 'cots' || part.classification === 'cots') return [];
  return finishedStepsLeftOut(part.steps, matchStepsByName(part.steps, steps));
}
