import { z } from 'zod';
import { changesSchema } from '@/domain/api/changes';
import { RELEASE } from '@/domain/common/release';
import { parseJson } from '../lib/json';
import type { SyncPorts } from './ports';
import { randomUuid } from './support';
import { applyChanges, changesBetween, type TeamCopy } from './teamCopy';

const layerSchema = z.object({
  release: z.string(),
  baseKey: z.string(),
  clockOffsetMs: z.number(),
  changes: changesSchema,
  ownMarks: z.record(z.string(), z.number()),
});
type Layer = z.infer<typeof layerSchema>;

const MOST_PATCHED_RECORDS = 150;

/**
 * The team copy on disk, as a full base and a small patch over it, so that saving after a mark costs
 * the same with 3,000 parts as with 30. Each base has a key of its own, which the patch names: neither
 * a kill nor a second tab can pair a patch with the wrong base.
 */
export class SavedCopy {
  private base: { key: string; copy: TeamCopy } | null = null;
  private readonly basePrefix: string;
  private readonly patchKey: string;

  constructor(
    private readonly ports: Pick<SyncPorts, 'copyStorage' | 'random'>,
    private readonly prefix: string,
  ) {
    this.basePrefix = `${prefix}base-`;
    this.patchKey = `${prefix}patch`;
  }

  /** Null when there is none or it can't be read: the server has another. */
  async load(): Promise<TeamCopy | null> {
    const [patch, baseKeys] = await Promise.all([
      this.readLayer(this.patchKey),
      this.ports.copyStorage.keys(this.basePrefix).catch(() => []),
    ]);
    const key = baseKeys.find((candidate) => candidate === patch?.baseKey) ?? baseKeys[0];
    const base = key && (await this.readLayer(key));
    if (!base) return null;
    this.base = { key, copy: applyLayer(null, base) };
    return patch?.baseKey === key ? applyLayer(this.base.copy, patch) : this.base.copy;
  }

  /** How recent the saved copy is, without reading all of it. 0 when there is none. */
  async asOf(): Promise<number> {
    const patch = await this.readLayer(this.patchKey);
    return patch ? Date.parse(patch.changes.serverTime) : 0;
  }

  async save(copy: TeamCopy): Promise<void> {
    const { copyStorage, random } = this.ports;
    const baseKeys = await copyStorage.keys(this.basePrefix);
    // Another tab may have replaced this one's base.
    if (this.base && baseKeys.includes(this.base.key)) {
      const { changes, size } = changesBetween(this.base.copy, copy);
      if (size <= MOST_PATCHED_RECORDS) return this.writeLayer(this.patchKey, this.base.key, changes, copy);
    }
    const key = this.basePrefix + randomUuid(random);
    await this.writeLayer(key, key, changesBetween(null, copy).changes, copy);
    await this.writeLayer(this.patchKey, key, changesBetween(copy, copy).changes, copy);
    // Only those that were there before, so two tabs doing this at once can't remove each other's.
    await copyStorage.remove(baseKeys);
    this.base = { key, copy };
  }

  /** After the server starts the copy over, nothing of the old one may stay on disk. */
  forgetBase(): void {
    this.base = null;
  }

  async wipe(): Promise<void> {
    const { copyStorage } = this.ports;
    this.forgetBase();
    await copyStorage.remove(await copyStorage.keys(this.prefix));
  }

  private async readLayer(key: string): Promise<Layer | undefined> {
    return parseJson(layerSchema, await this.ports.copyStorage.get(key).catch(() => null));
  }

  private writeLayer(
    key: string,
    baseKey: string,
    changes: Layer['changes'],
    { clockOffsetMs, ownMarks }: TeamCopy,
  ): Promise<void> {
    const layer: Layer = { release: RELEASE, baseKey, changes, clockOffsetMs, ownMarks };
    return this.ports.copyStorage.set(key, JSON.stringify(layer));
  }
}

function applyLayer(copy: TeamCopy | null, { release, changes, clockOffsetMs, ownMarks }: Layer): TeamCopy {
  // Another release of the app kept only the fields that it knew: show its copy, but ask for a whole new one.
  const cursor = release === RELEASE ? changes.cursor : '';
  return { ...applyChanges(copy, changes, 0), cursor, clockOffsetMs, ownMarks };
}
