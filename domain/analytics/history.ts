import { groupBy } from '../common/collections';
import type { Machine } from '../parts/machines';

/** In milliseconds, as are all times here. `to` is `Infinity` while it lasts. */
export interface Span {
  from: number;
  to: number;
}

/** A time that a step stood done. It begins after `doneAt` where a lower quantity finished the step. */
export interface Completion extends Span {
  /** The mark's. It stands again under the same id when a raised quantity goes back. */
  id: string;
  doneAt: number;
  doneBy: string | null;
  /** The machine that the step had when it was marked. */
  machineId: string | null;
}

/** A step that a robot has or once had. */
export interface StepHistory {
  partId: string;
  order: number;
  isReceived: boolean;
  planned: Span;
  /** While its part was out of CAD, or it was put aside by a change to or from COTS. */
  absences: readonly Span[];
  /** Oldest first, without those that were undone. */
  completions: readonly Completion[];
}

export interface RobotHistory {
  steps: readonly StepHistory[];
  /** Those who have left too, unless they deleted their account. */
  people: readonly { id: string; name: string }[];
  /** Deleted ones too. */
  machines: readonly Machine[];
}

/** The times that a step was left to do. */
export function openSpans({ planned, absences, completions }: StepHistory): Span[] {
  const closed = [...absences, ...completions, { from: planned.to, to: Infinity }];
  const open: Span[] = [];
  let from = planned.from;
  for (const span of closed.sort((a, b) => a.from - b.from)) {
    if (span.from > from) open.push({ from, to: span.from });
    from = Math.max(from, span.to);
  }
  return open;
}

export interface TimedWork {
  step: StepHistory;
  completion: Completion;
  cycleMs: number;
}

/** Each mark once, timed from the one before it on its part, or from when its step last opened if that is later. */
export function timeWork(steps: readonly StepHistory[]): TimedWork[] {
  const marks = steps.flatMap((step) =>
    step.completions
      .filter((completion, _, all) => completion === all.find(({ id }) => id === completion.id))
      .map((completion) => ({ step, completion })),
  );
  return [...groupBy(marks, ({ step }) => step.partId).values()].flatMap((onPart) =>
    onPart
      .sort((a, b) => a.completion.doneAt - b.completion.doneAt || a.step.order - b.step.order)
      .map(({ step, completion }, index) => {
        const start = Math.max(
          onPart[index - 1]?.completion.doneAt ?? 0,
          lastOpened(step, completion.doneAt),
        );
        return { step, completion, cycleMs: Math.max(0, completion.doneAt - start) };
      }),
  );
}

function lastOpened({ planned, absences, completions }: StepHistory, by: number): number {
  const reopenings = [...absences, ...completions].map(({ to }) => to);
  return Math.max(planned.from, ...reopenings.filter((time) => time <= by));
}
