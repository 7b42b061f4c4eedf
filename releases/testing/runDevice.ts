import { createApi } from '@/src/lib/api/client';
import { unreachable } from '@/src/lib/api/problem';
import { deviceTiming } from '@/src/lib/timing';
import { AccountSync } from '@/src/sync/accountSync';
import { Disk } from '@/src/sync/testing/disk';

/** Runs the real sync over these stored queue entries while `work` does, and returns the entries left. */
export async function runDevice({ url }, { token, user }, teamId, entries, work) {
  const disk = new Disk();
  for (const [key, text] of entries) disk.entries.set(key, text);
  let api = createApi(url, token);
  const noPause = async () => {};
  const ignore = () => {};
  const sync = new AccountSync(
    {
      api: (...call) => api(...call),
      queueStorage: disk.open(noPause),
      copyStorage: new Disk().open(noPause),
      ...deviceTiming,
    },
    user.id,
    { onState: ignore, onSignedOut: ignore, onRemoved: ignore },
  );
  await work(sync.team(teamId), () => (api = () => Promise.reject(unreachable())));
  await sync.stop();
  return [...disk.entries];
}
