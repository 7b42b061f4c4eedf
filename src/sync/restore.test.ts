import { openContext } from '@/server/core/context';
import { buildApp } from '../../server/app';
import { databaseFileIn } from '../../server/cli/dataFolder';
import { runCli } from '../../server/testing/process';
import { createStorage, TEST_DATABASE_URL } from '../../server/testing/storage';
import { setScene, statuses } from './testing/scene';

// PostgreSQL is backed up with its own tools, not with ours.
const onSqlite = TEST_DATABASE_URL ? test.skip : test;

onSqlite(
  'after a restore that has passed its cursor, a device takes a fresh copy, and its sent and queued writes land',
  async () => {
    const { server, world, clock, shop, part, openDevice, savedSteps } = await setScene();
    const other = await shop.addPart();
    const restoredFolder = await createStorage();
    const backup = databaseFileIn(restoredFolder.data);
    expect(await runCli(['backup', backup, '--data', server.storage.data])).toMatchObject({ status: 0 });

    const device = await openDevice();
    const forgotten = await shop.addPart();
    await device.mark(part, 0);
    await device.drain();
    expect(device.state.view.parts.has(forgotten.id)).toBe(true);
    device.online = false;
    await device.mark(part, 1);
    await clock.run(1000);
    const versionOf = async ({ db }) =>
      (await db.selectFrom('teams').select('version').executeTakeFirst()).version;
    const deviceVersion = await versionOf(server.context);
    await server.stop();

    const context = await openContext(server.context.settings, backup, server.context.features);
    const app = await buildApp(context);
    try {
      world.use({ app, context });
      // Only the other part changes, so no delta could put this device right.
      for (const quantity of [2, 3, 4, 5])
        await world.call(shop.mentor, 'PATCH', `/parts/${other.id}`, { quantity });
      expect(await versionOf(context)).toBeGreaterThan(deviceVersion);

      await device.drain();
      expect(statuses(await savedSteps())).toEqual(['done', 'done', 'todo']);
      expect(device.state.notices).toEqual([]);

      device.online = false;
      await device.open();
      const { parts } = await world.call(shop.member, 'GET', `/robots/${shop.robot.id}/parts`);
      expect(device.state.view.parts).toEqual(new Map(parts.map((saved) => [saved.id, saved])));
    } finally {
      await app.close();
      await context.close();
      await restoredFolder.remove();
    }
  },
);
