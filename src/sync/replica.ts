import type { Changes } from '@/domain/changes';
import { UNDO_WINDOW_MS } from '@/domain/rights';
import type { Write } from '@/domain/writes';
import type { SyncPorts } from './ports';
import { SavedCopy } from './savedCopy';
import { Turns } from './support';
import { applyChanges, type TeamCopy } from './teamCopy';
import { markTimes } from './teamView';

/** The copy in memory and on disk, and the turn-taking that keeps it moving only forwards. */
export class Replica {
  copy: TeamCopy | null = null;
  private unsaved = false;
  private readonly saved: SavedCopy;
  private readonly turns = new Turns();

  constructor(
    private readonly ports: SyncPorts,
    prefix: string,
    private readonly onChange: () => void,
  ) {
    this.saved = new SavedCopy(ports, prefix);
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      this.copy = await this.saved.load();
      this.onChange();
    });
  }

  /** Nothing else moves the copy while `task` runs, so changes asked for from its cursor still fit on arrival. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.turns.take(task);
  }

  /** Shows the changes, and resolves once they are on disk. Call it in turn. */
  async advance(changes: Changes, settled: readonly Write[] = []): Promise<void> {
    const now = this.ports.now();
    const advanced = applyChanges(this.copy, changes, now);
    const undoable = Object.entries({ ...advanced.ownMarks, ...markTimes(settled) }).filter(
      ([, tappedAt]) => now - tappedAt <= UNDO_WINDOW_MS,
    );
    if (changes.reset) this.saved.forgetBase();
    this.unsaved ||= changes.reset || changes.cursor !== this.copy?.cursor || settled.length > 0;
    const copy = { ...advanced, ownMarks: Object.fromEntries(undoable) };
    this.copy = copy;
    this.onChange();

    if (this.unsaved) await this.saved.save(copy);
    this.unsaved = false;
  }

  /** Call it in turn. */
  async wipe(): Promise<void> {
    this.copy = null;
    this.onChange();
    await this.saved.wipe();
  }
}
