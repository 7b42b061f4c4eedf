import { spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmdirSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from '../../scripts/bundleServer';
import { openDataFolder } from '../cli/dataFolder';

let cliFile;

/** Under node_modules, where the bundle finds its libraries; named by content, so test files can share it. */
function bundledCli() {
  if (!cliFile) {
    const cache = join(__dirname, '../../node_modules/.cache/robot-parts');
    const draft = join(cache, randomUUID());
    bundleServer(join(draft, 'cli.js'));
    const names = readdirSync(draft);
    const hash = names.reduce(
      (sum, name) => sum.update(readFileSync(join(draft, name))),
      createHash('sha256'),
    );
    const folder = join(cache, hash.digest('hex'));
    mkdirSync(folder, { recursive: true });
    for (const name of names) renameSync(join(draft, name), join(folder, name));
    rmdirSync(draft);
    cliFile = join(folder, 'cli.js');
  }
  return cliFile;
}

/** The command sees only the settings given here, never the developer's own. `through` is a command that runs it. */
export function spawnCli(args, env, through = [], cli = bundledCli()) {
  const [command, ...rest] = [...through, process.execPath, cli, ...args];
  const child = spawn(command, rest, {
    env: { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  const ended = once(child, 'close').then(([status, signal]) => ({ status, signal, ...output }));
  return { child, output, ended };
}

/** Runs `robot-parts ARGS` to its end: `{status, stdout, stderr}`. */
export const runCli = (args, env = {}) => spawnCli(args, env).ended;

/**
 * A real `robot-parts serve` on loopback, on what `createStorage` gave or any `{data, databaseUrl}`.
 * Pass an earlier process's `port` to restart it at the same address, or another build's `cli` file to run that.
 */
export async function startProcess({
  data,
  databaseUrl = undefined,
  port = 0,
  env = {},
  through = [],
  cli = undefined,
}) {
  const { child, output, ended } = spawnCli(
    ['serve', '--port', String(port), '--data', data],
    {
      DATABASE_URL: databaseUrl,
      ...env,
    },
    through,
    cli,
  );
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`robot-parts serve ended: ${stderr}`)));
  });
  const endWith = (signal) => () => {
    child.kill(signal);
    return ended;
  };
  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid,
    output,
    /** As a power cut would. */
    kill: endWith('SIGKILL'),
    stop: endWith('SIGTERM'),
  };
}

/**
 * Sets up data beside a running process, with helpers that also need the database:
 * `withDatabase(storage, server, openShop)`.
 */
export async function withDatabase({ data, databaseUrl = undefined, env = {} }, { url = '' }, setUp) {
  const context = await openDataFolder(data, { DATABASE_URL: databaseUrl, ...env });
  try {
    return await setUp({ url, context });
  } finally {
    await context.close();
  }
}
