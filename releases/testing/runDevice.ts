import { createApi } from '@/src/lib/api/client';
import { unreachable } from '@/src/lib/api/problem';
import { deviceTiming } from '@/src/lib/timing';
import { AccountSync } from '@/src/sync/accountSync';
import { sentPrefix } from '@/src/sync/sentLog';
import { Disk } from '@/src/sync/testing/disk';

function diskWith(entries = []) {
  const disk = new Disk();
  for (const [key, text] of entries) disk.entries.set(key, text);
  return disk;
}

const noSignal = () => Promise.reject(unreachable());

/** Runs the real sync over a stored `{queue, sent, copy}` while `work` does, and returns them as it leaves them. With no `url`, there is no signal. */
export async function runDevice({ url, token, userId, teamId }: any, stored, work) {
  const [queueDisk, copyDisk] = [
    diskWith([...(stored.queue ?? []), ...(stored.sent ?? [])]),
    diskWith(stored.copy),
  ];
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
  const entries = [...queueDisk.entries];
  const sent = entries.filter(([key]) => key.startsWith(sentPrefix('')));
  return {
    queue: entries.filter((entry) => !sent.includes(entry)),
    sent,
    copy: [...copyDisk.entries],
    state,
  };
}
