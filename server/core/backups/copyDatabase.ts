import { execFile } from 'node:child_process';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

/** Ends the name of a copy that isn't whole yet, so that an interrupted one never looks like a backup. */
export const DRAFT_SUFFIX = '.partial';
const FLUSH_EVERY_MS = 20;

/** `.ts` when run from source, and `.js` in the bundle. */
const WORKER = join(__dirname, `copyDatabase.worker${extname(__filename)}`);
const WORKER_ARGS = WORKER.endsWith('.ts') ? ['--require', 'tsx/cjs', WORKER] : [WORKER];

/** Copies one moment of an SQLite database, its log included, while a server goes on writing to it. */
export async function copyDatabase(database: string, file: string, signal?: AbortSignal): Promise<void> {
  const draft = `${file}.${process.pid}${DRAFT_SUFFIX}`;
  const handle = await open(draft, 'w', 0o600);
  try {
    await flushDuring(runWorker(database, draft, signal), handle).finally(() => handle.close());
    await rename(draft, file);
  } finally {
    for (const leftover of [draft, `${draft}-journal`]) await rm(leftover, { force: true });
  }
}

async function runWorker(database: string, draft: string, signal?: AbortSignal): Promise<void> {
  const { stdout } = await promisify(execFile)(process.execPath, [...WORKER_ARGS, database, draft], {
    signal,
  });
  if (stdout) throw Object.assign(new Error(), JSON.parse(stdout));
}

/** Flushed only at its end, a big copy would keep the disk from everyone's marks for seconds. */
async function flushDuring(writing: Promise<void>, file: FileHandle): Promise<void> {
  const written = writing.then(() => true);
  while (!(await Promise.race([written, sleep(FLUSH_EVERY_MS, false)]))) await file.datasync();
  await file.sync();
}
