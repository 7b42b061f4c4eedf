import type { PieceCount, Step } from './parts';

/** Past this many counts on a step, the older half are summed by person. */
const KEPT_COUNTS = 60;

export interface Maker {
  userId: string | null;
  count: number;
}

/** A copy from the first release has marks but no counts: each finished every piece. */
export function countsOf({ counts, completionId, doneBy, doneAt }: Step, quantity: number): PieceCount[] {
  if (counts.length > 0 || !completionId || !doneAt) return counts;
  return [{ id: completionId, userId: doneBy, pieces: quantity, at: doneAt }];
}

/** Pieces beyond the quantity are kept, so that lowering it by mistake loses nothing. */
export const totalOf = (counts: readonly PieceCount[]): number =>
  counts.reduce((total, { pieces }) => Math.max(0, total + pieces), 0);

/** The step as these counts leave it. It is done by whoever last brought it up to the quantity. */
export function withCounts(step: Step, counts: PieceCount[], quantity: number): Step {
  let total = 0;
  let finisher: PieceCount | undefined;
  for (const count of counts) {
    total = Math.max(0, total + count.pieces);
    finisher = total >= quantity ? (finisher ?? count) : undefined;
  }
  return {
    ...step,
    counts,
    made: Math.min(total, quantity),
    status: finisher ? 'done' : 'todo',
    doneBy: finisher?.userId ?? null,
    doneAt: finisher?.at ?? null,
    completionId: finisher?.id ?? null,
    sentBack: finisher ? null : step.sentBack,
  };
}

/** Brings the step to `made` pieces, held between none and the quantity, with one more count. */
export function countTo(step: Step, quantity: number, made: number, count: Omit<PieceCount, 'pieces'>): Step {
  const counts = countsOf(step, quantity);
  const pieces = Math.max(0, Math.min(made, quantity)) - totalOf(counts);
  return withCounts(step, [...shortened(counts), { ...count, pieces }], quantity);
}

/** Who made the step's pieces. Those taken off come from the counter's own first, then from the latest maker's. */
export function makersOf({ counts }: Pick<Step, 'counts'>): Maker[] {
  const made = new Map<string | null, number>();
  for (const { userId, pieces, remake } of counts) {
    if (pieces > 0) made.set(userId, (made.get(userId) ?? 0) + pieces);
    let toTake = Math.max(0, -pieces);
    for (const maker of [...(remake ? [] : [userId]), ...[...made.keys()].reverse()]) {
      const taken = Math.min(toTake, made.get(maker) ?? 0);
      if (taken > 0) made.set(maker, (made.get(maker) ?? 0) - taken);
      toTake -= taken;
    }
  }
  return [...made].filter(([, count]) => count > 0).map(([userId, count]) => ({ userId, count }));
}

/** Whether a count that a step once had was undone. In a long list it may only have been summed into another. */
export const wasUndone = (counts: readonly PieceCount[], countId: string): boolean =>
  counts.length < KEPT_COUNTS / 2 && !counts.some(({ id }) => id === countId);

function shortened(counts: PieceCount[]): PieceCount[] {
  if (counts.length < KEPT_COUNTS) return counts;
  const older = counts.slice(0, KEPT_COUNTS / 2);
  const summed = makersOf({ counts: older }).flatMap(({ userId, count }) =>
    older
      .filter((one) => one.userId === userId && one.pieces > 0)
      .slice(-1)
      .map((last) => ({ ...last, pieces: count })),
  );
  return [...summed, ...counts.slice(older.length)];
}
