import { z } from 'zod';
import { textField } from './fields';

export const UNSORTED_BIN = 'Unsorted';

export const binSchema = z.object({
  id: z.string(),
  robotId: z.string().nullable(),
  label: z.string(),
  /** The order in which takes draw on bins. Unsorted is 0. */
  position: z.number(),
});
export type Bin = z.infer<typeof binSchema>;

export const inventoryItemSchema = z.object({
  id: z.string(),
  catalogItemId: z.string().nullable(),
  name: z.string(),
  onHand: z.number(),
  stock: z.array(z.object({ binId: z.string(), qty: z.number() })),
  reservations: z.array(z.object({ robotId: z.string(), qty: z.number() })),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const newInventoryItemSchema = z.object({ name: textField('Item name') });
