import { statfs } from 'node:fs/promises';
import { DISK_FULL } from '@/domain/api/errors';
import { MEGABYTE } from '@/domain/common/limits';
import { sqliteSizes } from '../db/sqlite';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

const RESERVE = { bytes: 500 * MEGABYTE, shareOfSmallDisk: 1 / 5 };
const FULL_BELOW_BYTES = MEGABYTE;
/** How long a failed write counts as proof that the disk is full. Waiting devices try again sooner. */
const FAILURE_STANDS_MS = 2 * 60_000;

const FULL_IN_POSTGRES = '53100';
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', FULL_IN_POSTGRES];

export const isFullDiskError = (error: unknown): boolean =>
  FULL_DISK_CODES.includes((error as NodeJS.ErrnoException).code ?? '');

const noRoom = (problem: string): Refusal =>
  new Refusal(507, DISK_FULL, `${problem} Ask whoever runs the server to make room.`);

export const diskFull = (): Refusal => noRoom('The server’s disk is full.');

/** `reserveBytes` is the room kept for marks, which neither uploads nor backups may take. */
export async function measureDisk(folder: string): Promise<{ freeBytes: number; reserveBytes: number }> {
  const { bavail, blocks, bsize } = await statfs(folder);
  return {
    freeBytes: bavail * bsize,
    reserveBytes: Math.min(RESERVE.bytes, blocks * bsize * RESERVE.shareOfSmallDisk),
  };
}

/** The disk under the database. PostgreSQL's has no `folder` to measure, and is known only by its failures. */
export class Disk {
  private failedAt = -Infinity;

  constructor(private readonly folder?: string) {}

  noteFailedWrite(): void {
    this.failedAt = performance.now();
  }

  noteWrite(): void {
    this.failedAt = -Infinity;
  }

  async isFull(): Promise<boolean> {
    if (performance.now() - this.failedAt < FAILURE_STANDS_MS) return true;
    return this.folder !== undefined && (await measureDisk(this.folder)).freeBytes < FULL_BELOW_BYTES;
  }

  async hasRoomFor(db: Db, fileBytes: number): Promise<boolean> {
    if (!this.folder) return true;
    const { freeBytes, reserveBytes } = await measureDisk(this.folder);
    // A file is written twice: to SQLite's log, and from there to the database.
    const missingBytes = 2 * fileBytes + reserveBytes - freeBytes;
    // Deleting files frees room only inside the database, where the log can't use it.
    return (
      missingBytes <= 0 || missingBytes <= Math.min((await sqliteSizes(db)).spareBytes, reserveBytes / 2)
    );
  }

  async requireRoomFor(db: Db, fileBytes: number): Promise<void> {
    if (!(await this.hasRoomFor(db, fileBytes)))
      throw noRoom('The server’s disk is too full for more files.');
  }
}
