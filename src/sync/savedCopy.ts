import { z } from 'zod';
import { changesSchema } from '@/domain/changes';
import { parseJson } from '../lib/json';
import type { SyncPorts } from './ports';
import { randomUuid } from './support';
import { applyChanges, changesBetween, type TeamCopy } from './teamCopy';

const layerSchema = z.object({
  baseId: z.string(),
  changes: changesSchema,
  ownMarks: z.record(z.string(), z.number()),
});
type Layer = z.infer<typeof layerSchema>;

const MOST_PATCHED_RECORDS = 150;

/**
 * The team copy on disk, as a full base and a small patch over it, so that saving after a mark costs
 * the same with 3,000 parts as with 30.
 */
export class SavedCopy {
  private base: { id: string; copy: TeamCopy } | null = null;

  constructor(
    private readonly ports: Pick<SyncPorts, 'copyStorage' | 'random'>,
    private readonly prefix: string,
  ) {}

  /** Null when there is none or it can't be read: the server has another. */
  async load(): Promise<TeamCopy | null> {
    const [base, patch] = await Promise.all([this.readLayer('base'), this.readLayer('patch')]);
    if (!base) return null;
    this.base = { id: base.baseId, copy: applyLayer(null, base) };
    return patch?.baseId === base.baseId ? applyLayer(this.base.copy, patch) : this.base.copy;
  }

  async save(copy: TeamCopy): Promise<void> {
    const { copyStorage, random } = this.ports;
    // Another tab may have put its own base there.
    if (this.base && this.base.id === (await copyStorage.get(`${this.prefix}baseId`))) {
      const { changes, size } = changesBetween(this.base.copy, copy);
      if (size <= MOST_PATCHED_RECORDS) return this.writeLayer('patch', this.base.id, changes, copy);
    }
    const id = randomUuid(random);
    await copyStorage.set(`${this.prefix}baseId`, id);
    await this.writeLayer('base', id, changesBetween(null, copy).changes, copy);
    this.base = { id, copy };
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

  private async readLayer(name: string): Promise<Layer | undefined> {
    return parseJson(layerSchema, await this.ports.copyStorage.get(this.prefix + name).catch(() => null));
  }

  private writeLayer(
    name: string,
    baseId: string,
    changes: Layer['changes'],
    { ownMarks }: TeamCopy,
  ): Promise<void> {
    return this.ports.copyStorage.set(
      this.prefix + name,
      JSON.stringify({ baseId, changes, ownMarks } satisfies Layer),
    );
  }
}

function applyLayer(copy: TeamCopy | null, { changes, ownMarks }: Layer): TeamCopy {
  return { ...applyChanges(copy, changes, 0), ownMarks };
}
