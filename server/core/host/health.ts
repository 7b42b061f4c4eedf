import { DISK_FULL } from '@/domain/api/errors';
import { LIMITS } from '@/domain/common/limits';
import type { Context } from '../context';
import type { App } from '../http/types';
import { startUpkeep } from '../upkeep';
import { diskFull, isFullDiskError } from './disk';

const CLOCK_BEHIND = 'The computer’s clock has gone back. Marks are dated as if it hadn’t. Check its time.';

interface Trouble {
  status: string;
  message: string;
  holds: (context: Context) => Promise<boolean> | boolean;
}

/** Worst first. Anyone can read these, so they give no paths or sizes. */
const TROUBLES: Trouble[] = [
  { status: DISK_FULL, message: diskFull().message, holds: ({ disk }) => disk.isFull() },
  {
    status: 'disk_low',
    message: 'The server’s disk is nearly full. Uploads are being refused, to leave room for marks.',
    holds: async ({ disk, db }) => !(await disk.hasRoomFor(db, LIMITS.mediaBytes)),
  },
  {
    status: 'backup_failed',
    message: 'The daily backup failed. The log says why.',
    holds: ({ backups }) => backups?.isFailing ?? false,
  },
  { status: 'clock_behind', message: CLOCK_BEHIND, holds: ({ clock }) => clock.isComputerBehind },
];

/** Takes the daily backup, and tells the host of trouble in the log and at `/health`. */
export function lookAfterHost(app: App, context: Context): void {
  const { backups, clock, commits, disk } = context;
  startUpkeep(app, async (stopping) => {
    if (clock.isComputerBehind) app.log.error(CLOCK_BEHIND);
    await backups?.takeDaily(context.now(), stopping);
  });

  commits.onCommit(() => disk.noteWrite());
  app.addHook('onError', async (_request, _reply, error) => {
    if (isFullDiskError(error)) disk.noteFailedWrite();
  });

  app.get('/health', { config: { access: 'anyone' } }, async (_request, reply) => {
    for (const { status, message, holds } of TROUBLES) {
      if (await holds(context)) return reply.code(status === DISK_FULL ? 503 : 200).send({ status, message });
    }
    return { status: 'ok' };
  });
}
