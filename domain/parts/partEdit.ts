import { z } from 'zod';
import { groupBy } from '../common/collections';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { counted } from '../common/wording';
import { editableFieldsSchema, type Classification, type Step } from './parts';

/** A field left out keeps its value; null clears it. */
export const stepEditSchema = z.object({
  id: idField.optional(),
  name: textField('Step name'),
  machineId: idField.nullish(),
  assigneeId: idField.nullish(),
  designerId: idField.nullish(),
});
export type StepEdit = z.infer<typeof stepEditSchema>;

const stepListOf = <Schema extends z.ZodType>(step: Schema): z.ZodArray<Schema> =>
  z.array(step).max(LIMITS.stepsPerPart, `A part can have up to ${LIMITS.stepsPerPart} steps.`);

export const partFieldsSchema = editableFieldsSchema.extend({ steps: stepListOf(stepEditSchema) });

/** Strict, so that a misspelt field is an error and not an edit that silently did nothing. */
export const partEditSchema = partFieldsSchema.extend({ stepsVersion: z.number().int() }).partial().strict();
export type PartEdit = z.infer<typeof partEditSchema>;

export const newPartSchema = partFieldsSchema
  .pick({ name: true, partNumber: true, quantity: true, classification: true })
  .extend({ subsystem: textField('Subsystem') });

/** What several parts can be given at once. Its steps have no ids: see `matchStepsByName`. */
export const planSchema = partFieldsSchema
  .pick({ classification: true, priority: true, designerId: true, fabricatorId: true })
  .extend({ steps: stepListOf(stepEditSchema.omit({ id: true })) })
  .partial()
  .strict();
export type Plan = z.infer<typeof planSchema>;

export const bulkEditSchema = z.object({
  partIds: z
    .array(idField)
    .min(1, 'Select at least one part.')
    .max(LIMITS.tableRows, `Up to ${counted(LIMITS.tableRows, 'part')} can be planned at once.`),
  edit: planSchema.refine(
    (plan) => Object.values(plan).some((value) => value !== undefined),
    'Choose at least one thing to change.',
  ),
});

export const bulkEditReplySchema = z.object({ edited: z.number() });

/** Gives each wanted step the id of a current one with its name, in any letter case. Repeats pair up in order. */
export function matchStepsByName(
  current: readonly Pick<Step, 'id' | 'name'>[],
  wanted: readonly StepEdit[],
): StepEdit[] {
  const unclaimed = current.filter((step) => !wanted.some(({ id }) => id === step.id));
  const byName = groupBy(unclaimed, ({ name }) => name.toLowerCase());
  return wanted.map((step) => ({ ...step, id: step.id ?? byName.get(step.name.toLowerCase())?.shift()?.id }));
}

/** A part that becomes COTS, or stops being so, swaps its steps for another set. */
export const swapsSteps = (from: Classification, to: Classification): boolean =>
  (from === 'cots') !== (to === 'cots');
