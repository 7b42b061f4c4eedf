import { join } from 'node:path';
import { FILE_READER_LIMITS } from '@/server/core/spreadsheets/fileReader';
import { workerTask } from '@/server/core/workers/workerTask';
import type task from './parseCatalog.worker';

/** `parseCatalog`, off the main thread. */
export const readCatalogFile = workerTask<typeof task>({
  file: join(__dirname, 'parseCatalog.worker'),
  ...FILE_READER_LIMITS,
});
