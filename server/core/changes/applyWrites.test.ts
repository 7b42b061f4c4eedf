import { COLLECTION_NAMES } from '@/domain/api/changes';
import { stepGone } from '@/domain/writes/steps';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

test('a refusal carries its code and parameters beside its words', async () => {
  const part = await shop.addPart([{ name: 'Cut', assigneeId: shop.teammate.id }]);
  expect(await shop.send(shop.member, mark(part.steps[0]))).toMatchObject([
    {
      status: 403,
      cause: {
        code: 'stepDenied',
        params: { step: 'Cut', denial: 'assignedToOther', personId: shop.teammate.id },
      },
    },
  ]);
});

test('a write refused after it has begun saving leaves nothing behind, and its neighbours land', async () => {
  const part = await shop.addPart();
  const handler = server.context.features.writeHandlers.get('completeStep');
  const { save } = handler;
  const refusingDeburr = jest.spyOn(handler, 'save').mockImplementation(async (tx, step: any, made) => {
    await save(tx, step, made);
    if (step.name === 'Deburr') return stepGone();
  });
  const results = await shop.send(shop.member, ...part.steps.map((step) => mark(step)));
  refusingDeburr.mockRestore();

  expect(results.map(({ status }) => status)).toEqual([200, 404, 200]);
  expect((await shop.member.get(`/parts/${part.id}`)).steps.map(({ status }) => status)).toEqual([
    'done',
    'todo',
    'done',
  ]);
  expect(
    await server.context.db
      .selectFrom('completions')
      .selectAll()
      .where('stepId', '=', part.steps[1].id)
      .execute(),
  ).toEqual([]);
});

test('no collection loads another team’s record, even given its id', async () => {
  await shop.addPart();
  const other = await openShop(server);
  const theirs = await shop.admin.get(`/teams/${shop.team.id}/changes`);
  const { db, features } = server.context;
  for (const name of COLLECTION_NAMES.filter((one) => theirs[one].length > 0)) {
    const ids = theirs[name].map(({ id }) => id);
    expect(await features.collections[name].load(db, { teamId: other.team.id, ids })).toEqual([]);
    expect(await features.collections[name].load(db, { teamId: shop.team.id, ids })).toHaveLength(ids.length);
  }
});
