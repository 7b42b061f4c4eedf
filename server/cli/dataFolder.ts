import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

export const DEFAULT_DATA_FOLDER = 'data';

export function openDataFolder(
  folder: string,
  environment: NodeJS.ProcessEnv = process.env,
): Promise<Context> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const keyFile = join(folder, 'secret.key');
  if (!existsSync(keyFile)) writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  const settings = readSettings(environment, Buffer.from(readFileSync(keyFile, 'utf8'), 'hex'));
  return openContext({ ...settings, webRoot: join(__dirname, 'web') }, join(folder, 'robot-parts.sqlite'));
}
