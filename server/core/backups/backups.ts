import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { DAY_MS } from '@/domain/common/time';
import { sqliteSizes } from '../db/sqlite';
import type { Db } from '../db/tables';
import { measureDisk } from '../host/disk';
import { failure } from '../host/failure';
import type { BackupSettings } from '../settings';
import { copyDatabase, DRAFT_SUFFIX } from './copyDatabase';

const UPGRADE_KEPT_MS = 30 * DAY_MS;

// Only files with these names are ever deleted: the folder may hold the host's own too.
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const UPGRADE = /^upgrade-\d{4}-\d\d-\d\d-from-\d+\.sqlite$/;
const DRAFT = new RegExp(`^(daily|upgrade)-.+\\${DRAFT_SUFFIX}(-journal)?$`);

const dayOf = (time: Date): string => time.toISOString().slice(0, 10);

/** The backups that the server takes of its SQLite database unasked. */
export class Backups {
  /** Whether the last try at a daily one failed. */
  isFailing = false;
  private readonly folder: string;

  constructor(
    private readonly db: Db,
    private readonly database: string,
    private readonly settings: BackupSettings,
  ) {
    this.folder = resolve(settings.folder ?? join(dirname(database), 'backups'));
  }

  /** Named by the number of migrations so far, so that an upgrade that keeps failing doesn't pile them up. */
  async takeBeforeUpgrade(now: Date, migrationCount: number): Promise<void> {
    try {
      await this.take(`upgrade-${dayOf(now)}-from-${migrationCount}.sqlite`);
    } catch (error) {
      const { message } = failure(`back it up to ${this.folder} before upgrading it`, error);
      const advice =
        'Nothing was changed. Set BACKUP_DIR to another folder, or BACKUPS_KEPT=0 to go without.';
      throw new Error(`${message} ${advice}`, { cause: error });
    }
  }

  /** Takes today's unless it is there, and only then lets old ones go. */
  async takeDaily(now: Date, stopping: AbortSignal): Promise<void> {
    // A new server's first backup would otherwise be of nothing, and stand for the whole day.
    const hasAccounts = await this.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (!hasAccounts) return;
    const todays = `daily-${dayOf(now)}.sqlite`;
    try {
      if (!(await this.list(DAILY)).includes(todays)) await this.take(todays, stopping);
      // Later ones come from a wrong clock, then or now, and must not push today's out.
      const dailies = (await this.list(DAILY)).filter((name) => name <= todays);
      await this.remove(dailies.slice(0, -this.settings.kept));
      const oldestUpgrade = `upgrade-${dayOf(new Date(now.getTime() - UPGRADE_KEPT_MS))}`;
      await this.remove((await this.list(UPGRADE)).filter((name) => name < oldestUpgrade));
      this.isFailing = false;
    } catch (error) {
      if (stopping.aborted) return;
      this.isFailing = true;
      throw failure(`take the daily backup in ${this.folder}`, error);
    }
  }

  private async take(name: string, stopping?: AbortSignal): Promise<void> {
    await this.remove(await this.list(DRAFT));
    await this.makeRoom();
    await copyDatabase(this.database, join(this.folder, name), stopping);
  }

  /** A backup never takes the room kept for marks. Old dailies give way where that is enough, but not the latest. */
  private async makeRoom(): Promise<void> {
    const { freeBytes, reserveBytes } = await measureDisk(this.folder);
    let missingBytes = (await sqliteSizes(this.db)).usedBytes + reserveBytes - freeBytes;
    const givingWay = [];
    for (const name of (await this.list(DAILY)).slice(0, -1)) {
      if (missingBytes <= 0) break;
      missingBytes -= (await stat(join(this.folder, name))).size;
      givingWay.push(name);
    }
    if (missingBytes > 0) throw new Error('The disk is too full.');
    await this.remove(givingWay);
  }

  /** Oldest first. */
  private async list(kind: RegExp): Promise<string[]> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    return (await readdir(this.folder)).filter((name) => kind.test(name)).sort();
  }

  private async remove(names: string[]): Promise<void> {
    for (const name of names) await rm(join(this.folder, name), { force: true });
  }
}
