import type { CollectionName, RecordOf } from '@/domain/api/changes';
import { loadCadLinks } from '@/server/features/cad/load';
import { loadCatalogLinks, loadStockedCatalogItems } from '@/server/features/catalog/load';
import { loadBins, loadInventoryItems } from '@/server/features/inventory/load';
import { loadMachines } from '@/server/features/machines/load';
import { loadParts } from '@/server/features/parts/load';
import { loadRobots, loadSubsystems } from '@/server/features/robots/load';
import { loadMembers } from '@/server/features/teams/load';
import type { Scope } from '../db/scope';
import type { Db } from '../db/tables';

/** What these return goes to devices as it is, so each selects only its schema's fields. */
export const LOADERS: { [Name in CollectionName]: (db: Db, scope: Scope) => Promise<RecordOf<Name>[]> } = {
  members: loadMembers,
  robots: loadRobots,
  subsystems: loadSubsystems,
  machines: loadMachines,
  parts: loadParts,
  cadLinks: loadCadLinks,
  inventoryItems: loadInventoryItems,
  bins: loadBins,
  catalogItems: loadStockedCatalogItems,
  catalogLinks: loadCatalogLinks,
};
