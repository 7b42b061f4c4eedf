import { z } from 'zod';
import { idField } from '@/domain/common/fields';
import { defineRefusal, wordRefusal, type Reader, type WriteRefusal } from '@/domain/common/refusals';
import { nameOf } from '@/domain/teams/teams';
import { dateWrite, type WriteBatch, type WriteReply, type WriteResult } from '@/domain/writes/batch';
import { malformed, type AnyWrite } from '@/domain/writes/kind';
import type { Context } from '../context';
import type { Actor } from '../http/access';
import { EarlyWrites } from './earlyWrites';
import { loadOutcomes, storeOutcome, type Outcome } from './outcomes';
import { outcomesKeptFrom, refuseIfMaybePruned } from './pruneOutcomes';
import { TeamTransaction, writeTeamAs } from './teamTransaction';
import { runHandler, type AnyWriteHandler } from './writeHandler';

const unknownWrite = defineRefusal(
  'unknownWrite',
  422,
  () => 'This server doesn’t know that type of write. It may need updating.',
);

/** As much of a write as can be read whatever else is wrong with it. */
const envelopeSchema = z
  .object({ clientId: z.string().catch(''), type: z.string().catch('') })
  .catch({ clientId: '', type: '' });

type Answers = Pick<WriteReply, 'results' | 'forgotten' | 'remembersFrom'> & {
  /** The team's counter after the batch, where it was applied. */
  version?: number;
};

const isId = (text: string): boolean => idField.safeParse(text).success;

/** Applies a batch in order, in one transaction. Storing each outcome with its effect makes a lost reply harmless. */
export async function applyWrites(context: Context, asking: Actor, batch: WriteBatch): Promise<Answers> {
  const { answered = [] } = batch;
  const forgottenIn = (outcomes: Map<string, Outcome>): Answers | undefined => {
    const forgotten = answered.filter((clientId) => !outcomes.has(clientId));
    return forgotten.length > 0
      ? { results: [], forgotten, remembersFrom: outcomesKeptFrom(context.now()) }
      : undefined;
  };
  if (batch.writes.length === 0)
    return forgottenIn(await loadOutcomes(context.db, asking.userId, answered)) ?? { results: [] };
  context.clock.compareWithDevice(asking.userId, batch.sentAt);
  // Read before waiting for the lock, which is no part of the time since the tap.
  const receivedAt = context.now().getTime();
  const sent = batch.writes.map((unchecked) => ({ ...envelopeSchema.parse(unchecked), unchecked }));

  return writeTeamAs(context, asking, async (tx, author) => {
    const outcomes = await loadOutcomes(tx.db, author.userId, [
      ...answered,
      ...sent.map(({ clientId }) => clientId).filter(isId),
    ]);
    const afterRestore = forgottenIn(outcomes);
    if (afterRestore) return afterRestore;
    const earlyWrites = await EarlyWrites.load(tx, context.features.writeHandlers);

    async function make(handler: AnyWriteHandler, write: AnyWrite): Promise<Outcome> {
      const by = {
        author: { userId: author.userId, role: author.role },
        at: dateWrite(write, batch.sentAt, receivedAt),
      };
      const refusal = await refuseIfMaybePruned(tx, by.at);
      if (refusal) return { refusal, completionId: null };
      const { wait, ...outcome } = await runHandler(tx, handler, write, by);
      if (wait) await earlyWrites.hold({ write, by, ...wait });
      else if (!outcome.refusal) await earlyWrites.releaseAfter({ write, by });
      return outcome;
    }

    async function answer({
      clientId,
      type,
      unchecked,
    }: (typeof sent)[number]): Promise<WriteRefusal | null> {
      const earlier = outcomes.get(clientId);
      if (earlier) return earlier.refusal;
      const handler = context.features.writeHandlers.get(type);
      // Not stored, so that the write can land once the server has been updated.
      if (!handler) return unknownWrite();

      const { data: write, error } = handler.kind.schema.safeParse(unchecked);
      const outcome = write ? await make(handler, write) : { refusal: malformed(error), completionId: null };
      if (isId(clientId)) {
        await storeOutcome(tx, author.userId, clientId, outcome);
        outcomes.set(clientId, outcome);
      }
      return outcome.refusal;
    }

    const results: WriteResult[] = [];
    let reader: Reader | undefined;
    for (const write of sent) {
      const refusal = await answer(write);
      if (refusal) {
        const { status, ...cause } = refusal;
        reader ??= await readerOf(context, tx, batch.timeZone);
        results.push({ clientId: write.clientId, status, message: wordRefusal(cause, reader), cause });
      } else results.push({ clientId: write.clientId, status: 200 });
    }
    return { results, version: tx.version };
  });
}

async function readerOf(
  { features }: Context,
  { db, teamId }: TeamTransaction,
  timeZone: string | undefined,
): Promise<Reader> {
  const members = new Map(
    (await features.collections.members.load(db, { teamId })).map((member) => [member.id, member]),
  );
  return { nameOf: (userId) => nameOf(members, userId), timeZone };
}
