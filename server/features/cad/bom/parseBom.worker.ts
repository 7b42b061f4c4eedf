import { serveTask } from '@/server/core/workers/serveTask';
import { parseBom } from './parseBom';

export default serveTask(parseBom);
