import type { Command } from 'commander';
import { buildApp } from '../app';
import type { Context } from '../context';
import { DEFAULT_DATA_FOLDER, openDataFolder } from './dataFolder';

export interface ListenOptions {
  port: string;
  host: string;
}

export const withListenOptions = (command: Command): Command =>
  command
    .option('--port <port>', 'the port to listen on', '8080')
    .option('--host <host>', 'the address to listen on; 0.0.0.0 lets phones on your network in', '127.0.0.1');

/** Serves until the process is told to stop, then closes the context. Returns the address. */
export async function listen(context: Context, { port, host }: ListenOptions): Promise<string> {
  const app = await buildApp(context);
  app.addHook('onClose', () => context.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  return app.listen({ port: Number(port), host });
}

export function addServeCommand(program: Command): void {
  withListenOptions(program.command('serve').description('run the server'))
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action(async (options: ListenOptions & { data: string }) => {
      const address = await listen(await openDataFolder(options.data), options);
      console.log(`Robot Parts is running at ${address}`);
    });
}
