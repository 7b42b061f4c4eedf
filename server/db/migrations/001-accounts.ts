import { addIndex, ownedBy, primaryKey, required, startsAtZero, type Schema } from './columns';

export async function createAccounts(schema: Schema): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('notificationCount', 'integer', startsAtZero)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(schema, 'sessions', 'userId');
}
