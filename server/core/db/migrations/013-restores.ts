import type { Kysely } from 'kysely';
import { addIndex, ownedBy, required, teamTable } from './columns';

export async function migrateRestores({ schema }: Kysely<unknown>): Promise<void> {
  await teamTable(schema, 'earlyWrites')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('held', 'text', required)
    .addPrimaryKeyConstraint('earlyWrites_key', ['teamId', 'userId', 'clientId'])
    .execute();

  // The outcomes so far weren't dated, so their age counts from today.
  await schema
    .alterTable('writeOutcomes')
    .addColumn('answeredAt', 'text', (column) => column.notNull().defaultTo(new Date().toISOString()))
    .execute();
  await addIndex(schema, 'writeOutcomes', 'answeredAt');
  await schema.alterTable('teams').addColumn('outcomesPrunedTo', 'text').execute();
}
