import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../app';
import { openContext } from '../context';

/** The real server on a loopback port, with a real database of its own. */
export async function startServer(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'robot-parts-'));
  const context = await openContext(
    { secretKey: randomBytes(32), passwordCost: 4, logRequests: false, ...settings },
    join(folder, 'robot-parts.sqlite'),
  );
  let clockAheadMs = 0;
  context.now = () => new Date(Date.now() + clockAheadMs);
  const app = await buildApp(context);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  return {
    app,
    context,
    url,
    advanceClock(ms) {
      clockAheadMs += ms;
    },
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await context.close();
      rmSync(folder, { recursive: true });
    },
  };
}
