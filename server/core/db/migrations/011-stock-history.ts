import { sql, type Kysely } from 'kysely';
import { addIndex, mayReferTo, ownedBy, required, startsAtZero, teamTable } from './columns';

type Row = Record<string, string | number | null>;
type Before = Record<
  'takenStock' | 'stockAdjustments' | 'inventoryItems' | 'partCatalogLinks' | 'parts',
  Row
>;

/** Counts what was taken for each robot, and lets a part be matched to an item that has no listing. */
export async function migrateStockHistory(db: Kysely<Before>): Promise<void> {
  const { schema } = db;
  await teamTable(schema, 'takenStock')
    .addColumn('inventoryItemId', 'text', ownedBy('inventoryItems'))
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('qty', 'integer', required)
    .addPrimaryKeyConstraint('takenStock_key', ['inventoryItemId', 'robotId'])
    .execute();
  await addIndex(schema, 'takenStock', 'teamId');

  const items = schema.alterTable('inventoryItems');
  await items.addColumn('hidden', 'integer', startsAtZero).execute();
  await items.addColumn('mergedInto', 'text').execute();
  const links = schema.alterTable('partCatalogLinks');
  await links.addColumn('inventoryItemId', 'text', mayReferTo('inventoryItems')).execute();
  await links.addColumn('matchedAs', 'text').execute();
  await addIndex(schema, 'partCatalogLinks', 'inventoryItemId');
  await schema.alterTable('stockAdjustments').addColumn('bins', 'text').execute();

  const key = ['teamId', 'inventoryItemId', 'robotId'] as const;
  const takes = db
    .selectFrom('stockAdjustments')
    .select([...key, sql`-sum("delta")`.as('qty')])
    .where('delta', '<', 0)
    .where('robotId', 'is not', null)
    .groupBy(key);
  await db
    .insertInto('takenStock')
    .columns([...key, 'qty'])
    .expression(takes)
    .execute();

  // Stock that was kept under an unmatched part's name starts to count. Of twins, the fuller one does.
  await sql`
    insert into "partCatalogLinks" ("partId", "teamId", "linkType", "confirmed", "inventoryItemId")
    select "partId", "teamId", 'auto', 0, "itemId" from (
      select "parts"."id" as "partId", "parts"."teamId", "items"."id" as "itemId",
        row_number() over (partition by "parts"."id" order by "items"."onHand" desc, "items"."id") as "place"
      from "parts" join "inventoryItems" as "items"
        on "items"."teamId" = "parts"."teamId" and lower("items"."name") = lower("parts"."name")
      where "items"."catalogItemId" is null and "parts"."classification" <> 'custom'
        and "parts"."id" not in (select "partId" from "partCatalogLinks")
    ) as "named" where "place" = 1
  `.execute(db);
  await recordWhatWasMatched(db);
}

/** An automatic link stays with its stock until the part's name or numbers differ from these. */
async function recordWhatWasMatched(db: Kysely<Before>): Promise<void> {
  const parts = await db
    .selectFrom('parts')
    .select(['id', 'name', 'partNumber', 'cadPartId', 'cadPartNumber', 'editedFields'])
    .where('id', 'in', db.selectFrom('partCatalogLinks').select('partId').where('confirmed', '=', 0))
    .execute();
  for (const { id, name, partNumber, cadPartId, cadPartNumber, editedFields } of parts) {
    const isTyped = cadPartId === null || String(editedFields).includes('"partNumber"');
    const labels = [name, isTyped ? partNumber : null, cadPartNumber].filter((label) => label !== null);
    await db
      .updateTable('partCatalogLinks')
      .set({ matchedAs: JSON.stringify(labels) })
      .where('partId', '=', id)
      .execute();
  }
}
