import { randomUUID } from 'node:crypto';
import { createSignInLink } from '@/server/features/auth/signInLinks';
import { assembly, bomOf, part, tabUrl } from '@/server/features/cad/testing/assemblies';
import { robotOf } from '@/server/features/cad/testing/robot';
import { KEY, PNG } from '@/server/features/cad/testing/standIn';
import { clientFor, fileForm, PASSWORD } from '@/server/testing/people';
import { adjust, mark } from '@/server/testing/shop';
import { catalogFile, daysAgo, listingAt } from './season';

// Each story is one round of related calls, which leaves the seeded team about the size it was.
// `call(route, params, body, {as, query, until})` makes a call, as the admin unless told.

async function accountsAndTeams({ call, server, admin, team, parts, round }) {
  const email = `${randomUUID()}@example.org`;
  const login = { email, password: PASSWORD };
  const { token, user } = await call('POST /auth/register', [], { ...login, displayName: 'New Student' });
  const newcomer = { as: clientFor(server.url, token) };
  const second = await call('POST /auth/login', [], login);
  await call('POST /auth/logout', [], undefined, { as: clientFor(server.url, second.token) });
  await call('POST /auth/magic-link', [], { email });
  const link = await createSignInLink(server.context, { email, serverUrl: server.url, delivery: 'printed' });
  await call('POST /auth/magic-link/verify', [], { token: new URL(link).searchParams.get('token') });

  await call('PUT /account/password', [], { currentPassword: PASSWORD, password: PASSWORD }, newcomer);

  const invite = await call('POST /teams/:id/invites', [team], { role: 'member', days: 7 });
  await call('DELETE /invites/:id', [invite]);
  const { joinCode } = await call('POST /teams/:id/join-code', [team]);
  const { joinRequest } = await call('POST /join', [], { code: joinCode }, newcomer);
  await call('PATCH /join-requests/:id', [joinRequest], { status: 'approved' });
  const marked = { sentAt: daysAgo(0), since: (await admin.get(`/teams/${team.id}/changes`)).cursor };
  const [{ id: stepId }] = (
    await admin.patch(`/parts/${parts[round].id}`, { steps: [{ name: 'Cut', assigneeId: user.id }] })
  ).steps;
  await call(
    'POST /teams/:id/writes (a mark)',
    [team],
    { ...marked, writes: [mark({ id: stepId })] },
    newcomer,
  );
  await call('PATCH /account', [], { displayName: 'Renamed Student' }, newcomer);
  await call('POST /notifications/read', [], { upTo: 1 }, newcomer);
  await call('PATCH /teams/:id/members/:userId', [team, user], { role: 'mentor' });
  await call('DELETE /teams/:id/members/:userId', [team, user]);
  await call('DELETE /account', [], { currentPassword: PASSWORD }, newcomer);
}

async function planning({ call, team, robot, round }) {
  const machine = await call('POST /teams/:id/machines', [team], { name: `Lathe ${round}`, type: 'lathe' });
  await call('PATCH /machines/:id', [machine], { type: 'mill' });
  await call('PATCH /robots/:id', [robot], { name: `Bench Robot ${round}` });
  const fields = { name: 'Shaft', partNumber: `NEW-${round}`, quantity: 1, classification: 'custom' };
  const added = await call('POST /robots/:id/parts', [robot], { ...fields, subsystem: 'Intake' });
  await call('PATCH /parts/:id', [added], {
    name: 'Hex shaft',
    steps: [{ name: 'Turn', machineId: machine.id }],
  });
  await call('PUT /parts/:id/drawing-url', [added], { url: tabUrl(2) });
  const pictured = await call('POST /parts/:id/media/:kind', [added, 'thumbnail'], fileForm('part.png', PNG));
  await call('GET /media/:id', [pictured.thumbnailKey]);
  await call('DELETE /parts/:id/media/:kind', [added, 'thumbnail']);
  await call('DELETE /machines/:id', [machine]);
}

async function stockroom({ call, admin, team, robot, bought, round }) {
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

/** A robot's assemblies, in which every third part is in the catalog file. */
function assembliesOf(partCount, quantity = 1) {
  const partAt = (index) =>
    part(`Plate ${index}`, {
      quantity,
      ...(index % 3 === 2
        ? { partNumber: listingAt(index).sku, vendor: 'Acme' }
        : { partNumber: `27-P-${index}` }),
    });
  return Array.from({ length: 10 }, (_, group) =>
    assembly(
      `Subsystem ${group}`,
      Array.from({ length: partCount / 10 }, (_, index) => partAt(index * 10 + group)),
    ),
  );
}

export const bomText = (partCount, quantity = 1) => JSON.stringify(bomOf(assembliesOf(partCount, quantity)));

/** On a team of its own, since imported parts can't be deleted. */
async function imports({ call, admin, standIn, size }) {
  const team = await call('POST /teams', [], { name: 'Import Team', number: 9998 });
  const robot = await call('POST /teams/:id/robots', [team], { name: 'From a file', season: 2027 });
  await call('POST /teams/:id/catalog/import', [team], catalogFile(size));
  const link = await call(
    'POST /robots/:id/cad-links (BOM file)',
    [robot],
    fileForm('bom.json', bomText(size)),
  );
  await call(
    'POST /cad-links/:id/sync (file, every part changed)',
    [link],
    fileForm('bom.json', bomText(size, 2)),
  );
  const partIds = (await robotOf({ admin, team, robot }).parts()).map(({ id }) => id);
  const edit = {
    classification: 'custom',
    fabricatorId: admin.id,
    steps: [{ name: 'Cut' }, { name: 'Tap' }],
  };
  await call('PATCH /robots/:id/parts (every part)', [robot], { partIds, edit });
  await call('DELETE /cad-links/:id', [link]);

  const cloudRobot = await admin.post(`/teams/${team.id}/robots`, { name: 'From the cloud', season: 2027 });
  const { settled, parts } = robotOf({ admin, team, robot: cloudRobot });
  const until = async (started) => {
    const { lastSyncError } = await settled(started);
    if (lastSyncError) throw new Error(lastSyncError);
  };
  standIn.setAssembly(1, assembliesOf(size));
  await call('PUT /teams/:id/cad-key', [team], KEY);
  const cloudLink = await call(
    'POST /robots/:id/cad-links (cloud, until synced)',
    [cloudRobot],
    { url: tabUrl(1) },
    { until },
  );
  await call('POST /cad-links/:id/sync (cloud, unchanged, until synced)', [cloudLink], {}, { until });
  await call('POST /parts/:id/cad-media/:kind', [(await parts())[0], 'thumbnail']);
  await call('DELETE /teams/:id/cad-key', [team]);
}

export const STORIES = [
  { story: accountsAndTeams, rounds: 5 },
  { story: planning, rounds: 5 },
  { story: stockroom, rounds: 5 },
  { story: imports, rounds: 3 },
];

/** The `call` that stories are given. `around(route, send)` may time, repeat or check each one. */
export const storyCaller =
  (admin, around) =>
  (name, params, body?, { as = admin, query = '', until }: any = {}) => {
    const [method, pattern] = name.split(' ');
    const values = params.map((param) => param?.id ?? param);
    const path = pattern.replace(/:\w+/g, () => values.shift()).replace('*', '') + query;
    return around(name, async () => {
      const reply = await as[method.toLowerCase()](path, body);
      await until?.(reply);
      return reply;
    });
  };

/** A story's name for a call, without its remark. */
export const routeOf = (name) => name.split(' (')[0];
