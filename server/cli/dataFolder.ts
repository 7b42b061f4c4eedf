import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openContext, type Context } from '@/server/core/context';
import { readSettings, secretKeySchema } from '@/server/core/settings';
import { allFeatures } from '../app';
import { failure } from './failure';

export const DEFAULT_DATA_FOLDER = 'data';

export const databaseFileIn = (folder: string): string => resolve(folder, 'robot-parts.sqlite');

export async function openDataFolder(
  folder: string,
  environment: NodeJS.ProcessEnv = process.env,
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

function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw failure(`write to the data folder ${resolve(folder)}`, error);
  }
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
