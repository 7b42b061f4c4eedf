import { startServer } from '../../server/testing/server';
import { TEST_DATABASE_URL } from '../../server/testing/storage';
import { openSimulation } from './testing/simulation';

/** Two servers that share only the database, behind a balancer that alternates. One process holds both, for the test clock. */
function balance(servers) {
  const [first] = servers;
  const context = { ...first.context };
  context.commits = Object.assign(Object.create(first.context.commits), {
    onCommit: (listener) => servers.forEach((server) => server.context.commits.onCommit(listener)),
    announceGap: () => servers.forEach((server) => server.context.commits.announceGap()),
  });
  for (const server of servers) server.context.now = () => context.now();
  let requests = 0;
  const inject = (request) => servers[(requests += 1) % servers.length].app.inject(request);
  return { ...first, context, app: { inject } };
}

(TEST_DATABASE_URL ? test : test.skip)(
  'the simulation passes with requests spread over two servers on one PostgreSQL database',
  async () => {
    const first = await startServer();
    const { databaseUrl, secretKey } = first.context.settings;
    const second = await startServer({ databaseUrl, secretKey });
    try {
      const play = await openSimulation(balance([first, second]));
      for (let seed = 1; seed <= 10; seed += 1) {
        expect({ seed, problems: (await play(seed)).problems }).toEqual({ seed, problems: [] });
      }
    } finally {
      await second.stop();
      await first.stop();
    }
  },
  300_000,
);
