import { startServer } from '../../../server/testing/server';
import { openSimulation } from './simulation';

// A fresh database now and then keeps the last run as quick as the first.
const RUNS_PER_SERVER = 250;

async function simulate(runs, firstSeed) {
  const totals = { runs: 0, failures: 0 };
  while (totals.runs < runs) {
    const server = await startServer();
    const play = await openSimulation(server);
    do {
      const seed = firstSeed + totals.runs;
      const { problems, totals: counts } = await play(seed);
      if (problems.length > 0)
        console.error(
          [`Seed ${seed} failed. Repeat it with: npm run simulate -- 1 ${seed}`, ...problems].join('\n  '),
        );
      for (const [name, count] of Object.entries({
        ...counts,
        runs: 1,
        failures: Number(problems.length > 0),
      })) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    } while (totals.runs < runs && totals.runs % RUNS_PER_SERVER !== 0);
    await server.stop();
    console.log(`${totals.runs} of ${runs} runs, ${totals.failures} failed`);
  }
  console.table(totals);
  process.exitCode = totals.failures > 0 ? 1 : 0;
}

const [runs = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if ([runs, firstSeed].every((value) => Number.isInteger(value) && value > 0)) void simulate(runs, firstSeed);
else {
  console.error('Usage: npm run simulate -- [runs] [first seed]');
  process.exitCode = 2;
}
