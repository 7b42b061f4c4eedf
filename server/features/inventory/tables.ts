import type { CatalogItem } from '@/domain/inventory/catalog';
import type { StockAdjustment } from '@/domain/inventory/inventory';
import type { Flag } from '@/server/core/db/tables';

export interface InventoryTables {
  inventoryItems: { id: string; teamId: string; catalogItemId: string | null; name: string; onHand: number };
  bins: { id: string; teamId: string; robotId: string | null; label: string; position: number };
  binStock: { teamId: string; binId: string; inventoryItemId: string; qty: number };
  reservations: { teamId: string; inventoryItemId: string; robotId: string; qty: number };
  stockAdjustments: StockAdjustment & { teamId: string; inventoryItemId: string };
  /** A team's own rows. An id comes from vendor and SKU, so it is unique only within the team. */
  catalogItems: Omit<CatalogItem, 'builtIn'> & { teamId: string };
  partCatalogLinks: {
    partId: string;
    teamId: string;
    /** Null once a person has unlinked the part, which keeps auto-linking away from it. */
    catalogItemId: string | null;
    linkType: 'auto' | 'manual';
    confirmed: Flag;
  };
}
