import { isMainThread } from 'node:worker_threads';
import { invalid } from '@/server/core/http/refusal';
import { serveTask } from '../serveTask';

const ANTICS = {
  answer: () => ({ isMainThread }),
  refuse() {
    throw invalid('No such column.', 'file');
  },
  crash() {
    throw new TypeError('A bug');
  },
  spin() {
    for (;;);
  },
  hoard() {
    for (const kept = []; ;) kept.push({ at: kept.length, cells: new Array(1000).fill(0) });
  },
};

export default serveTask((antic: string) => ANTICS[antic]());
