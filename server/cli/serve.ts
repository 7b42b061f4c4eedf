import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { InvalidArgumentError, type Command } from 'commander';
import type { Context } from '@/server/core/context';
import { failure } from '@/server/core/host/failure';
import type { App } from '@/server/core/http/types';
import { buildApp } from '../app';
import { databaseFileIn, DEFAULT_DATA_FOLDER, openDataFolder } from './dataFolder';
import { lockFolder } from './folderLock';
import { setStrayLogAside } from './replacedDatabase';

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 5000;

export interface ListenOptions {
  port: string;
  host: string;
}

function checkPort(port: string): string {
  if (/^\d+$/.test(port) && Number(port) <= 65535) return port;
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

export const withListenOptions = (command: Command): Command =>
  command
    .option('--port <port>', 'the port to listen on', checkPort, '8080')
    .option('--host <host>', 'the address to listen on; 0.0.0.0 lets phones on your network in', '127.0.0.1');

/** Serves until the process is told to stop, then closes the context. Returns the address. */
export async function listen(context: Context, { port, host }: ListenOptions): Promise<string> {
  // A line that can't be written is dropped. The logger's own stream would end the server on a full disk.
  context.settings.logStream = process.stdout.on('error', () => {});
  let app: App | undefined;
  const stop = async (): Promise<void> => {
    if (app) await drain(app);
    await context.close();
  };
  try {
    app = await buildApp(context);
    const address = await app.listen({ port: Number(port), host });
    // Ctrl-C under npm arrives twice, and the second must not cut the first short.
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
    return address;
  } catch (error) {
    await stop();
    throw failure(`serve on port ${port} of ${host}`, error);
  }
}

async function drain(app: App): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive after its reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Where phones on the same network reach a server that listens on every address. */
export function networkAddresses(address: string, host: string, interfaces = networkInterfaces()): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [];
  return Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map((own) => Object.assign(new URL(address), { hostname: own.address }).origin);
}

async function openToServe(folder: string): Promise<Context> {
  // Processes on PostgreSQL may share a folder, which then holds only the key.
  if (!process.env.DATABASE_URL) {
    if (!lockFolder(folder))
      throw new Error(
        `Another Robot Parts is already running on ${resolve(folder)}. Stop it, or choose another folder with --data.`,
      );
    setStrayLogAside(databaseFileIn(folder));
  }
  const context = await openDataFolder(folder);
  const { lastMarkAt } = await context.db
    .selectFrom('completions')
    .select(({ fn }) => fn.max<string | null>('doneAt').as('lastMarkAt'))
    .executeTakeFirstOrThrow();
  if (lastMarkAt) context.clock.resumeFrom(new Date(lastMarkAt));
  return context;
}

export function addServeCommand(program: Command): void {
  withListenOptions(program.command('serve').description('run the server'))
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action(async (options: ListenOptions & { data: string }) => {
      const address = await listen(await openToServe(options.data), options);
      console.log(`Robot Parts is running at ${address}`);
      for (const url of networkAddresses(address, options.host)) console.log(`On your network: ${url}`);
    });
}
