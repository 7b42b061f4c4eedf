import type { CollectionName, RecordOf } from '@/domain/changes';
import { loadCadLinks } from '../cad/load';
import { loadCatalogLinks, loadStockedCatalogItems } from '../catalog/load';
import type { Scope } from '../db/scope';
import type { Db } from '../db/tables';
import { loadBins, loadInventoryItems } from '../inventory/load';
import { loadMachines } from '../machines/load';
import { loadParts } from '../parts/load';
import { loadRobots, loadSubsystems } from '../robots/load';
import { loadMembers } from '../teams/load';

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
