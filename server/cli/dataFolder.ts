import { randomBytes } from 'node:crypto';
import {
  accessSync,
  chownSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { openContext, type Context } from '@/server/core/context';
import { failure } from '@/server/core/host/failure';
import { readSettings, secretKeySchema, type Environment } from '@/server/core/settings';
import { allFeatures } from '../app';

export const DEFAULT_DATA_FOLDER = 'data';

export const databaseFileIn = (folder: string): string => resolve(folder, 'robot-parts.sqlite');

export async function openDataFolder(
  folder: string,
  environment: Environment = process.env,
): Promise<Context> {
  const settings = readSettings(environment, () => keyIn(folder));
  const file = databaseFileIn(folder);
  if (!settings.databaseUrl) prepareFolder(folder);
  try {
    return await openContext({ ...settings, webRoot: join(__dirname, 'web') }, file, allFeatures());
  } catch (error) {
    throw failure(`open ${settings.databaseUrl ? 'the PostgreSQL database in DATABASE_URL' : file}`, error);
  }
}

export function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw failure(`write to the data folder ${resolve(folder)}`, error);
  }
}

/** A file that a command makes under `sudo` must still open for the server's own user. */
export function giveToFolderOwner(file: string): void {
  const { uid, gid } = statSync(dirname(file));
  if (process.getuid?.() === 0 && uid !== 0) chownSync(file, uid, gid);
}

/** Made on the first start, and kept apart from the database so that a backup alone gives no CAD keys away. */
export function keyIn(folder: string): Buffer {
  prepareFolder(folder);
  const file = resolve(folder, 'secret.key');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), { flag: 'wx', mode: 0o600, flush: true });
  }
  const { data: key } = secretKeySchema.safeParse(readFileSync(file, 'utf8'));
  if (!key)
    throw new Error(`${file} is damaged. Put your copy back, or delete it and enter the CAD keys again.`);
  return key;
}
