import type { Feature } from '@/server/core/features';
import { adjustStockHandler } from './adjustStock';
import { addUnsortedBin, clearRobot } from './bins';
import { loadBins, loadInventoryItems } from './load';
import { followListings } from './relist';
import { inventoryRoutes } from './routes';
import { followMatches } from './shelf';

export const inventoryFeature: Feature = {
  routes: inventoryRoutes,
  collections: {
    inventoryItems: {
      load: loadInventoryItems,
      madeFrom: [
        { table: 'inventoryItems', recordId: 'id' },
        { table: 'binStock', recordId: 'inventoryItemId' },
        { table: 'reservations', recordId: 'inventoryItemId' },
        { table: 'takenStock', recordId: 'inventoryItemId' },
        { table: 'partCatalogLinks', recordId: 'inventoryItemId' },
      ],
    },
    bins: { load: loadBins, madeFrom: [{ table: 'bins', recordId: 'id' }] },
  },
  writes: [adjustStockHandler],
  on: {
    teamCreated: addUnsortedBin,
    matchesChanged: followMatches,
    listingsChanged: followListings,
    robotDeleting: (tx, { robotId }) => clearRobot(tx, robotId),
  },
};
