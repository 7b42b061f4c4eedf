import type { CatalogItem } from '@/domain/inventory/catalog';
import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
    /** A team's own rows. An id comes from vendor and SKU, so it is unique only within the team. */
    catalogItems: Omit<CatalogItem, 'builtIn'> & { teamId: string };
    partCatalogLinks: {
      partId: string;
      teamId: string;
      catalogItemId: string | null;
      /** An item with no listing. With neither id, a person has unlinked the part, and auto-linking keeps away. */
      inventoryItemId: string | null;
      /** The part's name and numbers when it was auto-linked. */
      matchedAs: string | null;
      linkType: 'auto' | 'manual';
      confirmed: Flag;
    };
  }
}
