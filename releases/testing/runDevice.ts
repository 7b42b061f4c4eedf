import { createApi } from '@/src/lib/api/client';
import { unreachable } from '@/src/lib/api/problem';
import { deviceTiming } from '@/src/lib/timing';
import { AccountSync } from '@/src/sync/accountSync';
import { Disk } from '@/src/sync/testing/disk';

function diskWith(entries = []) {
  const disk = new Disk();
  for (const [key, text] of entries) disk.entries.set(key, text);
  return disk;
}

const noSignal = () => Promise.reject(unreachable());

/** Runs the real sync over a stored `{queue, copy}` while `work` does, and returns them as it leaves them. With no `url`, there is no signal. */
export async function runDevice({ url, token, userId, teamId }: any, stored, work) {
  const [queueDisk, copyDisk] = [diskWith(stored.queue), diskWith(stored.copy)];
  let api = url ? createApi(url, token) : noSignal;
  let state;
  const noPause = async () => {};
  const ignore = () => {};
  const sync = new AccountSync(
    {
      api: (...call) => api(...call),
      queueStorage: queueDisk.open(noPause),
      copyStorage: copyDisk.open(noPause),
      logFault: ignore,
      ...deviceTiming,
    },
    userId,
    { onState: (_, next) => (state = next), onSignedOut: ignore, onRemoved: ignore },
  );
  await work(sync.team(teamId), () => (api = noSignal));
  await sync.stop();
  return { queue: [...queueDisk.entries], copy: [...copyDisk.entries], state };
}
