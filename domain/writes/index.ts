import { z } from 'zod';
import { changesSchema } from '../api/changes';
import { idField, textField, timeField, wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';

const tap = z.object({ clientId: idField, tappedAt: timeField });

const completeStepSchema = tap.extend({
  type: z.literal('completeStep'),
  stepId: idField,
  /** How many times the step had been undone when this device last heard from the server. */
  undoCount: z.number().int().min(0).max(1_000_000).optional(),
  /** This device's own undos of the step that `undoCount` doesn't count yet. */
  queuedUndoIds: z.array(idField).optional(),
});

const undoStepSchema = tap.extend({
  type: z.literal('undoStep'),
  stepId: idField,
  completionId: idField,
  /** The time between the two taps, when both were made on this device. */
  elapsedMs: z.number().min(0).optional(),
});

export const stockChangeSchema = z.object({
  inventoryItemId: idField,
  delta: wholeNumberField('The change', -LIMITS.stockQuantity, LIMITS.stockQuantity).refine(
    (delta) => delta !== 0,
    'The change can’t be 0.',
  ),
  reason: textField('Reason'),
  binId: idField.nullish(),
  robotId: idField.nullish(),
});
export type StockChange = z.infer<typeof stockChangeSchema>;

const adjustStockSchema = tap.extend({ type: z.literal('adjustStock'), ...stockChangeSchema.shape });

export const writeSchema = z.discriminatedUnion('type', [
  completeStepSchema,
  undoStepSchema,
  adjustStockSchema,
]);
export type Write = z.infer<typeof writeSchema>;
export type CompleteStep = z.infer<typeof completeStepSchema>;
export type UndoStep = z.infer<typeof undoStepSchema>;
export type AdjustStock = z.infer<typeof adjustStockSchema>;

export const writeBatchSchema = z.object({
  sentAt: timeField,
  since: z.string().nullish(),
  /** An IANA name, for the times in messages. */
  timeZone: z.string().max(100).optional(),
  // Each write is validated on its own, so that a bad one doesn't hold up the rest.
  writes: z
    .array(z.unknown())
    .max(LIMITS.writesPerRequest, `Send up to ${LIMITS.writesPerRequest} writes per request.`),
});
export type WriteBatch = z.infer<typeof writeBatchSchema>;

export const writeResultSchema = z.object({
  clientId: z.string(),
  status: z.literal([200, 403, 404, 409, 422]),
  message: z.string().optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

export const writeReplySchema = z.object({ results: z.array(writeResultSchema), changes: changesSchema });
export type WriteReply = z.infer<typeof writeReplySchema>;

/** Device clocks are wrong, but the gap between a tap and its sending is right. */
export function dateWrite(tappedAt: string, sentAt: string, now: Date): Date {
  const waitedMs = Math.max(0, Date.parse(sentAt) - Date.parse(tappedAt));
  return new Date(Math.max(0, now.getTime() - waitedMs));
}
