import { sql } from 'kysely';
import { wordRefusal } from '@/domain/common/refusals';
import { databaseFileIn } from '@/server/cli/dataFolder';
import { withOldDatabase } from '@/server/testing/oldDatabase';
import { createStorage } from '@/server/testing/storage';
import { loadOutcomes } from '../changes/outcomes';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

test('a migration that fails halfway leaves nothing behind, so it can be run again', async () => {
  const storage = await createStorage();
  const db = storage.databaseUrl
    ? openPostgres(storage.databaseUrl)
    : openSqlite(databaseFileIn(storage.data));
  try {
    await sql`create table steps (id text)`.execute(db);
    await expect(migrate(db)).rejects.toMatchObject({ message: expect.stringContaining('already exists') });
    expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(['steps']);

    await sql`drop table steps`.execute(db);
    await migrate(db);
    expect(await db.selectFrom('steps').select('partId').execute()).toEqual([]);
  } finally {
    await db.destroy();
    await storage.remove();
  }
});

test('refusals that were stored in words read as they did, and one of an unknown write is forgotten', () =>
  withOldDatabase('005-inventory', async ({ db, insert }) => {
    const outcome = (clientId, status, message = null, namedUserId = null, afterName = null) => ({
      teamId: 'team',
      userId: 'sam',
      version: 1,
      clientId,
      status,
      message,
      namedUserId,
      afterName,
    });
    await insert(
      'writeOutcomes',
      outcome('landed', 200),
      outcome('gone', 404, 'That step no longer exists.'),
      outcome('late', 409, 'Cut was already done by ', 'tia', ' at noon.'),
      outcome('newer', 422, "type: Invalid discriminator value. Expected 'completeStep'"),
    );
    await migrate(db);

    const outcomes = await loadOutcomes(db, 'sam', ['landed', 'gone', 'late', 'newer']);
    const worded = [...outcomes].map(([id, { refusal }]) => [
      id,
      refusal && [refusal.status, wordRefusal(refusal, { nameOf: (userId) => `<${userId}>` })],
    ]);
    expect(Object.fromEntries(worded)).toEqual({
      landed: null,
      gone: [404, 'That step no longer exists.'],
      late: [409, 'Cut was already done by <tia> at noon.'],
    });
  }));
