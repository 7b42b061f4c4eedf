import { LIMITS } from '@/domain/common/limits';
import { writeReplySchema, type WriteBatch, type WriteReply } from '@/domain/writes';
import { garbled, isProblem } from '../lib/api/problem';
import type { SyncPorts } from './ports';
import type { Replica } from './replica';
import type { WaitingWrite, WriteQueue } from './writeQueue';

/** The write at the head of the queue, when the server fails on it alone or its effect can't be saved. */
export interface StuckWrite {
  key: string;
  message: string;
}

/** Sends the queue's head in one request, and settles each write by its answer. */
export class Sender {
  stuck: StuckWrite | null = null;
  private batchSize: number = LIMITS.writesPerRequest;

  constructor(
    private readonly ports: SyncPorts,
    private readonly teamId: string,
    private readonly queue: WriteQueue,
    private readonly replica: Replica,
  ) {}

  /** False when there was nothing to send. Call it in the replica's turn. */
  async sendBatch(signal: AbortSignal): Promise<boolean> {
    const { stored, gone } = await this.queue.read();
    if (stored.length + gone.length === 0) {
      this.batchSize = LIMITS.writesPerRequest;
      return false;
    }

    const batch = stored.slice(0, this.batchSize);
    const { results, changes } = await this.post(batch, signal);
    const answered = [...gone, ...batch].map(({ write }) => write);
    try {
      await this.replica.advance(changes, this.ports.now(), answered);
    } catch (error) {
      const accepted = batch.find((_, index) => results[index]?.status === 200);
      if (accepted)
        this.stuck = {
          key: accepted.key,
          message: 'The server has this, but this device’s storage is full.',
        };
      throw error;
    } finally {
      // The screen has rolled these back by now, even if the copy couldn't be saved.
      await this.noticeRefusals(batch, results);
    }
    // Only now that the saved copy includes their effects can the writes go.
    await this.queue.remove([...gone, ...batch.filter((_, index) => results[index]?.status === 200)]);
    return true;
  }

  private async noticeRefusals(batch: WaitingWrite[], results: WriteReply['results']): Promise<void> {
    for (const [index, entry] of batch.entries()) {
      const result = results[index];
      if (result?.status !== 200)
        await this.queue.refuse(entry, result?.message ?? 'The server turned this down.');
    }
  }

  private async post(batch: WaitingWrite[], signal: AbortSignal): Promise<WriteReply> {
    const data: WriteBatch = {
      sentAt: new Date(this.ports.now()).toISOString(),
      since: this.replica.copy?.cursor,
      timeZone: TIME_ZONE,
      writes: batch.map(({ write }) => write),
    };
    try {
      const reply = await this.ports.api('POST', `/teams/${this.teamId}/writes`, writeReplySchema, {
        data,
        signal,
      });
      if (batch.some(({ write }, index) => reply.results[index]?.clientId !== write.clientId))
        throw garbled();
      this.batchSize = Math.min(LIMITS.writesPerRequest, this.batchSize * 2);
      this.stuck = null;
      return reply;
    } catch (error) {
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

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
