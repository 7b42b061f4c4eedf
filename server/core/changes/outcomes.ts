import { defineRefusal, type Cause, type RefusalStatus, type WriteRefusal } from '@/domain/common/refusals';
import { inChunks } from '../db/bulk';
import { precompiled } from '../db/precompiled';
import type { Db, Tables } from '../db/tables';
import type { TeamTransaction } from './teamTransaction';

/** What became of a write. It is stored with the write's effect, and repeated on any resend. */
export interface Outcome {
  refusal: WriteRefusal | null;
  completionId: string | null;
}

// The first release stored its refusals this way.
defineRefusal<{ before: string; personId: string | null; after: string | null }>(
  'storedInWords',
  422,
  ({ before, personId, after }, { nameOf }) => (after ? before + nameOf(personId) + after : before),
);

/** The outcomes of those of a person's writes that have had one, by `clientId`. */
export async function loadOutcomes(
  db: Db,
  userId: string,
  clientIds: string[],
): Promise<Map<string, Outcome>> {
  const rows = await inChunks(clientIds, (ids) =>
    db
      .selectFrom('writeOutcomes')
      .select(['clientId', 'status', 'cause', 'completionId'])
      .where('userId', '=', userId)
      .where('clientId', 'in', ids)
      .execute(),
  );
  return new Map(
    rows.map(({ clientId, status, cause, completionId }) => [
      clientId,
      {
        refusal: cause === null ? null : { ...(JSON.parse(cause) as Cause), status: status as RefusalStatus },
        completionId,
      },
    ]),
  );
}

const insertOutcome = precompiled(
  (
    db,
    { userId, clientId, teamId, version, status, cause, completionId, answeredAt }: Tables['writeOutcomes'],
  ) =>
    db
      .insertInto('writeOutcomes')
      .values({ userId, clientId, teamId, version, status, cause, completionId, answeredAt }),
);

const columnsOf = ({
  refusal,
  completionId,
}: Outcome): Pick<Tables['writeOutcomes'], 'status' | 'cause' | 'completionId'> => ({
  status: refusal?.status ?? 200,
  cause: refusal && JSON.stringify({ code: refusal.code, params: refusal.params }),
  completionId,
});

export async function storeOutcome(
  tx: TeamTransaction,
  userId: string,
  clientId: string,
  outcome: Outcome,
): Promise<void> {
  const { teamId, version, now: answeredAt } = tx;
  await insertOutcome(tx.db, { userId, clientId, teamId, version, answeredAt, ...columnsOf(outcome) });
  tx.answered(userId, clientId);
}

export async function replaceOutcome(
  db: Db,
  userId: string,
  clientId: string,
  outcome: Outcome,
): Promise<void> {
  await db
    .updateTable('writeOutcomes')
    .set(columnsOf(outcome))
    .where((row) => row.and({ userId, clientId }))
    .execute();
}
