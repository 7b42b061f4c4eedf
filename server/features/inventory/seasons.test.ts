import fc from 'fast-check';
import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { applyChanges } from '@/src/sync/teamCopy';
import { stockroomOf } from './testing/stockroom';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const aPart = fc.nat(3);
const aListing = fc.nat(2);
const action = fc.oneof(
  fc.tuple(fc.constant('stock'), aPart, fc.integer({ min: 1, max: 8 })),
  fc.tuple(fc.constant('take'), aPart, fc.integer({ min: 1, max: 4 })),
  fc.tuple(fc.constant('reserve'), aPart, fc.nat(4)),
  fc.tuple(fc.constant('receive'), aPart),
  fc.tuple(fc.constant('rematch'), aPart, aListing),
  fc.tuple(fc.constant('unlink'), aPart),
  fc.tuple(fc.constant('importReseller'), aListing),
);

/** Two robots that each use the same two products, and a third listing to match them to. */
async function openSeason() {
  const shop = await openShop(server);
  const room = stockroomOf(shop);
  const robots = [shop.robot, await room.addRobot('Beta')];
  const listings = [];
  for (const sku of ['AC-100', 'AC-200', 'AC-300'])
    listings.push(await room.addListing({ sku, name: `Kit ${sku}` }));
  const parts = [];
  for (const { sku } of listings.slice(0, 2))
    for (const robot of robots)
      parts.push(await room.addBoughtPart({ robot, partNumber: sku, quantity: 2 + parts.length }));

  // Writes name the items that a device saw at the start, as they would from a queue.
  const { items } = await room.inventory();
  const itemOf = (part) => items[part >> 1];
  const robotOf = (part) => robots[part % 2];
  const accepted = [];
  async function change(part, delta, fields = {}) {
    const [{ status }] = await shop.send(shop.admin, adjust(itemOf(part), delta, fields));
    expect(delta > 0 ? [200] : [200, 422]).toContain(status);
    if (status === 200) accepted.push(delta);
  }
  const actions = {
    stock: (part, qty) => change(part, qty),
    take: (part, qty) => change(part, -qty, { robotId: robotOf(part).id }),
    reserve: (part, qty) => room.reserve(itemOf(part), robotOf(part), qty),
    receive: (part) => room.receive(parts[part]),
    rematch: (part, listing) => room.match(parts[part], listings[listing]),
    unlink: (part) => room.unlink(parts[part]),
    importReseller: (listing) => room.importFile(`vendor,sku,name\nOther,${listings[listing].sku},Resold`),
  };
  return { shop, room, parts, actions, accepted };
}

async function buyWhatIsListed({ shop, room, parts }) {
  for (const { name, toBuy } of (await room.inventory()).unmatched) await room.addItem(name, toBuy);
  const { catalogLinks } = await room.copy();
  for (const item of (await room.inventory()).items.filter(({ toBuy }) => toBuy > 0)) {
    await shop.send(shop.admin, adjust(item, item.toBuy));
    if (item.held <= item.onHand) continue;
    // New stock looks like pieces that were Received and never stocked, until its own parts are Received.
    const linked = catalogLinks.filter(({ catalogItemId }) => catalogItemId === item.catalogItemId);
    const partIds = [...item.matchedPartIds, ...linked.map(({ id }) => id)];
    for (const part of parts.filter(({ id }) => partIds.includes(id))) await room.receive(part);
  }
}

test(
  'through takes, receipts and match changes no stock is stranded, and buying what is listed leaves nothing to buy',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 4, maxLength: 14 }), async (steps) => {
        const season = await openSeason();
        const { shop, room, actions, accepted } = season;
        let following = applyChanges(null, await room.copy(), 0);
        for (const [name, first, second] of steps) {
          await actions[name](first, second);
          const stocked = (await room.inventory()).items.filter(({ onHand }) => onHand > 0);
          expect(sum(stocked.map(({ onHand }) => onHand))).toBe(sum(accepted));
          expect(stocked.filter(({ required }) => required === 0)).toEqual([]);
          const since = encodeURIComponent(following.cursor);
          following = applyChanges(following, await shop.admin.get(`${room.team}/changes?since=${since}`), 0);
        }
        expect(following.records).toEqual(applyChanges(null, await room.copy(), 0).records);

        await buyWhatIsListed(season);
        expect(await room.exported()).toBe('Nothing to buy.');
      }),
      { seed: 2027, numRuns: 25 },
    ),
  120_000,
);
