import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };

/** A name for loopback that browsers don't trust, as they don't a shop's LAN address. */
export const LAN_HOST = 'shop-server.test';

/** The browser named by CHROMIUM, or the one on PATH. */
export function chromiumLaunchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return {
    executablePath,
    args: ['--disable-quic', '--no-proxy-server', `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
  };
}
