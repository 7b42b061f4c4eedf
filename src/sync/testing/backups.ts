/** The tables that a simulated session changes, each after those that it refers to. */
const TABLES = [
  'memberships',
  'commits',
  'writeOutcomes',
  'earlyWrites',
  'parts',
  'steps',
  'completions',
  'inventoryItems',
  'binStock',
  'stockAdjustments',
];

/** Long enough for every request on its way to have failed. */
const DOWNTIME_MS = 36_000;

/** Copies only this run's team, since a whole database for each would make the simulation far slower. */
export async function backUp({ world, team, ledger, backups }) {
  const rows = {};
  for (const table of TABLES)
    rows[table] = await world.server.context.db
      .selectFrom(table)
      .selectAll()
      .where('teamId', '=', team.id)
      .execute();
  backups.push({ rows, events: [...ledger.events], found: new Map(ledger.found) });
}

/** Goes back to any earlier backup. No device is told. */
export async function restore(run) {
  const { world, team, ledger, backups, random } = run;
  backups.length = 1 + random.below(backups.length);
  const { rows, events, found } = backups.at(-1);
  world.isDown = true;
  await world.clock.run(DOWNTIME_MS);

  const { db, commits } = world.server.context;
  await db.transaction().execute(async (tx) => {
    for (const table of [...TABLES].reverse())
      await tx.deleteFrom(table).where('teamId', '=', team.id).execute();
    for (const table of TABLES)
      if (rows[table].length > 0) await tx.insertInto(table).values(rows[table]).execute();
  });
  Object.assign(ledger, { events: [...events], found: new Map(found) });
  run.restored = true;
  run.count('restores');
  world.isDown = false;
  commits.announceGap();
}
