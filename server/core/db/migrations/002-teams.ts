import { addIndex, mayReferTo, ownedBy, primaryKey, required, teamTable, type Schema } from './columns';

export async function createTeams(schema: Schema): Promise<void> {
  await schema
    .createTable('teams')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('joinCode', 'text', (column) => column.notNull().unique())
    .addColumn('version', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await teamTable(schema, 'memberships')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('role', 'text', required)
    .addColumn('joinedAt', 'text', required)
    .addPrimaryKeyConstraint('memberships_key', ['teamId', 'userId'])
    .execute();
  await addIndex(schema, 'memberships', 'userId');

  await teamTable(schema, 'joinRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(schema, 'joinRequests', 'teamId');
  await addIndex(schema, 'joinRequests', 'userId');

  await teamTable(schema, 'invites')
    .addColumn('id', 'text', primaryKey)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('createdBy', 'text', mayReferTo('users'))
    .addColumn('expiresAt', 'text', required)
    .addColumn('usedBy', 'text', mayReferTo('users'))
    .addColumn('usedAt', 'text')
    .execute();
  await addIndex(schema, 'invites', 'teamId');

  await teamTable(schema, 'commits')
    .addColumn('version', 'integer', required)
    .addColumn('tag', 'text', required)
    .addColumn('touched', 'text', required)
    .addPrimaryKeyConstraint('commits_key', ['teamId', 'version'])
    .execute();

  await teamTable(schema, 'writeOutcomes')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('status', 'integer', required)
    .addColumn('message', 'text')
    .addColumn('namedUserId', 'text')
    .addColumn('afterName', 'text')
    .addColumn('completionId', 'text')
    .addPrimaryKeyConstraint('writeOutcomes_key', ['userId', 'clientId'])
    .execute();
  await addIndex(schema, 'writeOutcomes', 'teamId', 'userId', 'version');

  await teamTable(schema, 'notifications')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('sequence', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('partId', 'text')
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('notifications_key', ['userId', 'sequence'])
    .execute();
}
