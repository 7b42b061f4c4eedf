import type { WriteRefusal } from '@/domain/common/refusals';
import {
  ALREADY_SO,
  type AnyWrite,
  type Authorship,
  type Objection,
  type WriteKind,
} from '@/domain/writes/kind';
import { inSavepoint } from '../db/transactions';
import type { Outcome } from './outcomes';
import type { TeamTransaction } from './teamTransaction';

/** The server's half of a kind of write: the loading before its rule runs, and the saving after. */
export interface WriteHandler<Write extends AnyWrite, Subject, Changed> {
  kind: WriteKind<Write, Subject, Changed>;
  /** Objects instead when there is nothing to run the rule on. */
  load(tx: TeamTransaction, write: Write, by: Authorship): Promise<{ subject: Subject } | Objection>;
  /** It may still refuse: what it had saved by then is taken back. */
  save(
    tx: TeamTransaction,
    changed: Changed,
    made: Authorship & { write: Write; subject: Subject },
  ): Promise<WriteRefusal | void>;
  /** The mark that an undo of this write takes back. */
  completionIdOf?(subject: Subject, write: Write): string | null;
}

export type AnyWriteHandler = WriteHandler<AnyWrite, unknown, unknown>;

/** Infers a handler's types from its kind. It may load more than the rule needs. */
export const handleWrite = <Write extends AnyWrite, Subject, Changed, Loaded extends Subject>(
  kind: WriteKind<Write, Subject, Changed>,
  handler: Omit<WriteHandler<NoInfer<Write>, Loaded, NoInfer<Changed>>, 'kind'>,
): AnyWriteHandler => ({ kind, ...handler });

/** What a resent write that came too early is waiting for, and what its author would call it. */
export interface WriteWait {
  awaits: string;
  label: string;
}

/** A write with a `wait` has changed nothing yet. */
export async function runHandler(
  tx: TeamTransaction,
  handler: AnyWriteHandler,
  write: AnyWrite,
  by: Authorship,
): Promise<Outcome & { wait?: WriteWait }> {
  const loaded = await handler.load(tx, write, by);
  if (loaded === ALREADY_SO) return { refusal: null, completionId: null };
  if (!('subject' in loaded)) return { refusal: loaded, completionId: null };

  const { subject } = loaded;
  const checked = handler.kind.check(subject, write, by);
  const awaits = checked && write.firstDatedAt && handler.kind.awaits?.(subject, write, checked, by);
  const save = (): Promise<WriteRefusal | void> =>
    handler.save(tx, handler.kind.apply(subject, write, by), { ...by, write, subject });
  const objection = checked ?? (await inSavepoint(tx.db, save, (refusal) => !refusal));
  if (objection && objection !== ALREADY_SO && !awaits) return { refusal: objection, completionId: null };
  return {
    refusal: null,
    completionId: handler.completionIdOf?.(subject, write) ?? null,
    wait: awaits ? { awaits, label: handler.kind.label(subject, write) } : undefined,
  };
}
