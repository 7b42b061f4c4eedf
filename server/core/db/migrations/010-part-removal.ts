import type { Kysely } from 'kysely';
import { addIndex } from './columns';

export async function migratePartRemoval({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('robots').addColumn('deletedAt', 'text').execute();
  await addIndex(schema, 'notifications', 'partId');
}
