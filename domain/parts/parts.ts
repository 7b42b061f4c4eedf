import { z } from 'zod';
import { naturalOrder } from '../common/collections';
import { idField, optionalTextField, textField, wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';

export const CLASSIFICATIONS = ['custom', 'cots', 'hardware'] as const;
export const classificationSchema = z.enum(
  CLASSIFICATIONS,
  'Classification must be custom, cots or hardware.',
);
export type Classification = z.infer<typeof classificationSchema>;

export const CLASSIFICATION_LABELS: Record<Classification, string> = {
  custom: 'Custom',
  cots: 'COTS',
  hardware: 'Hardware',
};

export const PART_STATUSES = ['not_started', 'designing', 'in_progress', 'done', 'blocked'] as const;
export type PartStatus = (typeof PART_STATUSES)[number];

export const STATUS_LABELS: Record<PartStatus, string> = {
  not_started: 'Not started',
  designing: 'Designing',
  in_progress: 'In progress',
  done: 'Done',
  blocked: 'Blocked',
};

export const PRIORITY_LABELS: Record<number, string> = { 1: 'Urgent', 2: 'High', 3: 'Normal', 4: 'Low' };
export const DEFAULT_PRIORITY = 3;

/** The one step of a COTS part. */
export const RECEIVED_STEP = 'Received';

export const stepSchema = z.object({
  id: z.string(),
  partId: z.string(),
  order: z.number(),
  name: z.string(),
  machineId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  designerId: z.string().nullable(),
  status: z.enum(['todo', 'done']).catch('todo'),
  doneBy: z.string().nullable(),
  doneAt: z.string().nullable(),
  /** The `clientId` of the mark that finished this step. */
  completionId: z.string().nullable(),
  undoCount: z.number().default(0),
});
export type Step = z.infer<typeof stepSchema>;

/** A field added after a release needs a default: saved copies and older servers lack it. */
export const partSchema = z.object({
  id: z.string(),
  robotId: z.string(),
  subsystemId: z.string(),
  /** Every subsystem that uses the part; `subsystemId` is the first. */
  subsystemIds: z.array(z.string()),
  /** Null for a part added by hand. */
  cadPartId: z.string().nullable(),
  name: z.string(),
  partNumber: z.string(),
  description: z.string().nullable(),
  vendor: z.string().nullable(),
  material: z.string().nullable(),
  quantity: z.number(),
  classification: classificationSchema.catch('custom'),
  priority: z.number(),
  blocked: z.boolean(),
  status: z.enum(PART_STATUSES).catch('in_progress'),
  designerId: z.string().nullable(),
  fabricatorId: z.string().nullable(),
  thumbnailKey: z.string().nullable(),
  drawingKey: z.string().nullable(),
  cadFileKey: z.string().nullable(),
  /** The drawing's address in cloud CAD. */
  drawingUrl: z.string().nullable(),
  /** Whether cloud CAD holds the part, so that its thumbnail and STEP file can be fetched on demand. */
  inCloudCad: z.boolean(),
  removedFromCad: z.boolean(),
  cadPartNumber: z.string().nullable(),
  cadMaterial: z.string().nullable(),
  cadQuantity: z.number().nullable(),
  stepsVersion: z.number().default(0),
  steps: z.array(stepSchema),
  updatedAt: z.string(),
});
export type Part = z.infer<typeof partSchema>;

/** The fields that Part Edit can change, each with its rule. */
export const editableFieldsSchema = z.object({
  name: textField('Name'),
  partNumber: textField('Part number', LIMITS.partNumberLength),
  material: optionalTextField('Material').nullable(),
  quantity: wholeNumberField('Quantity', 1, LIMITS.partQuantity),
  classification: classificationSchema,
  priority: wholeNumberField('Priority', 1, 4),
  blocked: z.boolean(),
  designerId: idField.nullable(),
  fabricatorId: idField.nullable(),
});

/** Part numbers are unique on a robot whatever their letter case. */
export const partNumberKey = (partNumber: string): string => partNumber.toLowerCase();

export const byPartNumber = (a: Part, b: Part): number => naturalOrder.compare(a.partNumber, b.partNumber);

/** "Deburr on 26-INT-003" */
export const describeStep = (stepName: string, partNumber: string): string => `${stepName} on ${partNumber}`;
