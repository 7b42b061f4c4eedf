import type { z } from 'zod';
import {
  matchStepsByName,
  stepEditSchema,
  swapsSteps,
  type BulkEdit,
  type PartEdit,
  type partFieldsSchema,
  type Plan,
  type StepEdit,
} from './partEdit';
import { editableFieldsSchema, type Classification, type Part, type Step } from './parts';

export type PartForm = z.infer<typeof partFieldsSchema>;

const FIELDS = editableFieldsSchema.keyof().options;
const STEP_FIELDS = stepEditSchema.keyof().options;

export const stepEditsOf = (steps: readonly Step[]): StepEdit[] =>
  steps.map((step) => Object.fromEntries(STEP_FIELDS.map((field) => [field, step[field]])) as StepEdit);

export function partFormOf(part: Part): PartForm {
  const values = FIELDS.map((field) => {
    // A text box can't hold null.
    const isText = editableFieldsSchema.shape[field].safeParse('').success;
    return [field, part[field] ?? (isText ? '' : null)];
  });
  return { ...Object.fromEntries(values), steps: stepEditsOf(part.steps) };
}

const sameStep = (a: StepEdit, b: StepEdit | undefined): boolean =>
  STEP_FIELDS.every((field) => a[field] === b?.[field]);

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

type Field = keyof typeof editableFieldsSchema.shape;

/** For an edit's `expected`: the part's values of the fields that the edit sets. */
export const seenOf = (part: Part, edit: PartEdit): Partial<Pick<Part, Field>> =>
  Object.fromEntries(
    FIELDS.filter((field) => edit[field] !== undefined).map((field) => [field, part[field]]),
  );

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

/** For a plan's `expected`: what each of these parts has of whatever the plan sets. */
export function seenByPlan(parts: readonly Part[], { steps, ...fields }: Plan): BulkEdit['expected'] {
  return Object.fromEntries(
    parts.map((part) => [part.id, { ...seenOf(part, fields), stepsVersion: steps && part.stepsVersion }]),
  );
}

export const stepsLeftOut = (current: readonly Step[], wanted: readonly StepEdit[]): Step[] =>
  current.filter((step) => !wanted.some(({ id }) => id === step.id));

/** A reclassified part's steps are put aside rather than removed, so they don't count. */
export function stepsPlannedAway(part: Part, { steps, classification = part.classification }: Plan): Step[] {
  if (!steps || classification === 'cots' || part.classification === 'cots') return [];
  return stepsLeftOut(part.steps, matchStepsByName(part.steps, steps));
}
