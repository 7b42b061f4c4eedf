import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until every drawing has been tried and every deleted file swept. */
export async function choresDone({ context: { db } }) {
  const pending = [
    db.selectFrom('media').select('id').where('undrawnSince', 'is not', null),
    db.selectFrom('mediaContents').select('id').where('mediaId', 'is', null),
  ];
  for (const query of pending) while (await query.limit(1).executeTakeFirst()) await sleep(25);
}
