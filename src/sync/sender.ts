import { DISK_FULL } from '@/domain/api/errors';
import { sendWrites } from '@/domain/api/sync';
import { LIMITS } from '@/domain/common/limits';
import { kindOf } from '@/domain/writes';
import { dateWrite, FIRST_WRITE_TYPES, type WriteBatch, type WriteReply } from '@/domain/writes/batch';
import { garbled, isProblem } from '../lib/api/problem';
import { DEVICE_TIME_ZONE } from '../lib/time';
import type { LiveRequest } from './liveRequest';
import type { SyncPorts } from './ports';
import type { Replica } from './replica';
import type { SentLog } from './sentLog';
import { explainUnsaved } from './storageFailure';
import { readKey } from './storageKeys';
import type { WaitingWrite, WriteQueue } from './writeQueue';

/** The write at the head of the queue, when the server fails on it alone or its effect can't be saved. */
export interface StuckWrite {
  key: string;
  message: string;
}

/** How many accepted batches one request asks after, when the server may have been restored. */
const BATCHES_CHECKED = 20;

/** Sends the queue's head in one request, and settles each write by its answer. */
export class Sender {
  stuck: StuckWrite | null = null;
  /** Whether the last request found the server's disk full. */
  serverFull = false;
  /** Whether writes are being kept back because the server is too old to know their kind. */
  holdsBack = false;
  /** Whether to ask the server if it still has the accepted writes, even with nothing to send. */
  suspectsRestore = true;
  /** Whether the copy is too far behind for a reply to bring it up to date. Until it is, nothing is settled. */
  awaitsCopy = false;
  /** The kinds that the server knows, once it has said. */
  private serverTypes: readonly string[] | null = null;
  private batchSize: number = LIMITS.writesPerRequest;

  constructor(
    private readonly ports: SyncPorts,
    private readonly teamId: string,
    private readonly queue: WriteQueue,
    private readonly replica: Replica,
    private readonly log: SentLog,
  ) {}

  /** Returns whether there may be more to send. Call it within `replica.exclusively`. */
  async sendBatch(request: LiveRequest): Promise<boolean> {
    const suspected = this.suspectsRestore;
    this.suspectsRestore = false;
    try {
      return await this.exchange(suspected, request);
    } catch (error) {
      this.suspectsRestore ||= suspected;
      throw error;
    }
  }

  /** For someone who is off the team. The log stays its usual time, since a restore could put them back. */
  async standDown(): Promise<void> {
    this.suspectsRestore = false;
    this.awaitsCopy = false;
    await this.log.dropOwnExpired(this.ports.now());
  }

  private async exchange(suspectsRestore: boolean, request: LiveRequest): Promise<boolean> {
    // The log before the queue, so that a write which another tab is moving back is seen in one of them.
    const logged = (await this.log.keys()).slice(suspectsRestore ? -BATCHES_CHECKED : -1);
    const { stored, gone } = await this.queue.read();
    if (stored.length + gone.length === 0 && !(suspectsRestore && logged.length > 0)) {
      this.batchSize = LIMITS.writesPerRequest;
      this.holdsBack = false;
      this.awaitsCopy = false;
      return false;
    }

    // An empty batch goes too: its reply says which kinds the server knows by now.
    const sent = await this.queue.withoutRefused(this.nextBatch(stored));
    const sentAt = new Date(this.ports.now()).toISOString();
    const reply = await this.post(
      sent,
      { sentAt, answered: logged.map((key) => readKey(key).clientId) },
      request,
    );
    const { changes, writeTypes, forgotten } = reply;
    this.serverTypes = writeTypes;
    if (forgotten) {
      // The batches before these may be gone too.
      this.suspectsRestore = true;
      await this.log.requeue(
        logged.filter((key) => forgotten.includes(readKey(key).clientId)),
        reply.remembersFrom,
      );
      return true;
    }

    this.holdsBack = stored.some(({ write }) => !writeTypes.includes(write.type));
    this.awaitsCopy = !changes && stored.length + gone.length > 0;
    // The server has these writes now, and will repeat its answers. Only a longer batch is worth sending yet.
    if (!changes) return this.nextBatch(stored).length > sent.length;

    const batch = sent.filter(({ write }) => writeTypes.includes(write.type));
    const results = reply.results.filter((_, index) => writeTypes.includes(sent[index]?.write.type ?? ''));
    const answered = [...gone, ...batch].map(({ write }) => write);
    const accepted = batch.filter((_, index) => results[index]?.status === 200);
    const serverTime = Date.parse(changes.serverTime);
    const dated = accepted.map((entry) => ({
      ...entry,
      write: { ...entry.write, firstDatedAt: dateWrite(entry.write, sentAt, serverTime) },
    }));
    try {
      await this.replica.advance(changes, this.ports.now(), answered);
      await this.log.add(dated, serverTime, logged.at(-1));
    } catch (error) {
      if (accepted[0])
        this.stuck = { key: accepted[0].key, message: `The server has this, but ${explainUnsaved(error)}` };
      throw error;
    } finally {
      // The screen has rolled these back by now, even if the copy couldn't be saved.
      await this.noticeRefusals(batch, results);
    }
    // Only now that the saved copy includes their effects can the writes go.
    await this.queue.remove([...gone, ...accepted]);
    if (suspectsRestore) await this.log.dropExpired(serverTime);
    return sent.length + gone.length > 0 || this.sendable(stored).length > 0;
  }

  private nextBatch(waiting: WaitingWrite[]): WaitingWrite[] {
    return this.sendable(waiting).slice(0, this.batchSize);
  }

  /** Leaves out the kinds that the server lacks, and later writes to the same step or item, which must keep their order. */
  private sendable(waiting: WaitingWrite[]): WaitingWrite[] {
    const { serverTypes } = this;
    if (!serverTypes) {
      const firstDoubtful = waiting.findIndex(({ write }) => !FIRST_WRITE_TYPES.includes(write.type));
      return firstDoubtful < 0 ? waiting : waiting.slice(0, firstDoubtful);
    }
    const heldIds = new Set<string>();
    return waiting.filter(({ write }) => {
      const namedId = kindOf(write).target.namedId(write);
      if (!serverTypes.includes(write.type)) heldIds.add(namedId);
      return !heldIds.has(namedId);
    });
  }

  private async noticeRefusals(batch: WaitingWrite[], results: WriteReply['results']): Promise<void> {
    for (const [index, entry] of batch.entries()) {
      const result = results[index];
      if (result?.status === 200) continue;
      // A mark that its author had already taken back is no news to them.
      if (this.queue.waiting.some(({ write }) => kindOf(write).reverses?.(write) === entry.write.clientId))
        await this.queue.remove([entry]);
      else
        await this.queue.refuse(entry, {
          refusal: result?.message ?? 'The server turned this down.',
          cause: result?.cause,
        });
    }
  }

  private async post(
    batch: WaitingWrite[],
    stamp: Pick<WriteBatch, 'sentAt' | 'answered'>,
    { signal, onProgress }: LiveRequest,
  ): Promise<WriteReply> {
    const body: WriteBatch = {
      ...stamp,
      since: this.replica.copy?.cursor,
      brief: true,
      timeZone: DEVICE_TIME_ZONE,
      writes: batch.map(({ write }) => write),
    };
    try {
      const input = { params: { id: this.teamId }, body, onProgress };
      const reply = await this.ports.api(sendWrites, input, signal);
      if (
        !reply.forgotten &&
        batch.some(({ write }, index) => reply.results[index]?.clientId !== write.clientId)
      )
        throw garbled();
      this.batchSize = Math.min(LIMITS.writesPerRequest, this.batchSize * 2);
      this.stuck = null;
      this.serverFull = false;
      return reply;
    } catch (error) {
      // No write is to blame for a full disk: they all wait, and are tried again.
      this.serverFull = isProblem(error, 'serverFault') && error.code === DISK_FULL;
      if (this.serverFull) {
        this.stuck = null;
        throw error;
      }
      // One write may be the cause: send singly to find it, and grow the batch again as they land.
      if (isProblem(error, 'serverFault', 'refused', 'garbled')) this.batchSize = 1;
      const [only, ...others] = batch;
      // Only our own error has a code. A proxy's 503 is no reason to suggest discarding a good write.
      if (only && others.length === 0 && isProblem(error, 'serverFault', 'refused') && error.code) {
        this.stuck = { key: only.key, message: error.message };
      }
      throw error;
    }
  }
}
