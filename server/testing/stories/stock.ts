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
}
