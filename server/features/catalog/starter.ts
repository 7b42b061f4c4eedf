import type { CatalogItem } from '@/domain/inventory/catalog';
import { catalogItemId } from './identity';
import starterList from './starterList.json';

export const STARTER_ITEMS: ReadonlyMap<string, CatalogItem> = new Map(
  starterList.items.map((facts) => {
    const id = catalogItemId(facts);
    return [id, { ...facts, id, builtIn: true }];
  }),
);
