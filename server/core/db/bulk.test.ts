import fc from 'fast-check';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { insertAll, ROWS_PER_STATEMENT, updateAll } from './bulk';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const robotRow = (id, fields = {}) => ({
  id,
  teamId: shop.team.id,
  name: 'Robot',
  season: 2027,
  active: 1,
  createdAt: 'now',
  ...fields,
});
const loadRobots = (ids) =>
  server.context.db.selectFrom('robots').selectAll().where('id', 'in', ids).orderBy('season').execute();

test('any text is stored as it was given', async () => {
  const unit = fc.constantFrom('\\', '"', "'", 'ud800', '🔩', '\n', '1', 'null', '[', 'é');
  const names = fc.sample(fc.string({ unit }), { seed: 1, numRuns: ROWS_PER_STATEMENT + 1 });
  const rows = [...names, 'half \ud800'].map((name, season) => robotRow(`text ${season}`, { name, season }));
  await insertAll(server.context.db, 'robots', rows);
  expect((await loadRobots(rows.map(({ id }) => id))).map(({ name }) => name)).toEqual([
    ...names,
    'half \ufffd',
  ]);
});

test('an update gives each row only its own values, and reaches devices', async () => {
  const ids = ['a', 'b', 'c'];
  const rows = ids.map((id, season) => robotRow(id, { season }));
  await insertAll(server.context.db, 'robots', rows);
  const touched = await writeTeam(server.context, shop.team.id, async (tx) => {
    await updateAll(tx.db, 'robots', [
      { id: 'a', name: 'Alpha', active: undefined },
      { id: 'b', active: 0 },
      { id: 'c' },
    ]);
    return tx.touched;
  });
  expect(await loadRobots(ids)).toMatchObject([
    { ...rows[0], name: 'Alpha' },
    { ...rows[1], active: 0 },
    rows[2],
  ]);
  expect(touched.records.robots).toEqual(['a', 'b']);
});
