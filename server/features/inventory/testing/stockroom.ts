import { demandOf, partsToSource } from '@/domain/inventory/demand';
import { orderOf, orderText } from '@/domain/inventory/order';
import { figuresOf } from '@/domain/inventory/toBuy';
import { fileForm } from '@/server/testing/people';
import { adjust, mark } from '@/server/testing/shop';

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

    match: (part, listing, fields = {}) =>
      admin.put(`/parts/${part.id}/catalog-link`, { catalogItemId: listing.id, ...fields }),
    unlink: (part, query = '') => admin.delete(`/parts/${part.id}/catalog-link${query}`),
    receive: (part) => shop.send(admin, mark(part.steps[0])),
    history: async (item) => (await admin.get(`/inventory/${item.id}/adjustments`)).adjustments,

    /** The export, as a device works it out from its copy. */
    async exported() {
      const { parts, robots, inventoryItems: items, catalogLinks: links, catalogItems } = await copy();
      const listings = new Map<string, any>(catalogItems.map((listing) => [listing.id, listing]));
      const demand = demandOf(partsToSource<any>(parts, robots), { items, links, listings });
      const counted = items.map((item) => ({ ...item, ...figuresOf(item, demand) }));
      return orderText(orderOf(counted, listings, demand.unmatched));
    },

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
