import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const COMMAND_MS = 60_000;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as any;
  await once(probe.close(), 'close');
  return port;
}

/** In a process group of its own, so that stopping it also stops the browser that it starts. */
async function start(command, args, options) {
  const child = spawn(command, args, { detached: true, stdio: 'ignore', ...options });
  await once(child, 'spawn').catch(() => {
    throw new Error(`Couldn’t run ${command}. Install Debian’s webkit2gtk-driver and xvfb.`);
  });
  const exited = once(child, 'exit');
  async function stop() {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid);
    await exited;
  }
  return { child, stop };
}

/** Runs `work` with a new WebKit on a display of its own. `work` is given a function that sends it WebDriver commands. */
export async function withWebKit(work) {
  const home = mkdtempSync(join(tmpdir(), 'robot-parts-webkit-'));
  const running = [];
  try {
    const display = await start('Xvfb', ['-displayfd', '1', '-screen', '0', '1280x1024x24'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    running.push(display);
    const [displayNumber] = await once(display.child.stdout, 'data');
    const port = await freePort();
    const env = {
      PATH: process.env.PATH,
      HOME: home,
      DISPLAY: `:${Number(displayNumber)}`,
      // There is no graphics card, and no desktop to ask about screen readers.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      NO_AT_BRIDGE: '1',
    };
    running.push(await start('WebKitWebDriver', [`--port=${port}`], { env }));

    const send = async (path, body?) => {
      const response = await fetch(`http://127.0.0.1:${port}${path}`, {
        method: body ? 'POST' : 'GET',
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(COMMAND_MS),
      });
      const { value } = await response.json();
      if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
      return value;
    };
    await expect(() => send('/status')).toPass({ timeout: COMMAND_MS });
    const { sessionId } = await send('/session', { capabilities: {} });
    await work((path, body?) => send(`/session/${sessionId}${path}`, body));
  } finally {
    for (const { stop } of running.reverse()) await stop();
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  }
}
