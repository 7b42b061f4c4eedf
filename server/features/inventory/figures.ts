import { demandOf, partsToSource, type Demand } from '@/domain/inventory/demand';
import type { CountedItem, InventoryItem } from '@/domain/inventory/inventory';
import { figuresOf } from '@/domain/inventory/toBuy';
import { groupBy } from '@/domain/common/collections';
import type { Db } from '@/server/core/db/tables';
import { loadCatalog, loadCatalogLinks } from '../catalog/load';
import { loadRobots } from '../robots/load';

/** What the team's robots ask of these items. Parts that are matched to any other item count as unmatched. */
export async function loadDemand(db: Db, teamId: string, items: readonly InventoryItem[]): Promise<Demand> {
  const bought = db
    .selectFrom('parts')
    .where('parts.teamId', '=', teamId)
    .where('classification', '!=', 'custom');
  const rows = await bought
    .select(['id', 'robotId', 'quantity', 'classification', 'removedFromCad'])
    .select(['name', 'description', 'lengthInches', 'partNumber', 'cadPartNumber', 'vendor'])
    .orderBy('partNumberKey')
    .execute();
  const steps = groupBy(
    await bought
      .innerJoin('steps', 'steps.partId', 'parts.id')
      .select(['steps.partId', 'steps.name', 'steps.made', 'steps.completionId'])
      .where('steps.removedAt', 'is', null)
      .execute(),
    ({ partId }) => partId,
  );
  const parts = rows.map((row) => ({
    ...row,
    removedFromCad: row.removedFromCad === 1,
    steps: steps.get(row.id) ?? [],
  }));
  return demandOf(partsToSource(parts, await loadRobots(db, { teamId })), {
    items,
    links: await loadCatalogLinks(db, { teamId }),
    listings: await loadCatalog(db, {
      teamId,
      ids: items.flatMap(({ catalogItemId }) => catalogItemId ?? []),
    }),
  });
}

export async function withFigures(
  { db, teamId }: { db: Db; teamId: string },
  item: InventoryItem,
): Promise<CountedItem> {
  return { ...item, ...figuresOf(item, await loadDemand(db, teamId, [item])) };
}
