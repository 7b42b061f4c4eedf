import { Background } from './background';
import type { App } from './http/types';

const EVERY_MS = 60 * 60_000;

/** Does a chore once the server is ready and then hourly. More work can be handed to what this returns. */
export function startUpkeep(app: App, chore: (stopping: AbortSignal) => Promise<void>): Background {
  const background = new Background((error) => app.log.error(error));
  app.addHook('onReady', async () => {
    background.detach(chore(background.stopping));
    background.repeat(EVERY_MS, () => chore(background.stopping));
  });
  app.addHook('preClose', () => background.stop());
  return background;
}
