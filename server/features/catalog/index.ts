import { sql } from 'kysely';
import type { CatalogItem } from '@/domain/inventory/catalog';
import type { Feature } from '@/server/core/features';
import { autoLinkParts } from './autoLink';
import { forgetLinks, type MatchCause, type MatchChange } from './links';
import { loadCatalogLinks, loadStockedCatalogItems } from './load';
import { catalogRoutes } from './routes';

declare module '@/server/core/features' {
  interface TeamEvents {
    matchesChanged: { changes: MatchChange[]; cause: MatchCause };
    /** `after` may have a new id, and is null for a listing that was removed. */
    listingsChanged: { updates: { before: CatalogItem; after: CatalogItem | null }[] };
  }
}

/** Devices copy only the listings that the inventory holds, so a change to any other is no news to them. */
const ID_IF_STOCKED = sql<string | null>`(
  select "catalogItemId" from "inventoryItems"
  where "inventoryItems"."teamId" = "catalogItems"."teamId" and "catalogItemId" = "catalogItems"."id"
)`;

export const catalogFeature: Feature = {
  routes: catalogRoutes,
  collections: {
    catalogItems: {
      load: loadStockedCatalogItems,
      madeFrom: [
        { table: 'inventoryItems', recordId: 'catalogItemId', onlySetting: 'hidden' },
        { table: 'catalogItems', recordId: ID_IF_STOCKED },
      ],
    },
    catalogLinks: {
      load: loadCatalogLinks,
      madeFrom: [{ table: 'partCatalogLinks', recordId: 'partId' }],
      robotId: sql<string>`(select "robotId" from "parts" where "parts"."id" = "partId")`,
    },
  },
  on: {
    partsRelabelled: (tx) => autoLinkParts(tx),
    partsDeleting: (tx, { partIds }) => forgetLinks(tx, partIds),
  },
};
