import type { StockAdjustment } from '@/domain/inventory/inventory';

declare module '@/server/core/db/tables' {
  interface Tables {
    inventoryItems: {
      id: string;
      teamId: string;
      catalogItemId: string | null;
      name: string;
      onHand: number;
    };
    bins: { id: string; teamId: string; robotId: string | null; label: string; position: number };
    binStock: { teamId: string; binId: string; inventoryItemId: string; qty: number };
    reservations: { teamId: string; inventoryItemId: string; robotId: string; qty: number };
    stockAdjustments: StockAdjustment & { teamId: string; inventoryItemId: string };
  }
}
