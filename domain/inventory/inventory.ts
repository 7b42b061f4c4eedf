import { z } from 'zod';
import { naturalOrder } from '../common/collections';
import { idField, textField, wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';

export const UNSORTED_BIN = 'Unsorted';

export const binSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  robotId: z.string().nullable(),
  label: z.string(),
  /** The order in which takes draw on bins. Unsorted is 0. */
  position: z.number(),
});
export type Bin = z.infer<typeof binSchema>;

export const inventoryItemSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  catalogItemId: z.string().nullable(),
  name: z.string(),
  onHand: z.number(),
  stock: z.array(z.object({ binId: z.string(), qty: z.number() })),
  reservations: z.array(z.object({ robotId: z.string(), qty: z.number() })),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const newInventoryItemSchema = z.object({ name: textField('Item name') });

export const itemFiguresSchema = z.object({ required: z.number(), reserved: z.number(), toBuy: z.number() });
export type ItemFigures = z.infer<typeof itemFiguresSchema>;

export const countedItemSchema = inventoryItemSchema.extend(itemFiguresSchema.shape);
export type CountedItem = z.infer<typeof countedItemSchema>;

export const newBinSchema = z.object({ label: textField('Bin label'), robotId: idField.nullish() });
export type NewBin = z.infer<typeof newBinSchema>;

export const stockQuantityField = wholeNumberField('Quantity', 1, LIMITS.stockQuantity);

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

/** The robot's whole reservation; 0 releases it. */
export const reservationSchema = z.object({ qty: wholeNumberField('Quantity', 0, LIMITS.stockQuantity) });

export const binMoveSchema = z
  .object({
    fromBinId: z.guid('Choose the bin to take from.'),
    toBinId: z.guid('Choose the bin to put them in.'),
    qty: stockQuantityField,
  })
  .refine((move) => move.fromBinId !== move.toBinId, { path: ['toBinId'], error: 'Choose a different bin.' });
export type BinMove = z.infer<typeof binMoveSchema>;

/** How many adjustments one read of an item's history returns. */
export const HISTORY_PAGE = 50;

export const stockAdjustmentSchema = z.object({
  id: z.string(),
  delta: z.number(),
  reason: z.string(),
  binId: z.string().nullable(),
  robotId: z.string().nullable(),
  userId: z.string().nullable(),
  at: z.string(),
});
export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;

export const stockHistorySchema = z.object({
  adjustments: z.array(stockAdjustmentSchema),
  more: z.boolean(),
});
export type StockHistory = z.infer<typeof stockHistorySchema>;

export const byName = (a: { name: string }, b: { name: string }): number =>
  naturalOrder.compare(a.name, b.name);
