import type { Kysely } from 'kysely';

export async function migrateStepAbsences(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('steps')
    .addColumn('absences', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
}
