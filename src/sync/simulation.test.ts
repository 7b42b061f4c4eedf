import { startServer } from '../../server/testing/server';
import { openSimulation } from './testing/simulation';

jest.setTimeout(300_000);

let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function firstProblem(play, pattern) {
  for (const seed of seeds(60)) {
    const problem = (await play(seed)).problems.find((text) => pattern.test(text));
    if (problem) return problem;
  }
}

test('through every kind of fault, each tap has one effect or one notice, and every device ends equal to the server', async () => {
  const play = await openSimulation(server);
  const happened = new Set();
  for (const seed of seeds(25)) {
    const { problems, totals } = await play(seed);
    expect({ seed, problems }).toEqual({ seed, problems: [] });
    for (const name of Object.keys(totals)) happened.add(name);
  }
  expect([...happened].sort()).toEqual([
    'adminEdits',
    'delays',
    'droppedReplies',
    'droppedRequests',
    'duplicates',
    'effects',
    'notices',
    'quantityChanges',
    'remakes',
    'resentEffects',
    'restarts',
    'restores',
    'sharedEffects',
    'takenBackBeforeRefusal',
    'taps',
    'undosOfRefusedMarks',
    'wrongAnswers',
  ]);
});

test('a seed plays the same way every time', async () => {
  const plays = [];
  for (let time = 0; time < 2; time += 1) {
    const play = await openSimulation(server);
    plays.push([await play(7), await play(8)]);
  }
  expect(plays[1]).toEqual(plays[0]);
  expect(plays[0][0]).not.toEqual(plays[0][1]);
});

test('it catches a server that forgets which writes it has answered', async () => {
  const inject = server.app.inject.bind(server.app);
  jest.spyOn(server.app, 'inject').mockImplementation(async (request) => {
    await server.context.db.deleteFrom('writeOutcomes').execute();
    return inject({ ...request, payload: request.payload && { ...request.payload, answered: undefined } });
  });
  expect(await firstProblem(await openSimulation(server), /^2 effects/)).toMatch(/adjustStock|countPieces/);
});

test('it catches a queue that shows a tap before it is saved', async () => {
  const wrapQueueStorage = (storage) => {
    const unsaved = new Map();
    return {
      ...storage,
      keys: async (prefix) => [...unsaved.keys(), ...(await storage.keys(prefix))],
      async set(key, value) {
        unsaved.set(key, value);
        const save = () => storage.set(key, value).then(() => unsaved.delete(key), save);
        void save();
      },
    };
  };
  const play = await openSimulation(server, { wrapQueueStorage });
  expect(await firstProblem(play, /^0 effects and 0 notices/)).toBeDefined();
});
