export interface InventoryTables {
  inventoryItems: { id: string; teamId: string; catalogItemId: string | null; name: string; onHand: number };
  bins: { id: string; teamId: string; robotId: string | null; label: string; position: number };
  binStock: { teamId: string; binId: string; inventoryItemId: string; qty: number };
  reservations: { teamId: string; inventoryItemId: string; robotId: string; qty: number };
  stockAdjustments: {
    id: string;
    teamId: string;
    inventoryItemId: string;
    delta: number;
    reason: string;
    userId: string | null;
    at: string;
  };
  partCatalogLinks: {
    partId: string;
    teamId: string;
    catalogItemId: string;
    linkType: 'auto' | 'manual';
    confirmed: 0 | 1;
  };
}
