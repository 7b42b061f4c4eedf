import type { Kysely } from 'kysely';

interface Before {
  writeOutcomes: Record<'userId' | 'clientId', string> &
    Record<'message' | 'namedUserId' | 'afterName' | 'cause', string | null> & { status: number };
}

/** Refusals were stored in words, split around the name of the person that they blamed. */
export async function storeRefusalCauses(db: Kysely<Before>): Promise<void> {
  await db.schema.alterTable('writeOutcomes').addColumn('cause', 'text').execute();
  // A kind of write that the server didn't know was refused for good. It may know it now.
  await db
    .deleteFrom('writeOutcomes')
    .where('message', 'like', 'type: Invalid discriminator value%')
    .execute();

  const refusals = await db.selectFrom('writeOutcomes').selectAll().where('status', '!=', 200).execute();
  for (const { userId, clientId, message, namedUserId, afterName } of refusals) {
    const cause = {
      code: 'storedInWords',
      params: { before: message, personId: namedUserId, after: afterName },
    };
    await db
      .updateTable('writeOutcomes')
      .set({ cause: JSON.stringify(cause) })
      .where('userId', '=', userId)
      .where('clientId', '=', clientId)
      .execute();
  }
  for (const column of ['message', 'namedUserId', 'afterName'])
    await db.schema.alterTable('writeOutcomes').dropColumn(column).execute();
}
