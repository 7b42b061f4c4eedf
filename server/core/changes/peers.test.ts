import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from '@/server/testing/people';
import { holdPoll } from '@/server/testing/polls';
import { runCli, startProcess, withDatabase } from '@/server/testing/process';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { createStorage, queryPostgres, TEST_DATABASE_URL } from '@/server/testing/storage';
import { writeTeam } from './teamTransaction';

const onPostgres = TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('two processes on one PostgreSQL database', () => {
  let storage, first, second, shop;
  const through = (server, person) => clientFor(server.url, person.token);
  const send = (server, person, write) =>
    through(server, person).post(`/teams/${shop.team.id}/writes`, {
      sentAt: new Date().toISOString(),
      writes: [write],
    });

  beforeEach(async () => {
    storage = await createStorage();
    storage.env = { SECRET_KEY: randomBytes(32).toString('hex') };
    // Together and on an empty database, so that both try to migrate it.
    [first, second] = await Promise.all([startProcess(storage), startProcess(storage)]);
    shop = await withDatabase(storage, first, openShop);
  });
  afterEach(async () => {
    await Promise.all([first.kill(), second.kill()]);
    await storage.remove();
  });

  test('a mark through one wakes a poll on the other', async () => {
    const part = await shop.addPart();
    const poll = await holdPoll(through(second, shop.member), shop.team.id);
    await send(first, shop.admin, mark(part.steps[0]));
    expect((await poll.reply()).body.parts).toMatchObject([{ id: part.id, status: 'in_progress' }]);
  });

  test('signing out through one ends the session on the other at once', async () => {
    const poll = await holdPoll(through(second, shop.member), shop.team.id);
    await shop.member.post('/auth/logout');
    expect((await through(second, shop.member).call('GET', `/teams/${shop.team.id}/changes`)).status).toBe(
      401,
    );
    await shop.addPart();
    expect((await poll.reply()).status).toBe(401);
  });

  test('killing one loses no acknowledged write, and a resend through the other lands once', async () => {
    const part = await shop.addPart(Array.from({ length: 30 }, (_, index) => `Step ${index}`));
    const marks = part.steps.map((step) => mark(step));
    const acknowledged = [];
    await Promise.allSettled(
      marks.map(async (write) => {
        await send(first, shop.admin, write);
        if (acknowledged.push(write.clientId) === 10) await first.kill();
      }),
    );
    const completionIds = async () => {
      const { parts } = await through(second, shop.admin).get(`/teams/${shop.team.id}/changes`);
      return parts[0].steps.map((step) => step.completionId);
    };
    expect(acknowledged.length).toBeGreaterThanOrEqual(10);
    expect(await completionIds()).toEqual(expect.arrayContaining(acknowledged));

    for (const write of marks) expect((await send(second, shop.admin, write)).results[0].status).toBe(200);
    expect(await completionIds()).toEqual(marks.map(({ clientId }) => clientId));
  });

  test('both outlive losing every connection, and a commit made meanwhile still wakes its poll', async () => {
    const part = await shop.addPart();
    const poll = await holdPoll(through(second, shop.member), shop.team.id);
    const dropConnections = (condition) =>
      queryPostgres(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and ${condition}`,
        [storage.name],
      );

    // Only the listeners go, and they can't come back until the mark is in.
    await queryPostgres(`alter database ${storage.name} allow_connections false`);
    expect(await dropConnections(`query like 'listen%'`)).toHaveLength(2);
    await send(first, shop.admin, mark(part.steps[0]));
    await queryPostgres(`alter database ${storage.name} allow_connections true`);
    expect((await poll.reply()).body.parts).toHaveLength(1);

    await dropConnections('true');
    const next = await holdPoll(through(second, shop.member), shop.team.id);
    await send(first, shop.admin, mark(part.steps[1]));
    expect((await next.reply()).body.parts[0].steps[1].status).toBe('done');
  });

  test('a process with another key is refused', async () => {
    const { status, stderr } = await runCli(['serve', '--port', '0', '--data', storage.data], {
      DATABASE_URL: storage.databaseUrl,
    });
    expect(status).toBe(1);
    expect(stderr).toContain('Give every process the same SECRET_KEY');
  });
});

onPostgres('one process on PostgreSQL', () => {
  let server;
  beforeEach(async () => (server = await startServer()));
  afterEach(() => server.stop());

  test('a slow transaction and a quick one around a poll both arrive', async () => {
    const shop = await openShop(server);
    const [slow, quick] = [await shop.addPart(), await shop.addPart()];
    const changesSince = (cursor) => shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}`);
    const start = await changesSince('');

    let letSlowCommit, slowCommit;
    await new Promise<void>((slowHasWritten) => {
      slowCommit = writeTeam(server.context, shop.team.id, async (tx) => {
        await tx.db.updateTable('parts').set({ name: 'Slow' }).where('id', '=', slow.id).execute();
        slowHasWritten();
        await new Promise((resolve) => (letSlowCommit = resolve));
      });
    });
    const quickCommit = shop.admin.patch(`/parts/${quick.id}`, { name: 'Quick' });
    // Every chance to overtake.
    await Promise.race([quickCommit, sleep(500)]);
    const between = await changesSince(start.cursor);
    letSlowCommit();
    await Promise.all([slowCommit, quickCommit]);
    const after = await changesSince(between.cursor);

    expect(after.reset).toBe(false);
    const names = [...(between.parts ?? []), ...after.parts].map((part) => part.name);
    expect(names.sort()).toEqual(['Quick', 'Slow']);
  });
});
