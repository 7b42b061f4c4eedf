import { setTimeout as sleep } from 'node:timers/promises';
import type { Background } from '@/server/core/background';
import type { Context } from '@/server/core/context';
import { sweepSlice } from './contents';
import { drawNext } from './drawPages';

const LOOK_EVERY_MS = 250;
/** For what no commit announces, and for trying again after a fault. */
const LOOK_ANYWAY_MS = 30_000;
const BETWEEN_SLICES_MS = 5;

/** Draws new drawings' pages and clears away deleted files, each a slice at a time. */
export function startChores(context: Context, background: Background): void {
  const { stopping } = background;

  function keepUpWith(doSlice: () => Promise<boolean>): void {
    let lookedAt = -Infinity;
    let isFaulty = false;
    context.commits.onCommit(() => {
      if (!isFaulty) lookedAt = -Infinity;
    });
    background.repeat(LOOK_EVERY_MS, async () => {
      if (performance.now() - lookedAt < LOOK_ANYWAY_MS) return;
      lookedAt = performance.now();
      isFaulty = false;
      try {
        while (!stopping.aborted && (await doSlice())) await sleep(BETWEEN_SLICES_MS);
      } catch (error) {
        isFaulty = true;
        lookedAt = performance.now();
        throw error;
      }
    });
  }

  keepUpWith(() => drawNext(context, stopping));
  keepUpWith(() => sweepSlice(context.db));
}
