import { addIndex, ownedBy, primaryKey, required, teamTable, type Schema } from './columns';

export async function createCad(schema: Schema): Promise<void> {
  await teamTable(schema, 'cadLinks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('name', 'text', required)
    .addColumn('documentId', 'text')
    .addColumn('workspaceId', 'text')
    .addColumn('elementId', 'text')
    .addColumn('lastSyncAt', 'text')
    .addColumn('lastSyncStatus', 'text', required)
    .addColumn('lastSyncError', 'text')
    .execute();
  await addIndex(schema, 'cadLinks', 'teamId');
}
