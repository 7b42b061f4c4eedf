import type { Changes } from '@/domain/api/changes';
import { UNDO_WINDOW_MS } from '@/domain/parts/rights';
import type { Write } from '@/domain/writes';
import type { SyncPorts } from './ports';
import { SavedCopy } from './savedCopy';
import { SerialTasks } from './support';
import { applyChanges, type TeamCopy } from './teamCopy';
import { markTimes } from './teamView';

// Longer than the undo window. Once a mark is forgotten, Undo goes by the server's time for it, which can be later.
const OWN_MARKS_KEPT_MS = 2 * UNDO_WINDOW_MS;

// Two replies this close together may have read the database in either order.
const SAME_MOMENT_MS = 1000;

/** The copy in memory and on disk, changed by one task at a time so that it only moves forwards. */
export class Replica {
  copy: TeamCopy | null = null;
  private unsaved = false;
  private readonly saved: SavedCopy;
  private readonly tasks = new SerialTasks();

  constructor(
    ports: SyncPorts,
    prefix: string,
    private readonly onChange: () => void,
  ) {
    this.saved = new SavedCopy(ports, prefix);
  }

  /** Takes up the saved copy when there is none in memory, or another tab has saved a later one. */
  loadIfNewer(): Promise<void> {
    return this.exclusively(async () => {
      const isNewer = (asOf: number): boolean => !this.copy || asOf > this.copy.asOf + SAME_MOMENT_MS;
      if (this.copy && !isNewer(await this.saved.asOf())) return;
      // Asked again of what was loaded, which is only the older base when the patch can't be read.
      const saved = await this.saved.load();
      if (saved && isNewer(saved.asOf)) this.copy = saved;
      this.onChange();
    });
  }

  /** Nothing else moves the copy while `task` runs, so changes asked for from its cursor still fit on arrival. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tasks.run(task);
  }

  /**
   * Shows the changes, and resolves once they are on disk. Call it within `exclusively`. `receivedAt` is
   * when they arrived, since any wait after that would be mistaken for a difference between the clocks.
   */
  async advance(changes: Changes, receivedAt: number, settled: readonly Write[] = []): Promise<void> {
    const advanced = applyChanges(this.copy, changes, receivedAt);
    const undoable = Object.entries({ ...advanced.ownMarks, ...markTimes(settled) }).filter(
      ([, tappedAt]) => receivedAt - tappedAt <= OWN_MARKS_KEPT_MS,
    );
    if (changes.reset) this.saved.forgetBase();
    this.unsaved ||= changes.reset || changes.cursor !== this.copy?.cursor || settled.length > 0;
    const copy = { ...advanced, ownMarks: Object.fromEntries(undoable) };
    this.copy = copy;
    this.onChange();

    if (this.unsaved) await this.saved.save(copy);
    this.unsaved = false;
  }

  /** Call it within `exclusively`. */
  async wipe(): Promise<void> {
    this.copy = null;
    this.onChange();
    await this.saved.wipe();
  }
}
