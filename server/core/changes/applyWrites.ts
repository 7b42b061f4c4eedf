import { idField } from '@/domain/common/fields';
import { dateWrite, writeSchema, type WriteBatch, type WriteResult } from '@/domain/writes';
import { adjustStock } from '@/server/features/inventory/adjustStock';
import { completeStep } from '@/server/features/parts/writes/completeStep';
import { undoStep } from '@/server/features/parts/writes/undoStep';
import type { Context } from '../context';
import { inChunks } from '../db/bulk';
import { precompiled } from '../db/precompiled';
import type { Tables } from '../db/tables';
import type { Actor } from '../http/access';
import { describeIssue } from '../http/errors';
import { explainRefusal, refused, type Outcome, type Tap } from './outcomes';
import { writeTeamAs, type TeamTransaction } from './teamTransaction';

/**
 * Applies a batch in order, in one transaction. Each outcome is stored with its effect and repeated on
 * any resend, which is what makes a lost reply harmless.
 */
export async function applyWrites(
  context: Context,
  asking: Actor,
  batch: WriteBatch,
): Promise<WriteResult[]> {
  if (batch.writes.length === 0) return [];
  // Read before waiting for the lock, which is no part of the time since the tap.
  const receivedAt = context.now();

  return writeTeamAs(context, asking, async (tx, actor) => {
    const outcomes = await loadOutcomes(tx, actor, batch.writes.map(clientIdOf).filter(isId));
    const results: WriteResult[] = [];
    for (const write of batch.writes) {
      const clientId = clientIdOf(write);
      let outcome = outcomes.get(clientId);
      if (!outcome) {
        outcome = await applyWrite(tx, actor, write, batch, receivedAt);
        if (isId(clientId)) {
          await storeOutcome(tx, actor, clientId, outcome);
          outcomes.set(clientId, outcome);
        }
      }
      const { status } = outcome;
      results.push({
        clientId,
        status,
        message: status === 200 ? undefined : await explainRefusal(tx, outcome),
      });
    }
    return results;
  });
}

const isId = (text: string): boolean => idField.safeParse(text).success;

function clientIdOf(write: unknown): string {
  const clientId = (write as { clientId?: unknown } | null)?.clientId;
  return typeof clientId === 'string' ? clientId : '';
}

async function applyWrite(
  tx: TeamTransaction,
  actor: Actor,
  unchecked: unknown,
  { sentAt, timeZone }: WriteBatch,
  receivedAt: Date,
): Promise<Outcome> {
  const { data: write, error } = writeSchema.safeParse(unchecked);
  if (!write) {
    return refused(
      422,
      error.issues.map(({ message, path }) => describeIssue(message, path.join('.'))).join(' '),
    );
  }
  const tap: Tap = { actor, timeZone, at: dateWrite(write.tappedAt, sentAt, receivedAt).toISOString() };
  switch (write.type) {
    case 'completeStep':
      return completeStep(tx, tap, write);
    case 'undoStep':
      return undoStep(tx, tap, write);
    case 'adjustStock':
      return adjustStock(tx, tap, write);
  }
}

async function loadOutcomes(
  { db }: TeamTransaction,
  { userId }: Actor,
  clientIds: string[],
): Promise<Map<string, Outcome>> {
  const rows = await inChunks(clientIds, (ids) =>
    db
      .selectFrom('writeOutcomes')
      .select(['clientId', 'status', 'message', 'namedUserId', 'afterName'])
      .where('userId', '=', userId)
      .where('clientId', 'in', ids)
      .execute(),
  );
  return new Map(rows.map((row) => [row.clientId, row]));
}

const insertOutcome = precompiled(
  (
    db,
    {
      userId,
      clientId,
      teamId,
      version,
      status,
      message,
      namedUserId,
      afterName,
      completionId,
    }: Tables['writeOutcomes'],
  ) =>
    db
      .insertInto('writeOutcomes')
      .values({ userId, clientId, teamId, version, status, message, namedUserId, afterName, completionId }),
);

async function storeOutcome(
  tx: TeamTransaction,
  { userId }: Actor,
  clientId: string,
  outcome: Outcome,
): Promise<void> {
  const { status, message = null, namedUserId = null, afterName = null, completionId = null } = outcome;
  await insertOutcome(tx.db, {
    userId,
    clientId,
    teamId: tx.teamId,
    version: tx.version,
    status,
    message,
    namedUserId,
    afterName,
    completionId,
  });
  tx.answered(userId, clientId);
}
