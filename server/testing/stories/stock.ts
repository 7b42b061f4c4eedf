import { adjust } from '@/server/testing/shop';
import { daysAgo, listingAt } from '../season';

export async function stockStory({ call, admin, team, robot, bought, round }) {
  const item = await call('POST /teams/:id/inventory', [team], { name: `Rivet ${round}` });
  const [from, to] = [
    await admin.post(`/teams/${team.id}/bins`, { label: `Shelf ${round}` }),
    await call('POST /teams/:id/bins', [team], { label: `Tote ${round}` }),
  ];
  const { cursor: since } = await admin.get(`/teams/${team.id}/changes`);
  const writes = [adjust(item, 10, { binId: from.id })];
  await call('POST /teams/:id/writes', [team], { sentAt: daysAgo(0), since, writes });
  await call('POST /inventory/:id/moves', [item], { fromBinId: from.id, toBinId: to.id, qty: 2 });
  await call('PUT /inventory/:id/reservations/:robotId', [item, robot], { qty: 3 });
  const listing = await call('POST /teams/:id/catalog', [team], listingAt(50_000 + round));
  await call('DELETE /parts/:id/catalog-link', [bought[round]]);
  await call('PUT /parts/:id/catalog-link', [bought[round]], { catalogItemId: listing.id });
  await call('POST /inventory/:id/reservations', [item], { robotId: robot.id, delta: 1 });
  await call('PATCH /inventory/:id', [item], { name: `Blind rivet ${round}` });
  await call('PATCH /bins/:id', [to], { label: `Crate ${round}`, robotId: robot.id });
  await call('DELETE /bins/:id', [to]);

  const corrected = await call('PATCH /teams/:id/catalog/:listingId', [team, listing], {
    sku: `AX-${round}`,
  });
  await call('DELETE /teams/:id/catalog/:listingId', [team, corrected]);
  await call('PUT /parts/:id/inventory-item', [bought[round]], { inventoryItemId: item.id });
  await call('DELETE /inventory/:id', [item]);
}
