import { everythingStored } from '@/server/testing/everythingStored';
import { clientFor, fileForm, signUp } from '@/server/testing/people';
import { startServerWithRoutes } from '@/server/testing/routeTable';
import { adjust, mark, openShop } from '@/server/testing/shop';

/** A route that isn't listed here must be for mentors and admins only. */
const OPEN_TO = {
  anyone: [
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /auth/options',
    'GET /health',
    'GET /openapi.json',
    'POST /auth/login',
    'POST /auth/magic-link',
    'POST /auth/magic-link/verify',
    'POST /auth/register',
  ],
  signedIn: [
    'DELETE /account',
    'GET /account',
    'GET /notifications',
    'GET /teams',
    'PATCH /account',
    'POST /auth/logout',
    'POST /join',
    'POST /join/withdraw',
    'POST /notifications/read',
    'POST /teams',
    'PUT /account/password',
  ],
  member: [
    'DELETE /teams/:id/members/:userId',
    'GET /media/:id',
    'GET /parts/:id',
    'GET /robots/:id/cad-links',
    'GET /robots/:id/parts',
    'GET /robots/:id/parts.csv',
    'GET /teams/:id/changes',
    'POST /parts/:id/cad-media/:kind',
    'POST /teams/:id/writes',
  ],
};

let server, routes, ours, theirs;

/** A team with a record in every table that a route's `:id` can name. */
async function furnishShop() {
  const shop = await openShop(server);
  const { admin, team, robot } = shop;
  const part = await shop.addPart();
  await admin.post(`/parts/${part.id}/media/drawing`, fileForm('plate.pdf', '%PDF-1.4'));
  await admin.post(`/robots/${robot.id}/cad-links`, fileForm('bom.csv', 'Name,Quantity\nGusset,2\n'));
  await admin.post(`/teams/${team.id}/invites`, { role: 'member', days: 1 });
  await (await signUp(server, 'Nia Newcomer')).post('/join', { code: team.joinCode });
  const item = await admin.post(`/teams/${team.id}/inventory`, { name: 'Bearing' });
  const bin = await admin.post(`/teams/${team.id}/bins`, { label: 'Drawer' });
  await shop.send(admin, adjust(item, 5, { binId: bin.id }));
  const machine = await admin.post(`/teams/${team.id}/machines`, { name: 'Router', type: 'router' });
  const catalogItem = await admin.post(`/teams/${team.id}/catalog`, {
    vendor: 'Shop',
    name: `Spacer ${team.id}`,
  });
  const boughtPart = await shop.addPart(['Received'], { classification: 'cots' });
  return { ...shop, part, boughtPart, item, bin, machine, catalogItem };
}

beforeAll(async () => {
  ({ server, routes } = await startServerWithRoutes({ webRoot: `${process.cwd()}/public` }));
  ours = await furnishShop();
  theirs = await furnishShop();
});
afterAll(() => server.stop());

const levelOf = ({ access }) => access.role ?? access;
const routesFor = (...levels) => routes.filter((route) => levels.includes(levelOf(route)));

async function pathOf({ url, access: { of } }) {
  const { team, teammate, robot } = ours;
  const record =
    of && of !== 'teams' && server.context.db.selectFrom(of).select('id').where('teamId', '=', team.id);
  const unfurnished = () => new Error(`Give furnishShop a record in ${of}.`);
  const { id } = record ? await record.executeTakeFirstOrThrow(unfurnished) : team;
  const params = { id, userId: teammate.id, robotId: robot.id, kind: 'drawing' };
  return url.replace(/:(\w+)/g, (_, name) => params[name] ?? name);
}

/** Calls each route, and lists those that didn't answer with this status. */
async function notAnswering(status, caller, called) {
  expect(called).not.toHaveLength(0);
  const others = [];
  for (const route of called) {
    const reply = await caller.call(route.verb, await pathOf(route), route.verb === 'GET' ? undefined : {});
    if (reply.status !== status) others.push(`${route.name}: ${reply.status}`);
  }
  return others;
}

async function changingNothing(act) {
  const withoutCounters = { except: ['teams', 'commits', 'writeOutcomes'] };
  const before = await everythingStored(server, withoutCounters);
  await act();
  expect(await everythingStored(server, withoutCounters)).toBe(before);
}

describe('every route', () => {
  test.each(Object.keys(OPEN_TO))('that is open to %s is meant to be', (level) => {
    expect(
      routesFor(level)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(OPEN_TO[level]);
  });

  test('that names a record checks whose team it is', () => {
    expect(routesFor('anyone', 'signedIn').filter(({ url }) => url.includes(':'))).toEqual([]);
  });

  test('refuses someone signed out, or with a session that has ended', () =>
    changingNothing(async () => {
      const guarded = routesFor('signedIn', 'member', 'mentor', 'admin');
      expect(await notAnswering(401, clientFor(server.url), guarded)).toEqual([]);
      expect(await notAnswering(401, clientFor(server.url, 'ended'), guarded)).toEqual([]);
    }));

  test('of a team doesn’t exist for another team’s admin', () =>
    changingNothing(async () => {
      expect(await notAnswering(404, theirs.admin, routesFor('member', 'mentor', 'admin'))).toEqual([]);
    }));

  test('refuses a role below its own', () =>
    changingNothing(async () => {
      expect(await notAnswering(403, ours.member, routesFor('mentor', 'admin'))).toEqual([]);
      expect(await notAnswering(403, ours.mentor, routesFor('admin'))).toEqual([]);
    }));

  test('that takes a session is kept out of caches', async () => {
    const reads = routesFor('signedIn', 'member', 'mentor', 'admin').filter(({ verb }) => verb === 'GET');
    expect(reads).not.toHaveLength(0);
    for (const route of reads) {
      const { headers } = await ours.admin.call('GET', await pathOf(route));
      expect([route.name, headers.get('cache-control')]).toEqual([route.name, 'no-store']);
    }
  });

  test('that members may read shows them no email or code', async () => {
    const { joinCode, invites } = await ours.admin.get(`/teams/${ours.team.id}/members`);
    for (const route of routesFor('member').filter(({ verb }) => verb === 'GET')) {
      const text = JSON.stringify(await ours.member.get(await pathOf(route)));
      for (const secret of ['@example.org', joinCode, invites[0].code]) expect(text).not.toContain(secret);
    }
  });
});

test('records name the team or part that they belong to', async () => {
  const { admin, team, part, item, bin, machine } = ours;
  const { items, bins } = await admin.get(`/teams/${team.id}/inventory`);
  const { members, joinRequests, invites } = await admin.get(`/teams/${team.id}/members`);
  for (const record of [item, bin, machine, items[0], bins[0], members[0], joinRequests[0], invites[0]]) {
    expect(record.teamId).toBe(team.id);
  }
  expect(part.steps.map(({ partId }) => partId)).toEqual(Array(3).fill(part.id));
});

const call = async (...request) => (await ours.admin.call(...request)).status;
const send = async (write) => (await ours.send(ours.admin, write))[0].status;
const editPart = (edit) => call('PATCH', `/parts/${ours.part.id}`, edit);
const planParts = (part, edit) =>
  call('PATCH', `/robots/${ours.robot.id}/parts`, { partIds: [part.id], edit });
const unsortedBinId = async () => (await ours.admin.get(`/teams/${ours.team.id}/inventory`)).bins[0].id;

// Each is also sent with the team's own id, so that a refusal for any other reason fails the test.
test.each(
  Object.entries({
    'a step to mark': ({ part }) => send(mark(part.steps[0])),
    'a step to keep': ({ part }) => editPart({ steps: [{ id: part.steps[0].id, name: 'Cut' }] }),
    'a part’s designer': ({ member }) => editPart({ designerId: member.id }),
    'a part’s fabricator': ({ member }) => editPart({ fabricatorId: member.id }),
    'a step’s assignee': ({ member }) => editPart({ steps: [{ name: 'Cut', assigneeId: member.id }] }),
    'a step’s designer': ({ member }) => editPart({ steps: [{ name: 'Cut', designerId: member.id }] }),
    'a step’s machine': ({ machine }) => editPart({ steps: [{ name: 'Cut', machineId: machine.id }] }),
    'a part to plan': ({ part }) => planParts(part, { priority: 1 }),
    'a plan’s fabricator': ({ member }) => planParts(ours.part, { fabricatorId: member.id }),
    'a plan’s machine': ({ machine }) =>
      planParts(ours.part, { steps: [{ name: 'Tap', machineId: machine.id }] }),
    'an item to adjust': ({ item }) => send(adjust(item, 1)),
    'an adjustment’s bin': ({ bin }) => send(adjust(ours.item, 1, { binId: bin.id })),
    'an adjustment’s robot': ({ robot }) => send(adjust(ours.item, -1, { robotId: robot.id })),
    'a bin’s robot': ({ robot }) =>
      call('POST', `/teams/${ours.team.id}/bins`, { label: 'Tote', robotId: robot.id }),
    'a reservation’s robot': ({ robot }) =>
      call('PUT', `/inventory/${ours.item.id}/reservations/${robot.id}`, { qty: 1 }),
    'the robot of a change to a reservation': ({ robot }) =>
      call('POST', `/inventory/${ours.item.id}/reservations`, { robotId: robot.id, delta: 1 }),
    'an edited bin’s robot': ({ robot }) => call('PATCH', `/bins/${ours.bin.id}`, { robotId: robot.id }),
    'a bin to move from': async ({ bin }) =>
      call('POST', `/inventory/${ours.item.id}/moves`, {
        fromBinId: bin.id,
        toBinId: await unsortedBinId(),
        qty: 1,
      }),
    'a bin to move to': async ({ bin }) =>
      call('POST', `/inventory/${ours.item.id}/moves`, {
        fromBinId: await unsortedBinId(),
        toBinId: bin.id,
        qty: 1,
      }),
    'a catalog item': ({ catalogItem }) =>
      call('PUT', `/parts/${ours.boughtPart.id}/catalog-link`, { catalogItemId: catalogItem.id }),
    'an item to match': ({ item }) =>
      call('PUT', `/parts/${ours.boughtPart.id}/inventory-item`, { inventoryItemId: item.id }),
    'a catalog item to edit': ({ catalogItem }) =>
      call('PATCH', `/teams/${ours.team.id}/catalog/${catalogItem.id}`, { priceCents: 100 }),
    'a catalog item to remove': ({ catalogItem }) =>
      call('DELETE', `/teams/${ours.team.id}/catalog/${catalogItem.id}`),
    'a member to promote': ({ teammate }) =>
      call('PATCH', `/teams/${ours.team.id}/members/${teammate.id}`, { role: 'mentor' }),
    'a member to remove': ({ teammate }) => call('DELETE', `/teams/${ours.team.id}/members/${teammate.id}`),
  }),
)('another team’s id is refused as %s', async (_, requestWith) => {
  await changingNothing(async () => expect([404, 409, 422]).toContain(await requestWith(theirs)));
  expect(await requestWith(ours)).toBe(200);
});
