import type { CountedItem, InventoryItem } from '@/domain/inventory/inventory';
import { figuresOf, partsToSource, requirementsOf } from '@/domain/inventory/toBuy';
import type { Db } from '@/server/core/db/tables';
import { loadCatalogLinks } from '../catalog/load';
import { loadRobots } from '../robots/load';

/** A function that adds required, reserved and to buy to any of this team's items. */
export async function loadItemCounter(db: Db, teamId: string): Promise<(item: InventoryItem) => CountedItem> {
  const rows = await db
    .selectFrom('parts')
    .select(['id', 'robotId', 'quantity', 'classification', 'removedFromCad'])
    .where('teamId', '=', teamId)
    .execute();
  const parts = rows.map((row) => ({ ...row, removedFromCad: row.removedFromCad === 1 }));
  const links = await loadCatalogLinks(db, { teamId });
  const requirements = requirementsOf(
    partsToSource(parts, await loadRobots(db, { teamId })),
    new Map(links.map((link) => [link.id, link])),
  );
  return (item) => ({ ...item, ...figuresOf(item, requirements) });
}
