import type { CatalogItem } from '@/domain/inventory/catalog';
import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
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
}
