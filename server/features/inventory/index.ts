import type { Feature } from '@/server/core/features';
import { adjustStockHandler } from './adjustStock';
import { addUnsortedBin } from './bins';
import { loadBins, loadInventoryItems } from './load';
import { inventoryRoutes } from './routes';

export const inventoryFeature: Feature = {
  routes: inventoryRoutes,
  collections: {
    inventoryItems: {
      load: loadInventoryItems,
      madeFrom: [
        { table: 'inventoryItems', recordId: 'id' },
        { table: 'binStock', recordId: 'inventoryItemId' },
        { table: 'reservations', recordId: 'inventoryItemId' },
      ],
    },
    bins: { load: loadBins, madeFrom: [{ table: 'bins', recordId: 'id' }] },
  },
  writes: [adjustStockHandler],
  on: { teamCreated: addUnsortedBin },
};
