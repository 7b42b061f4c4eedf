import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import { Turns } from '../turns';
import type { Answer, ServedTask } from './serveTask';

/** `.ts` when run from source, and `.js` in the bundle, where each worker file sits beside the command. */
const EXTENSION = extname(__filename);
const IDLE_MS = 10_000;

interface TaskOptions {
  /** `join(__dirname, 'NAME.worker')`. No two worker files share a name. */
  file: string;
  /** Caps the JavaScript heap only: a task bounds its own buffers. Node's `--max-old-space-size` overrides it. */
  memoryMb: number;
  /** Counted from when the task's turn comes, so waiting behind others costs nothing. */
  deadlineMs: number;
  threads?: number;
  /** What to throw when the work is stopped at either limit. */
  overLimit: (limit: 'memory' | 'time') => Error;
}

type Runner<Task> =
  Task extends ServedTask<infer Input, infer Output>
    ? (input: Input, signal?: AbortSignal) => Promise<Output>
    : never;

const isOutOfMemory = (error: unknown): boolean =>
  (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';

/**
 * A function that runs a worker file's task off the main thread, in a pool of its own.
 * Threads start when needed, end when idle, and never hold the process open.
 */
export function workerTask<Task>(options: TaskOptions): Runner<Task> {
  const { file, memoryMb, deadlineMs, threads = 1, overLimit } = options;
  // Not piscina's own queue, which stalls once its last thread has been stopped at a limit.
  const turns = new Turns(threads);
  let pool: Piscina | undefined;

  async function run(input: unknown, signal?: AbortSignal): Promise<unknown> {
    pool ??= openPool(threads, memoryMb);
    const overdue = new AbortController();
    const deadline = setTimeout(() => overdue.abort(), deadlineMs);
    const answer: Answer<unknown> = await pool
      .run(input, {
        filename: file + EXTENSION,
        signal: signal ? AbortSignal.any([signal, overdue.signal]) : overdue.signal,
      })
      .catch((error: unknown) => {
        if (overdue.signal.aborted) throw overLimit('time');
        throw isOutOfMemory(error) ? overLimit('memory') : error;
      })
      .finally(() => clearTimeout(deadline));
    if ('output' in answer) return answer.output;
    const { status, code, message } = answer.refusal;
    throw Object.assign(new Refusal(status, code, message), answer.refusal);
  }
  return ((input: unknown, signal?: AbortSignal) =>
    turns.take(file, () => run(input, signal))) as Runner<Task>;
}

function openPool(threads: number, memoryMb: number): Piscina {
  return new Piscina({
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_MS,
    recordTiming: false,
    resourceLimits: { maxOldGenerationSizeMb: memoryMb },
    execArgv: EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [],
  }).on('error', (error) => console.error('An idle worker failed.', error));
}
