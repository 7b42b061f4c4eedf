import { fileForm } from '@/server/testing/people';
import { adjust } from '@/server/testing/shop';

/** A shop's inventory and catalog, as its admin works them. */
export function stockroomOf(shop) {
  const { admin } = shop;
  const team = `/teams/${shop.team.id}`;
  const inventory = () => admin.get(`${team}/inventory`);
  const copy = () => admin.get(`${team}/changes`);
  let partCount = 0;

  return {
    team,
    inventory,
    copy,
    reread: async (item) => (await inventory()).items.find(({ id }) => id === item.id),
    itemNamed: async (name) => (await inventory()).items.find((item) => item.name === name),
    unsorted: async () => (await inventory()).bins[0],
    addBin: (label, robot?) => admin.post(`${team}/bins`, { label, robotId: robot?.id }),
    addRobot: (name) => admin.post(`${team}/robots`, { name, season: 2027 }),
    addListing: (fields) => admin.post(`${team}/catalog`, { vendor: 'Acme', ...fields }),
    search: async (words) => (await admin.get(`${team}/catalog?search=${encodeURIComponent(words)}`)).items,
    importFile: (contents) => admin.call('POST', `${team}/catalog/import`, fileForm('catalog.csv', contents)),
    reserve: (item, robot, qty) =>
      admin.call('PUT', `/inventory/${item.id}/reservations/${robot.id}`, { qty }),
    move: (item, from, to, qty) =>
      admin.call('POST', `/inventory/${item.id}/moves`, { fromBinId: from.id, toBinId: to.id, qty }),
    linkOf: async (part) => (await copy()).catalogLinks.find(({ id }) => id === part.id),

    async addItem(name, onHand = 0) {
      const item = await admin.post(`${team}/inventory`, { name });
      if (onHand > 0) await shop.send(admin, adjust(item, onHand));
      return item;
    },

    async addBoughtPart({ robot = shop.robot, ...fields }) {
      partCount += 1;
      return admin.post(`/robots/${robot.id}/parts`, {
        name: `Bought part ${partCount}`,
        partNumber: `BUY-${partCount}`,
        quantity: 1,
        classification: 'cots',
        subsystem: 'Drive',
        ...fields,
      });
    },
  };
}
