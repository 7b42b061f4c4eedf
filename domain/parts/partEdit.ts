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

const subsystemField = textField('Subsystem');

export const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const editedFieldSchema = z.enum([...editableFieldsSchema.keyof().options, 'subsystem']);
export type EditedField = z.infer<typeof editedFieldSchema>;

/** Free of the fields' own rules, since what CAD gave a part needn't keep to them. */
const fieldValuesSchema = z.partialRecord(editedFieldSchema, fieldValueSchema);
export type FieldValues = z.infer<typeof fieldValuesSchema>;

/** Strict, so that a misspelt field is an error and not an edit that silently did nothing. */
export const partEditSchema = partFieldsSchema
  .extend({
    /** By name, for a part that was added by hand. */
    subsystem: subsystemField,
    stepsVersion: z.number().int(),
    /** What the author saw. */
    expected: fieldValuesSchema,
  })
  .partial()
  .strict();
export type PartEdit = z.infer<typeof partEditSchema>;

export const newPartSchema = partFieldsSchema
  .pick({ name: true, partNumber: true, quantity: true, classification: true })
  .extend({ subsystem: subsystemField });

/** What several parts can be given at once. Its steps have no ids: see `matchStepsByName`. */
export const planSchema = partFieldsSchema
  .pick({ classification: true, priority: true, designerId: true, fabricatorId: true })
  .extend({ steps: stepListOf(stepEditSchema.omit({ id: true })) })
  .partial()
  .strict();
export type Plan = z.infer<typeof planSchema>;

const seenPlanSchema = z
  .strictObject({
    classification: z.string(),
    priority: z.number(),
    designerId: z.string().nullable(),
    fabricatorId: z.string().nullable(),
    stepsVersion: z.number().int(),
  })
  .partial();

export const bulkEditSchema = z.object({
  partIds: z
    .array(idField)
    .min(1, 'Select at least one part.')
    .max(LIMITS.tableRows, `Up to ${counted(LIMITS.tableRows, 'part')} can be planned at once.`),
  edit: planSchema.refine(
    (plan) => Object.values(plan).some((value) => value !== undefined),
    'Choose at least one thing to change.',
  ),
  /** The plan's steps go after each part's own, in place of replacing them. */
  append: z.boolean().optional(),
  /** What the author saw, by part id. */
  expected: z.record(idField, seenPlanSchema).optional(),
});
export type BulkEdit = z.infer<typeof bulkEditSchema>;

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

/** The current steps as they are, then those of `added` that the part doesn't have by name. */
export const appendSteps = (
  current: readonly Pick<Step, 'id' | 'name'>[],
  added: readonly StepEdit[],
): StepEdit[] => [
  ...current.map(({ id, name }) => ({ id, name })),
  ...matchStepsByName(current, added).filter(({ id }) => !id),
];

/** A part that becomes COTS, or stops being so, swaps its steps for another set. */
export const swapsSteps = (from: Classification, to: Classification): boolean =>
  (from === 'cots') !== (to === 'cots');
