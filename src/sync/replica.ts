import type { Changes } from '@/domain/api/changes';
import type { LaterRobots } from '@/domain/parts/laterRobots';
import { UNDO_WINDOW_MS } from '@/domain/parts/rights';
import type { Write } from '@/domain/writes';
import type { SyncPorts } from './ports';
import { SavedCopy } from './savedCopy';
import { SerialTasks } from './support';
import { applyChanges, recordKey, withMissing, type TeamCopy } from './teamCopy';
import { markTimes } from './teamView';

// Longer than the undo window. Once a mark is forgotten, Undo goes by the server's time for it, which can be later.
const OWN_MARKS_KEPT_MS = 2 * UNDO_WINDOW_MS;

// Two replies this close together may have read the database in either order.
const SAME_MOMENT_MS = 1000;

/** What to ask the server next, with what it takes to tell whether the answer still fits when it comes. */
export interface Question {
  query: { since?: string; later: LaterRobots; robotId?: string };
  lineage: Lineage;
}

/** Lasts while one copy is brought forward by changes, until another takes its place. */
class Lineage {
  /** The records removed while robots were pending, which a reply from before that mustn't bring back. */
  readonly removedKeys = new Set<string>();
}

/** The copy in memory and on disk, changed by one task at a time so that it only moves forwards. */
export class Replica {
  copy: TeamCopy | null = null;
  private unsaved = false;
  private lineage = new Lineage();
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
      if (saved && isNewer(saved.asOf)) {
        this.copy = saved;
        this.lineage = new Lineage();
      }
      this.onChange();
    });
  }

  /** Nothing else moves the copy while `task` runs, so changes asked for from its cursor still fit on arrival. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tasks.run(task);
  }

  nextQuestion(): Question {
    const { copy, lineage } = this;
    // A device in use keeps every active robot, since a whole copy replaces what is on its screen.
    const later = copy ? 'inactive' : 'past';
    return { query: { since: copy?.cursor, later, robotId: copy?.pendingRobots[0] }, lineage };
  }

  /** Like `advance`, for an answer that was fetched while the copy was free to move. */
  async takeAnswer({ query, lineage }: Question, changes: Changes, receivedAt: number): Promise<void> {
    const { copy } = this;
    // A send may have moved the copy meanwhile, and this answer could then be the older.
    const fits = copy?.cursor === query.since;
    if (!copy || !query.robotId || changes.reset) return fits ? this.advance(changes, receivedAt) : undefined;
    if (lineage !== this.lineage) return;

    const pendingRobots = copy.pendingRobots.filter((id) => id !== query.robotId);
    this.unsaved = true;
    if (fits) return this.advance({ ...changes, pendingRobots }, receivedAt);
    // Asking again would never end on a slow link with someone tapping. What changed comes with the changes.
    return this.showAndSave({ ...withMissing(copy, changes, lineage.removedKeys), pendingRobots });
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
    if (changes.reset) {
      this.saved.forgetBase();
      this.lineage = new Lineage();
    } else if (advanced.pendingRobots.length > 0) {
      for (const [name, ids] of Object.entries(changes.removed ?? {}))
        for (const id of ids) this.lineage.removedKeys.add(recordKey(name, id));
    }
    this.unsaved ||= changes.reset || changes.cursor !== this.copy?.cursor || settled.length > 0;
    await this.showAndSave({ ...advanced, ownMarks: Object.fromEntries(undoable) });
  }

  /** Call it within `exclusively`. */
  async wipe(): Promise<void> {
    this.copy = null;
    this.onChange();
    await this.saved.wipe();
  }

  private async showAndSave(copy: TeamCopy): Promise<void> {
    this.copy = copy;
    this.onChange();
    if (this.unsaved) await this.saved.save(copy);
    this.unsaved = false;
  }
}
