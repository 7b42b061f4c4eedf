import fc from 'fast-check';
import { MediaCache } from '../mediaCache';
import { MediaShelf } from './shelf';
import { fakeDevice } from './testing/fakeDevice';

const MB = 1024 * 1024;
const ofSize = (megabytes) => ({ byteLength: megabytes * MB });

/** A cache whose server has files of these sizes, keyed by position. */
function cacheOn(device, sizes) {
  const fetched = [];
  const api = async (_call, { params: { id } }) => fetched.push(id) && ofSize(sizes[id]);
  const shelf = new MediaShelf(device.disk);
  const cache = new MediaCache(shelf, api, '', new AbortController().signal);
  const keys = Object.keys(sizes);
  async function stock(wanted = keys) {
    await cache.keep(wanted, new Set(keys));
    for (const key of wanted) if (!(await cache.fetchAhead(key))) break;
  }
  return { shelf, cache, keys, fetched, stock };
}

test('whatever was there before, a device keeps the most wanted files within 200 MB, and fetches none twice', async () => {
  const files = fc.array(fc.tuple(fc.integer({ min: 1, max: 25 }), fc.boolean()), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.asyncProperty(files, async (drawn) => {
    const sizes = drawn.map(([size]) => size);
    const device = fakeDevice();
    drawn.forEach(([size, isHeld], key) => isHeld && device.files.set(String(key), size * MB));
    const first = cacheOn(device, sizes);
    await first.stock();

    expect(device.cachedBytes()).toBeLessThanOrEqual(200 * MB);
    let before = 0;
    const promised = first.keys.filter((key) => (before += sizes[key]) <= 175);
    expect(promised.filter((key) => !device.files.has(key))).toEqual([]);
    expect(first.fetched.filter((key) => !device.files.has(key))).toEqual([]);

    const nextLaunch = cacheOn(device, sizes);
    await nextLaunch.stock();
    expect(nextLaunch.fetched).toEqual([]);
  });
  await fc.assert(property, { seed: 14 });
});

test('a file opened by hand stays while there is room, and one that no part uses goes', async () => {
  const device = fakeDevice();
  device.files.set('replaced', MB);
  const { cache, stock } = cacheOn(device, [1, 1]);
  await cache.handOver('1', 'a.pdf', 'application/pdf');
  await stock(['0']);
  expect([...device.files.keys()]).toEqual(['1', '0']);
  expect([cache.has('0'), cache.has('replaced')]).toEqual([true, false]);
});

describe('on a nearly full device', () => {
  test('a tap is saved at the cost of the least wanted files, which don’t come back to fill it', async () => {
    const device = fakeDevice(40 * MB);
    const { shelf, stock } = cacheOn(device, [10, 10, 10, 10]);
    await stock();
    expect(device.files.size).toBe(4);

    await shelf.yieldingTo(device.queue).set('tap', 'mark');
    await stock();
    expect([[...device.taps.values()], [...device.files.keys()]]).toEqual([['mark'], ['0', '1', '2']]);
  });

  test('fetching ahead gives up rather than trying for ever, and what someone opens still shows', async () => {
    const device = fakeDevice(25 * MB);
    const { cache, stock, fetched } = cacheOn(device, [10, 10, 10, 20]);
    await stock();
    await stock();
    expect(fetched.length).toBe(new Set(fetched).size);
    expect(device.files.has('0')).toBe(true);
    expect(await cache.pictureUri('3', new AbortController().signal)).toBe('file:3');
  });

  test('with nothing left to give up a save fails, and another kind of failure costs no file', async () => {
    await expect(
      new MediaShelf(fakeDevice(0).disk).yieldingTo(fakeDevice(0).queue).set('tap', 'mark'),
    ).rejects.toMatchObject({ name: 'QuotaExceededError' });

    const device = fakeDevice();
    const { shelf, stock } = cacheOn(device, [1]);
    await stock();
    const broken = { set: () => Promise.reject(new Error('Connection lost')) };
    await expect(shelf.yieldingTo(broken).set('tap', 'mark')).rejects.toThrow('Connection lost');
    expect(device.files.size).toBe(1);
  });
});
