import { randomUUID } from 'node:crypto';
import { fileForm, signUp } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { TEAM_LIMITS } from './teamLimits';

let server, shop, part;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  shop = await openShop(server);
  part = await shop.addPart();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const unique = () => randomUUID().slice(0, 8);
const toTeam = (path, body) => shop.admin.call('POST', `/teams/${shop.team.id}/${path}`, body);
const toRobot = (path, body) => shop.admin.call('POST', `/robots/${shop.robot.id}/${path}`, body);
const addRobot = () => toTeam('robots', { name: unique(), season: 2027 });
const addPart = () =>
  toRobot('parts', {
    name: 'Plate',
    partNumber: unique(),
    quantity: 1,
    classification: 'cots',
    subsystem: unique(),
  });
const importBom = () =>
  toRobot('cad-links', fileForm(`${unique()}.csv`, `Name,Quantity\nPlate ${unique()},1\n`));
const rowCount = async (table) =>
  (await server.context.db.selectFrom(table).select('teamId').where('teamId', '=', shop.team.id).execute())
    .length;

test('a team at its 200 robots still works, holds no other back, and makes room by deleting one', async () => {
  await Promise.all(Array.from({ length: 205 }, addRobot));
  expect(await rowCount('robots')).toBe(200);
  expect((await addRobot()).body.message).toBe(
    'That would pass the limit of 200 robots for one team. Delete an old robot to make room.',
  );
  expect(await shop.send(shop.member, mark(part.steps[0]))).toMatchObject([{ status: 200 }]);
  await openShop(server);

  await shop.admin.delete(`/robots/${shop.robot.id}`);
  expect((await addRobot()).status).toBeLessThan(300);
});

test.each<[string, string, () => Promise<any>]>([
  ['parts', 'by hand', addPart],
  ['parts', 'by import', importBom],
  ['subsystems', 'with a part', addPart],
  ['steps', 'with a bought part', addPart],
  [
    'steps',
    'by edit',
    async () => {
      const { steps } = await shop.admin.get(`/parts/${part.id}`);
      const kept = steps.map(({ id, name }) => ({ id, name }));
      return shop.admin.call('PATCH', `/parts/${part.id}`, { steps: [...kept, { name: unique() }] });
    },
  ],
  ['cadLinks', 'by import', importBom],
  [
    'catalogItems',
    'by import',
    () => toTeam('catalog/import', fileForm('a.csv', `Name,Vendor,SKU\nGear,Acme,${unique()}\n`)),
  ],
  ['inventoryItems', 'by hand', () => toTeam('inventory', { name: unique() })],
  ['bins', 'by hand', () => toTeam('bins', { label: unique() })],
  ['machines', 'by hand', () => toTeam('machines', { name: unique(), type: 'lathe' })],
  ['invites', 'by hand', () => toTeam('invites', { role: 'member', days: 1 })],
  [
    'memberships',
    'by invite',
    async () => {
      const { code } = (await toTeam('invites', { role: 'member', days: 1 })).body;
      return (await signUp(server, 'New Student')).call('POST', '/join', { code });
    },
  ],
])('%s added %s reach the limit, and don’t pass it', async (table, _how, add) => {
  const most = (await rowCount(table)) + 1;
  jest.replaceProperty(TEAM_LIMITS[table], 'most', most);
  expect((await add()).body).not.toHaveProperty('message');
  expect(await add()).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(`limit of ${most} `) },
  });
  expect(await rowCount(table)).toBe(most);
});
