import { z } from 'zod';
import { idField, optionalTextField, textField, wholeNumberField } from './fields';
import { LIMITS } from './limits';
import { classificationSchema } from './parts';

/** A field left out keeps its value; null clears it. */
export const stepEditSchema = z.object({
  id: idField.optional(),
  name: textField('Step name'),
  machineId: idField.nullish(),
  assigneeId: idField.nullish(),
  designerId: idField.nullish(),
});
export type StepEdit = z.infer<typeof stepEditSchema>;

export const partFieldsSchema = z.object({
  name: textField('Name'),
  partNumber: textField('Part number', LIMITS.partNumberLength),
  material: optionalTextField('Material').nullable(),
  quantity: wholeNumberField('Quantity', 1, LIMITS.partQuantity),
  classification: classificationSchema,
  priority: wholeNumberField('Priority', 1, 4),
  blocked: z.boolean(),
  designerId: idField.nullable(),
  fabricatorId: idField.nullable(),
  steps: z
    .array(stepEditSchema)
    .max(LIMITS.stepsPerPart, `A part can have up to ${LIMITS.stepsPerPart} steps.`),
});

/** Strict, so that a misspelt field is an error and not an edit that silently did nothing. */
export const partEditSchema = partFieldsSchema.extend({ stepsVersion: z.number().int() }).partial().strict();
export type PartEdit = z.infer<typeof partEditSchema>;

export const newPartSchema = partFieldsSchema
  .pick({ name: true, partNumber: true, quantity: true, classification: true })
  .extend({ subsystem: textField('Subsystem') });
