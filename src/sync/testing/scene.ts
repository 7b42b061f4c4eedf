import { startServer } from '../../../server/testing/server';
import { adjust, openShop } from '../../../server/testing/shop';
import { Device } from './device';
import { World } from './world';

/** A server of its own with a team, a three-step part and ten bearings in stock. */
export async function setScene() {
  const server = await startServer();
  const world = new World(server);
  const shop = await openShop(server);
  const part = await shop.addPart();
  const item = await shop.admin.post(`/teams/${shop.team.id}/inventory`, { name: 'Bearing' });
  await shop.send(shop.admin, adjust(item, 10));
  const rows = (table) => world.server.context.db.selectFrom(table).selectAll();

  return {
    server,
    world,
    clock: world.clock,
    shop,
    part,
    item,
    rows,
    openDevice: (person = shop.member, options = {}) =>
      new Device(world, person, shop.team.id, options).open(),
    savedSteps: async ({ id } = part) => (await world.call(shop.admin, 'GET', `/parts/${id}`)).steps,
    /** The stock changes that the server made after the first ten. */
    savedDeltas: async () =>
      (await rows('stockAdjustments').where('delta', '!=', 10).orderBy('delta').execute()).map(
        ({ delta }) => delta,
      ),
  };
}

export const statuses = (records) => records.map(({ status }) => status);

/** The values that `read` takes on the device's screen from now on, without repeats. */
export function follow(device, read) {
  const seen = [read()];
  device.onState = () => read() === undefined || read() === seen.at(-1) || seen.push(read());
  return seen;
}
