import type { Generated } from 'kysely';
import type { StockAdjustment } from '@/domain/inventory/inventory';
import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
    inventoryItems: {
      id: string;
      teamId: string;
      catalogItemId: string | null;
      name: string;
      onHand: number;
      /** Off the list, for having no stock and no use. The row stays for a queued write that names it. */
      hidden: Generated<Flag>;
      mergedInto: string | null;
    };
    bins: { id: string; teamId: string; robotId: string | null; label: string; position: number };
    binStock: { teamId: string; binId: string; inventoryItemId: string; qty: number };
    reservations: { teamId: string; inventoryItemId: string; robotId: string; qty: number };
    takenStock: { teamId: string; inventoryItemId: string; robotId: string; qty: number };
    /** An item's history. `bins` is JSON, and null in rows from before it was kept. */
    stockAdjustments: Omit<StockAdjustment, 'bins'> & {
      teamId: string;
      inventoryItemId: string;
      bins: string | null;
    };
  }
}
