import { addIndex, ownedBy, primaryKey, required, startsAtZero, teamTable, type Schema } from './columns';

export async function createCad(schema: Schema): Promise<void> {
  await teamTable(schema, 'cadLinks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('url', 'text')
    .addColumn('documentId', 'text')
    .addColumn('workspaceId', 'text')
    .addColumn('elementId', 'text')
    .addColumn('looseSubsystem', 'text')
    .addColumn('fingerprint', 'text')
    .addColumn('partCount', 'integer', startsAtZero)
    .addColumn('lastSyncAt', 'text')
    .addColumn('lastSyncStatus', 'text', required)
    .addColumn('lastSyncError', 'text')
    .addColumn('lastSyncResult', 'text')
    .addColumn('matchesLinkId', 'text')
    .addColumn('syncId', 'text')
    .addColumn('leaseUntil', 'text')
    .execute();
  await addIndex(schema, 'cadLinks', 'teamId');
  await addIndex(schema, 'cadLinks', 'leaseUntil');

  await schema
    .createTable('cadShares')
    .addColumn('linkId', 'text', ownedBy('cadLinks'))
    .addColumn('partId', 'text', ownedBy('parts'))
    .addColumn('present', 'integer', required)
    .addColumn('listing', 'text', required)
    .addPrimaryKeyConstraint('cadShares_key', ['linkId', 'partId'])
    .execute();
  await addIndex(schema, 'cadShares', 'partId');

  await teamTable(schema, 'cadKeys')
    .addColumn('sealed', 'text', required)
    .addColumn('savedBy', 'text', ownedBy('users'))
    .addColumn('savedAt', 'text', required)
    .addColumn('pausedUntil', 'text')
    .addPrimaryKeyConstraint('cadKeys_key', ['teamId'])
    .execute();

  await teamTable(schema, 'cadCalls')
    .addColumn('day', 'text', required)
    .addColumn('calls', 'integer', required)
    .addPrimaryKeyConstraint('cadCalls_key', ['teamId', 'day'])
    .execute();

  await schema
    .createTable('cadMedia')
    .addColumn('mediaId', 'text', ownedBy('media'))
    .addColumn('partId', 'text', ownedBy('parts'))
    .addColumn('kind', 'text', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('cadMedia_key', ['mediaId'])
    .execute();
  await addIndex(schema, 'cadMedia', 'partId');

  await teamTable(schema, 'cadExportFailures')
    .addColumn('partId', 'text', ownedBy('parts'))
    .addColumn('kind', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('retryAt', 'text', required)
    .addPrimaryKeyConstraint('cadExportFailures_key', ['partId', 'kind'])
    .execute();

  await teamTable(schema, 'cadThumbnailTries')
    .addColumn('partId', 'text', ownedBy('parts'))
    .addColumn('source', 'text', required)
    .addColumn('triedAt', 'text', required)
    .addPrimaryKeyConstraint('cadThumbnailTries_key', ['partId'])
    .execute();
}
