import type { Kysely } from 'kysely';
import { mayReferTo } from './columns';

export async function migrateRemakesAndQuotes({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('steps').addColumn('remadeInRound', 'integer').execute();
  await schema.alterTable('steps').addColumn('remadeAt', 'text').execute();
  await schema.alterTable('steps').addColumn('remadeBy', 'text', mayReferTo('users')).execute();
  await schema
    .alterTable('notifications')
    .addColumn('quotedUserId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .execute();
}
