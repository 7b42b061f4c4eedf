import { addIndex, mayReferTo, ownedBy, primaryKey, required, teamTable, type Schema } from './columns';

export async function createInventory(schema: Schema): Promise<void> {
  await teamTable(schema, 'inventoryItems')
    .addColumn('id', 'text', primaryKey)
    .addColumn('catalogItemId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('onHand', 'integer', required)
    .addUniqueConstraint('inventoryItems_catalogItem', ['teamId', 'catalogItemId'])
    .execute();

  await teamTable(schema, 'bins')
    .addColumn('id', 'text', primaryKey)
    .addColumn('robotId', 'text', mayReferTo('robots'))
    .addColumn('label', 'text', required)
    .addColumn('position', 'integer', required)
    .execute();

  await teamTable(schema, 'binStock')
    .addColumn('inventoryItemId', 'text', ownedBy('inventoryItems'))
    .addColumn('binId', 'text', ownedBy('bins'))
    .addColumn('qty', 'integer', required)
    .addPrimaryKeyConstraint('binStock_key', ['inventoryItemId', 'binId'])
    .execute();

  await teamTable(schema, 'reservations')
    .addColumn('inventoryItemId', 'text', ownedBy('inventoryItems'))
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('qty', 'integer', required)
    .addPrimaryKeyConstraint('reservations_key', ['inventoryItemId', 'robotId'])
    .execute();

  await teamTable(schema, 'stockAdjustments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('inventoryItemId', 'text', ownedBy('inventoryItems'))
    .addColumn('delta', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('binId', 'text', mayReferTo('bins'))
    .addColumn('robotId', 'text', mayReferTo('robots'))
    .addColumn('userId', 'text', mayReferTo('users'))
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(schema, 'stockAdjustments', 'inventoryItemId', 'at');

  await teamTable(schema, 'catalogItems')
    .addColumn('id', 'text', required)
    .addColumn('vendor', 'text', required)
    .addColumn('sku', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('packSize', 'integer', required)
    .addColumn('priceCents', 'integer')
    .addColumn('priceYear', 'integer')
    .addColumn('url', 'text')
    .addPrimaryKeyConstraint('catalogItems_key', ['teamId', 'id'])
    .execute();

  await teamTable(schema, 'partCatalogLinks')
    .addColumn('partId', 'text', (column) => ownedBy('parts')(column).primaryKey())
    .addColumn('catalogItemId', 'text')
    .addColumn('linkType', 'text', required)
    .addColumn('confirmed', 'integer', required)
    .execute();

  for (const table of ['bins', 'binStock', 'reservations', 'partCatalogLinks']) {
    await addIndex(schema, table, 'teamId');
  }
}
