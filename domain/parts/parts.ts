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

/** One change to a step's pieces: a mark, a count up or down, or a mentor's remake. */
export const pieceCountSchema = z.object({
  /** The `clientId` of the write that made it. */
  id: z.string(),
  userId: z.string().nullable(),
  pieces: z.number(),
  at: z.string(),
  remake: z.boolean().optional(),
});
export type PieceCount = z.infer<typeof pieceCountSchema>;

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
  /** How many times the step has stopped being done, or been remade. */
  undoCount: z.number().default(0),
  /** Pieces finished, up to the part's quantity. The step is done when they reach it. */
  made: z.number().default(0),
  /** Oldest first. `made` and the four fields about being done all follow from these. */
  counts: z.array(pieceCountSchema).default([]),
  /** Set from when someone took another's work back, until the step is done again. */
  sentBack: z
    .object({ by: z.string().nullable(), at: z.string(), reason: z.string().nullable() })
    .nullable()
    .default(null),
});
export type Step = z.infer<typeof stepSchema>;

export const noteSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** A problem shows on the part's rows until it is resolved. */
  problem: z.boolean(),
  authorId: z.string(),
  at: z.string(),
  resolvedAt: z.string().nullable(),
  /** Set where it asks a mentor to undo this mark. Undoing the mark resolves it. */
  undoOf: z.object({ stepId: z.string(), completionId: z.string() }).nullable().default(null),
});
export type Note = z.infer<typeof noteSchema>;

/** `field` is name, material, description, length or drawing. A drawing has no values. */
export const designChangeSchema = z.object({
  field: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type DesignChange = z.infer<typeof designChangeSchema>;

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
  /** From the part's configuration in CAD, or its BOM's length column. */
  lengthInches: z.number().nullable().default(null),
  quantity: z.number(),
  classification: classificationSchema.catch('custom'),
  priority: z.number(),
  blocked: z.boolean(),
  blockedReason: z.string().nullable().default(null),
  status: z.enum(PART_STATUSES).catch('in_progress'),
  designerId: z.string().nullable(),
  fabricatorId: z.string().nullable(),
  thumbnailKey: z.string().nullable(),
  drawingKey: z.string().nullable(),
  cadFileKey: z.string().nullable(),
  /** A picture of each of the drawing's pages, once they have been drawn. */
  drawingPageKeys: z.array(z.string()).default([]),
  /** Changes only when a different drawing is stored, and outlasts the drawing's removal. */
  drawingVersion: z.string().nullable().default(null),
  cadFileFormat: z.string().nullable().default(null),
  /** The kinds of file whose copy from cloud CAD may be out of date. */
  outdatedFiles: z.array(z.string()).default([]),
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
  notes: z.array(noteSchema).default([]),
  changedSinceWork: z.array(designChangeSchema).default([]),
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
  blockedReason: optionalTextField('The reason').nullable(),
  designerId: idField.nullable(),
  fabricatorId: idField.nullable(),
});

/** Part numbers are unique on a robot whatever their letter case. */
export const partNumberKey = (partNumber: string): string => partNumber.toLowerCase();

export const byPartNumber = (a: Part, b: Part): number => naturalOrder.compare(a.partNumber, b.partNumber);

/** "Deburr on 26-INT-003" */
export const describeStep = (stepName: string, partNumber: string): string => `${stepName} on ${partNumber}`;
