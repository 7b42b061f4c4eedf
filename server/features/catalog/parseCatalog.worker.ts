import { serveTask } from '@/server/core/workers/serveTask';
import { parseCatalog } from './parseCatalog';

export default serveTask(parseCatalog);
