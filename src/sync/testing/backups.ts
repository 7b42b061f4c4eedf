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
  'takenStock',
  'stockAdjustments',
];

/** Long enough for every request on its way to have failed. */
const DOWNTIME_MS = 36_000;

/** Copies only one team, since a whole database for each run would make the simulation far slower. */
export async function copyTeam({ server }, team) {
  const rows = {};
  for (const table of TABLES)
    rows[table] = await server.context.db
      .selectFrom(table)
      .selectAll()
      .where('teamId', '=', team.id)
      .execute();
  return rows;
}

/** No device is told. */
export async function putTeamBack(world, team, rows) {
  world.isDown = true;
  await world.clock.run(DOWNTIME_MS);
  const { db, commits } = world.server.context;
  await db.transaction().execute(async (tx) => {
    for (const table of [...TABLES].reverse())
      await tx.deleteFrom(table).where('teamId', '=', team.id).execute();
    for (const table of TABLES)
      if (rows[table].length > 0) await tx.insertInto(table).values(rows[table]).execute();
  });
  world.isDown = false;
  commits.announceGap();
}

export async function backUp({ world, team, ledger, backups }) {
  backups.push({
    rows: await copyTeam(world, team),
    events: [...ledger.events],
    found: new Map(ledger.found),
  });
}

/** Takes a run back to any of its earlier backups. */
export async function restore(run) {
  const { world, team, ledger, backups, random } = run;
  backups.length = 1 + random.below(backups.length);
  const { rows, events, found } = backups.at(-1);
  await putTeamBack(world, team, rows);
  Object.assign(ledger, { events: [...events], found: new Map(found) });
  run.restored = true;
  run.count('restores');
}
