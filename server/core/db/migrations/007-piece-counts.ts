import { sql, type Kysely } from 'kysely';
import { mayReferTo, startsAtZero } from './columns';

export async function migratePieceCounts(db: Kysely<unknown>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  const addLists = async (table: string, ...columns: string[]): Promise<void> => {
    for (const name of columns)
      await alter(table)
        .addColumn(name, 'text', (column) => column.notNull().defaultTo('[]'))
        .execute();
  };
  const addTexts = async (table: string, ...columns: string[]): Promise<void> => {
    for (const name of columns) await alter(table).addColumn(name, 'text').execute();
  };

  await addLists('parts', 'notes', 'changedSinceWork', 'absences', 'drawingPageKeys', 'outdatedFiles');
  await addTexts('parts', 'blockedReason', 'cadFileFormat');
  await alter('parts').addColumn('lengthInches', 'double precision').execute();
  await alter('steps').addColumn('made', 'integer', startsAtZero).execute();
  await addLists('steps', 'counts');
  await addTexts('steps', 'sentBack');
  await addTexts('completions', 'reopenedAt', 'standsFrom');
  await alter('completions').addColumn('reopenedBy', 'text', mayReferTo('users')).execute();
  await alter('notifications')
    .addColumn('eventCount', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();

  // A mark finished every piece. Ids and times hold nothing that JSON would need to escape.
  await sql`update steps set made = (select quantity from parts where parts.id = steps."partId") where "completionId" is not null`.execute(
    db,
  );
  await sql`
    update steps
    set counts = '[{"id":"' || "completionId" || '","userId":' || coalesce('"' || "doneBy" || '"', 'null')
      || ',"pieces":' || made || ',"at":"' || "doneAt" || '"}]'
    where "completionId" is not null`.execute(db);
  // When a part left CAD wasn't stored. Its last change is the nearest that is known.
  await sql`update parts set absences = '[{"from":"' || "updatedAt" || '","to":null}]' where "removedFromCad" = 1`.execute(
    db,
  );
}
