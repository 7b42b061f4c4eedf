import { addIndex, ownedBy, primaryKey, required, startsAtZero, type Schema } from './columns';

export async function createAccounts(schema: Schema): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('emailProvenAt', 'text')
    .addColumn('notificationCount', 'integer', startsAtZero)
    .addColumn('notificationsRead', 'integer', startsAtZero)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('linkUsedAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(schema, 'sessions', 'userId');

  await schema
    .createTable('signInLinks')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('delivery', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
  await addIndex(schema, 'attempts', 'resetsAt');
}
