/** What the network does to one request. `{}` delivers it and its reply. */
export interface Fate {
  outMs?: number;
  backMs?: number;
  /** The reply trickles in, some of it every second. */
  arrivingSeconds?: number;
  lose?: 'request' | 'reply';
  /** The loss raises no error: the caller is left waiting. */
  silently?: boolean;
  /** Something on the way answers in the server's place. */
  answer?: { status: number; data: string; headers: object };
  /** The server gets the request again, this much later. */
  repeatAfterMs?: number;
}

const LEG_MS = 20;

export const htmlPage = (status) => ({
  status,
  data: '<h1>Guest Wi-Fi</h1>',
  headers: { 'content-type': 'text/html' },
});

/** Gives the next `count` batches of writes this fate, and leaves all else alone. */
export function onWrites(fate: Fate, count = Infinity) {
  return ({ method }) => (method === 'POST' && count-- > 0 ? fate : {});
}

/** An axios adapter that carries a device's calls to the server, as `device.network` decides. */
export function faultyAdapter(device, life) {
  const { world } = device;
  return ({ method, url, params, data, headers, signal, onDownloadProgress = () => {} }) =>
    new Promise((resolve, reject) => {
      const request = {
        method: method.toUpperCase(),
        url,
        params,
        body: data && JSON.parse(data),
        authorization: headers.Authorization,
      };
      const record = { ...request, startedAt: world.clock.now, endedAt: Infinity };
      const fate: Fate = device.network(request);
      const { outMs = LEG_MS, backMs = LEG_MS } = fate;
      device.requests.push(record);

      const end = (reply?) => {
        record.endedAt = Math.min(record.endedAt, world.clock.now);
        if (reply && device.online) resolve(reply);
        else reject(new Error('Network Error'));
      };
      const arrive = async (reply) => {
        for (let left = fate.arrivingSeconds ?? 0; left > 0; left -= 1) {
          onDownloadProgress();
          await life.pause(1000);
        }
        if (reply || !fate.silently) await life.pause(backMs).then(() => end(reply));
      };
      const comeBack = (reply?) => void arrive(reply);
      signal.addEventListener('abort', () => end());

      if (!device.online || fate.lose === 'request') return comeBack();
      if (fate.answer) return comeBack(fate.answer);
      const awaited = () => life.alive && !signal.aborted;
      world.clock.schedule(
        () => world.serve(request, awaited, (reply) => comeBack(fate.lose ? undefined : reply)),
        outMs,
      );
      if (fate.repeatAfterMs) world.clock.schedule(() => world.answer(request), outMs + fate.repeatAfterMs);
    });
}
