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

const inBinsSchema = z.array(z.object({ binId: z.string(), qty: z.number() }));
const byRobotSchema = z.array(z.object({ robotId: z.string(), qty: z.number() }));

export const inventoryItemSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  catalogItemId: z.string().nullable(),
  name: z.string(),
  onHand: z.number(),
  stock: inBinsSchema,
  reservations: byRobotSchema,
  /** What was taken from stock for each robot, and not put back. */
  taken: byRobotSchema.default([]),
  /** The parts matched to an item with no listing. An item with one has the parts that are linked to that. */
  matchedPartIds: z.array(z.string()).default([]),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const newInventoryItemSchema = z.object({ name: textField('Item name') });

const robotFiguresSchema = z.object({
  robotId: z.string(),
  required: z.number(),
  received: z.number(),
  taken: z.number(),
  reserved: z.number(),
  needed: z.number(),
  held: z.number(),
});
export type RobotFigures = z.infer<typeof robotFiguresSchema>;

const cutListSchema = z.object({ pieces: z.number(), inches: z.number(), barInches: z.number() });
export type CutList = z.infer<typeof cutListSchema>;

/** In the item's own unit, which is a bar where parts are cut from it. */
export const itemFiguresSchema = z.object({
  required: z.number(),
  reserved: z.number(),
  /** What is required, and neither Received nor taken for its robot. */
  needed: z.number().default(0),
  /** Stock that is spoken for, and so can't meet what is needed. */
  held: z.number().default(0),
  toBuy: z.number(),
  robots: z.array(robotFiguresSchema).default([]),
  /** The pieces still to cut from this item. */
  cutList: cutListSchema.nullable().default(null),
});
export type ItemFigures = z.infer<typeof itemFiguresSchema>;

/** Something to buy that has no inventory item. */
export const unmatchedNeedSchema = z.object({
  name: z.string(),
  partNumber: z.string(),
  vendor: z.string().nullable(),
  partIds: z.array(z.string()),
  toBuy: z.number(),
});
export type UnmatchedNeed = z.infer<typeof unmatchedNeedSchema>;

export const countedItemSchema = inventoryItemSchema.extend(itemFiguresSchema.shape);
export type CountedItem = z.infer<typeof countedItemSchema>;

export const newBinSchema = z.object({ label: textField('Bin label'), robotId: idField.nullish() });
export type NewBin = z.infer<typeof newBinSchema>;

/** `expected` is what the author saw. */
export const itemEditSchema = newInventoryItemSchema.extend({
  expected: z.object({ name: z.string() }).partial().optional(),
});
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const binEditSchema = newBinSchema.partial().extend({
  expected: binSchema.pick({ label: true, robotId: true }).partial().optional(),
});
export type BinEdit = z.infer<typeof binEditSchema>;

/** Unsorted, which every team has, takes in the stock of a bin that is removed. */
export const isUnsorted = ({ position }: Bin): boolean => position === 0;

export const stockQuantityField = wholeNumberField('Quantity', 1, LIMITS.stockQuantity);

const deltaField = wholeNumberField('The change', -LIMITS.stockQuantity, LIMITS.stockQuantity).refine(
  (delta) => delta !== 0,
  'The change can’t be 0.',
);

export const stockChangeSchema = z.object({
  inventoryItemId: idField,
  delta: deltaField,
  reason: textField('Reason'),
  binId: idField.nullish(),
  robotId: idField.nullish(),
  /** This addition comes back off that robot, which then needs it again. */
  putBack: z.boolean().optional(),
});
export type StockChange = z.infer<typeof stockChangeSchema>;

/** The robot's whole reservation; 0 releases it. */
export const reservationSchema = z.object({ qty: wholeNumberField('Quantity', 0, LIMITS.stockQuantity) });

/** A change rather than a total, so that two made at once both count. */
export const reservationChangeSchema = z.object({ robotId: z.guid('Choose a robot.'), delta: deltaField });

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
  /** 0 for what changes no total, such as a move or a reservation. `reason` then says what happened. */
  delta: z.number(),
  reason: z.string(),
  /** Null where it wasn't just one. */
  binId: z.string().nullable(),
  /** How many went into or came out of each bin. */
  bins: inBinsSchema.default([]),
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
