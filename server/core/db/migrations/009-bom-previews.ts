import type { Kysely } from 'kysely';

export async function migrateBomPreviews({ schema }: Kysely<unknown>): Promise<void> {
  for (const column of ['lastSyncParts', 'columnChoices', 'heldSync']) {
    await schema.alterTable('cadLinks').addColumn(column, 'text').execute();
  }
  await schema.alterTable('parts').addColumn('vendorNumber', 'text').execute();
  await schema.alterTable('cadMedia').addColumn('revision', 'text').execute();
}
