import { isBought } from '@/domain/inventory/toBuy';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { editedFieldsOf } from '../parts/cadFields';
import type { PartRow } from '../parts/load';
import { replaceLinks, type NewLink } from './links';
import { loadCatalog } from './load';
import { createMatcher } from './matcher';

/** Matches the team's bought parts to the catalog.  */
export async function autoLinkParts(tx: TeamTransaction): Promise<void> {
  const { db, teamId } = tx;
  const parts = await db
    .selectFrom('parts')
    .leftJoin('partCatalogLinks', 'partId', 'id')
    .select([
      'id',
      'name',
      'partNumber',
      'cadPartId',
      'cadPartNumber',
      'editedFields',
      'vendor',
      'classification',
      'catalogItemId',
    ])
    .where('parts.teamId', '=', teamId)
    .where('removedFromCad', '=', 0)
    // A link that a person made, confirmed or removed is theirs to change.
    .where((row) =>
      row.or([
        row('confirmed', '=', 0),
        row.and([row('confirmed', 'is', null), row('classification', '!=', 'custom')]),
      ]),
    )
    .execute();
  if (parts.length === 0) return;

  const match = createMatcher([...(await loadCatalog(db, { teamId })).values()]);
  const changes = new Map<string, NewLink | null>();
  for (const part of parts) {
    const item = isBought(part) ? match({ ...part, numbers: numbersOf(part) }) : undefined;
    if ((item?.id ?? null) === part.catalogItemId) continue;
    changes.set(part.id, item ? { catalogItemId: item.id, linkType: 'auto', confirmed: 0 } : null);
  }
  await replaceLinks(tx, changes);
}

/** A number that a sync made up to be unique is no SKU, even where it looks like one. */
function numbersOf(
  part: Pick<PartRow, 'partNumber' | 'cadPartId' | 'cadPartNumber' | 'editedFields'>,
): string[] {
  const isTyped = part.cadPartId === null || editedFieldsOf(part).includes('partNumber');
  return [isTyped ? part.partNumber : null, part.cadPartNumber].filter((number) => number !== null);
}
