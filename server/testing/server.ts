import { openContext } from '@/server/core/context';
import { allFeatures, buildApp } from '../app';
import { databaseFileIn, keyIn } from '../cli/dataFolder';
import { createStorage } from './storage';

/** The real server on a loopback port, with a real database of its own. */
export async function startServer(settings = {}) {
  const storage = await createStorage();
  const context = await openContext(
    {
      databaseUrl: storage.databaseUrl,
      // From the folder, so that a command run on this storage has the same key.
      secretKey: keyIn(storage.data),
      passwordCost: 4,
      logRequests: false,
      ...settings,
    },
    databaseFileIn(storage.data),
    allFeatures(),
  );
  let clockAheadMs = 0;
  context.now = () => new Date(Date.now() + clockAheadMs);
  const app = await buildApp(context);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  return {
    app,
    context,
    url,
    storage,
    advanceClock(ms) {
      clockAheadMs += ms;
    },
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await context.close();
      await storage.remove();
    },
  };
}
