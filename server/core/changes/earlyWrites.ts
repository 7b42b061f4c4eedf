import { ANY_EARLIER_WRITE, type AnyWrite, type Authorship } from '@/domain/writes/kind';
import { precompiled } from '../db/precompiled';
import { replaceOutcome } from './outcomes';
import type { TeamTransaction } from './teamTransaction';
import { runHandler, type AnyWriteHandler, type WriteWait } from './writeHandler';

declare module '../features' {
  interface TeamEvents {
    /** A held write was refused when its turn came. Its device had been told that it was accepted. */
    heldWriteRefused: { userId: string; label: string };
  }
}

interface Made {
  write: AnyWrite;
  by: Authorship;
}
type Held = Made & WriteWait;

const selectHeld = precompiled((db, { teamId }: { teamId: string }) =>
  db.selectFrom('earlyWrites').select('held').where('teamId', '=', teamId).orderBy('at'),
);

/**
 * After a restore, devices send their writes again in whatever order they return. One that comes before the
 * write it depends on, such as an undo before its mark, is accepted and held here until that one lands.
 */
export class EarlyWrites {
  private constructor(
    private readonly tx: TeamTransaction,
    private readonly handlers: ReadonlyMap<string, AnyWriteHandler>,
    private readonly held: Set<Held>,
  ) {}

  static async load(
    tx: TeamTransaction,
    handlers: ReadonlyMap<string, AnyWriteHandler>,
  ): Promise<EarlyWrites> {
    const rows = await selectHeld(tx.db, { teamId: tx.teamId });
    return new EarlyWrites(tx, handlers, new Set(rows.map(({ held }) => JSON.parse(held) as Held)));
  }

  async hold(early: Held): Promise<void> {
    this.held.add(early);
    await this.tx.db
      .insertInto('earlyWrites')
      .values({ ...this.keyOf(early), at: early.by.at, held: JSON.stringify(early) })
      .execute();
  }

  /** Makes the writes that were waiting for this accepted one, and then those that were waiting for them. */
  async releaseAfter(landed: Made): Promise<void> {
    for (const early of this.held) {
      const handler = this.handlers.get(early.write.type);
      if (this.kindOf(landed)?.reverses?.(landed.write) === early.write.clientId) await this.drop(early);
      else if (handler && this.isWaitingFor(early, landed)) await this.retry(handler, early);
    }
  }

  private async retry(handler: AnyWriteHandler, early: Held): Promise<void> {
    const { wait, ...outcome } = await runHandler(this.tx, handler, early.write, early.by);
    if (wait) return;
    const { userId, clientId } = this.keyOf(early);
    await this.drop(early);
    await replaceOutcome(this.tx.db, userId, clientId, outcome);
    if (outcome.refusal) await this.tx.emit('heldWriteRefused', { userId, label: early.label });
    else await this.releaseAfter(early);
  }

  private isWaitingFor(early: Held, landed: Made): boolean {
    if (early.awaits !== ANY_EARLIER_WRITE) return early.awaits === landed.write.clientId;
    const targetOf = (made: Made): string | undefined => this.kindOf(made)?.target.namedId(made.write);
    return targetOf(early) === targetOf(landed) && landed.by.at <= early.by.at;
  }

  private async drop(early: Held): Promise<void> {
    this.held.delete(early);
    await this.tx.db
      .deleteFrom('earlyWrites')
      .where((row) => row.and(this.keyOf(early)))
      .execute();
  }

  private kindOf({ write }: Made): AnyWriteHandler['kind'] | undefined {
    return this.handlers.get(write.type)?.kind;
  }

  private keyOf({ write, by }: Made): { teamId: string; userId: string; clientId: string } {
    return { teamId: this.tx.teamId, userId: by.author.userId, clientId: write.clientId };
  }
}
