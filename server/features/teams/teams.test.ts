import { nameOf, TEAMS_PER_ACCOUNT } from '@/domain/teams/teams';
import { buildApp } from '@/server/app';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { migrate } from '@/server/core/db/migrate';
import { everythingStored } from '@/server/testing/everythingStored';
import { withOldDatabase } from '@/server/testing/oldDatabase';
import { addPerson, fileForm, PASSWORD, signUp } from '@/server/testing/people';
import { playSeason } from '@/server/testing/season';
import { seedTeam } from '@/server/testing/seed';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { TEST_DATABASE_URL } from '@/server/testing/storage';
import { applyChanges } from '@/src/sync/teamCopy';
import { closeTeam } from './deleteTeam';
import { addMember } from './members';

let server, shop, team, admin, mentor, member;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  ({ team, admin, mentor, member } = shop);
});
afterEach(() => server.stop());

const PEOPLES_OWN = { except: ['users', 'sessions'] };

describe('renaming', () => {
  test('changes only what is sent, for everyone', async () => {
    expect(await admin.patch(`/teams/${team.id}`, { name: 'Gears' })).toEqual({ ...team, name: 'Gears' });
    await admin.patch(`/teams/${team.id}`, { number: 7 });
    expect((await member.get('/teams')).teams).toMatchObject([{ name: 'Gears', number: 7 }]);
  });

  test('doesn’t overwrite what its author hadn’t seen', async () => {
    const expected = { name: team.name, number: team.number };
    await admin.patch(`/teams/${team.id}`, { name: 'Gears', expected });
    const { status, body } = await admin.call('PATCH', `/teams/${team.id}`, { name: 'Cogs', expected });
    expect([status, body.message]).toEqual([409, expect.stringMatching(/Gears \(9999\).*Cogs \(9999\)/)]);
    expect(await admin.patch(`/teams/${team.id}`, { number: 7, expected })).toMatchObject({ name: 'Gears' });
  });
});

test('a role change doesn’t overwrite one that its author hadn’t seen', async () => {
  const change = (role) =>
    admin.call('PATCH', `/teams/${team.id}/members/${member.id}`, { role, expected: { role: 'member' } });
  expect([(await change('mentor')).status, (await change('admin')).status]).toEqual([200, 409]);
});

describe('deleting', () => {
  test('leaves no row or file of the team, and every other team’s', async () => {
    const before = await everythingStored(server, PEOPLES_OWN);
    const seeded = await seedTeam(server, { parts: 250, members: 2 });
    await playSeason(server, seeded);
    const { admin: owner, team: doomed, robot, parts } = seeded;
    for (const part of parts.slice(0, 3))
      await owner.post(`/parts/${part.id}/media/cadFile`, fileForm('a.step', 'ISO-10303-21;'));
    await owner.post(`/robots/${robot.id}/cad-links`, fileForm('bom.csv', 'Name,Quantity\nGusset,2\n'));
    await owner.post(`/teams/${doomed.id}/invites`, { role: 'member', days: 1 });
    await member.post('/join', { code: doomed.joinCode });

    await owner.delete(`/teams/${doomed.id}`);
    expect(await everythingStored(server, PEOPLES_OWN)).toBe(before);
  });

  test('ends a teammate’s waiting poll, and refuses their marks, as a removal does', async () => {
    const { steps } = await shop.addPart();
    const { cursor } = await member.get(`/teams/${team.id}/changes`);
    const poll = member.call('GET', `/teams/${team.id}/changes?since=${cursor}&wait=15`);
    await admin.delete(`/teams/${team.id}`);
    expect((await poll).body.code).toBe('team_not_found');
    await expect(shop.send(member, mark(steps[0]))).rejects.toThrow('team_not_found');
  });

  test('that a stop cut short lets nobody in, and is finished at the next start', async () => {
    await shop.addPart();
    await writeTeam(server.context, team.id, closeTeam);
    expect((await member.call('POST', '/join', { code: team.joinCode })).status).toBe(404);
    await expect(writeTeam(server.context, team.id, async () => {})).rejects.toThrow('not on that team');

    const restarted = await buildApp(server.context);
    await restarted.ready();
    while ((await everythingStored(server)).includes(team.id))
      await new Promise((resolve) => setTimeout(resolve, 20));
    await restarted.close();
    expect(await everythingStored(server, PEOPLES_OWN)).not.toContain(shop.robot.id);
  });

  test('is what the only person is pointed to when they try to leave', async () => {
    const solo = await member.post('/teams', { name: 'Solo', number: 7 });
    await expect(member.delete(`/teams/${solo.id}/members/${member.id}`)).rejects.toThrow(
      'delete it instead',
    );
  });
});

test('an account can be on a limited number of teams, however fast it makes them', async () => {
  const founder = await signUp(server, 'Fay Founder');
  const replies = await Promise.all(
    Array.from({ length: TEAMS_PER_ACCOUNT + 3 }, () =>
      founder.call('POST', '/teams', { name: 'Another', number: 1 }),
    ),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(TEAMS_PER_ACCOUNT);
  await expect(founder.post('/join', { code: team.joinCode })).rejects.toThrow('up to 20 teams');
});

// SQLite has one connection, which the first writer holds.
(TEST_DATABASE_URL ? test : test.skip)(
  'writers waiting for one team leave connections for the others',
  async () => {
    const other = await openShop(server);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const waiting = Array.from({ length: 15 }, () => writeTeam(server.context, team.id, () => held));
    expect((await other.addPart()).steps).toHaveLength(3);
    release();
    await Promise.all(waiting);
  },
);

describe('someone who has left', () => {
  test('keeps their name on a following device until their account is deleted, and is no teammate', async () => {
    let copy = null;
    const seen = async () => {
      copy = applyChanges(copy, await mentor.get(`/teams/${team.id}/changes?since=${copy?.cursor}`), 0);
      return [nameOf(copy.records.members, member.id), copy.records.members.has(member.id)];
    };
    const remove = () => admin.delete(`/teams/${team.id}/members/${member.id}`);
    await seen();
    await remove();
    expect(await seen()).toEqual(['Sam Student', false]);
    await member.patch('/account', { displayName: 'Sam Graduate' });
    expect(await seen()).toEqual(['Sam Graduate', false]);

    await writeTeam(server.context, team.id, (tx) => addMember(tx, member.id, 'member'));
    expect(await seen()).toEqual(['Sam Graduate', true]);
    await remove();
    await addPerson(server, team, 'Bo Admin', 'admin');
    await admin.delete(`/teams/${team.id}/members/${admin.id}`);
    expect(await seen()).toEqual(['Sam Graduate', false]);

    await member.delete('/account', { currentPassword: PASSWORD });
    expect(await seen()).toEqual(['Former member', false]);
    expect(JSON.stringify([...copy.records.members])).not.toContain('Sam');
  });

  test('before the upgrade gets their name back', () =>
    withOldDatabase('006-refusal-causes', async ({ db, insert }) => {
      const [teamId, at] = ['team', new Date(0).toISOString()];
      await insert('users', { id: 'tia', email: 'tia@example.org', displayName: 'Tia', createdAt: at });
      await insert('memberships', { teamId, userId: 'tia', role: 'admin', joinedAt: at });
      await insert('inventoryItems', { teamId, id: 'item', name: 'Rivet', onHand: 3 });
      const adjustment = { teamId, inventoryItemId: 'item', delta: 1, reason: 'Counted', at };
      await insert(
        'stockAdjustments',
        ...['sam', 'sam', 'tia'].map((userId, id) => ({ ...adjustment, id: `${id}`, userId })),
      );
      await migrate(db);
      expect(await db.selectFrom('formerMembers').selectAll().execute()).toEqual([{ teamId, userId: 'sam' }]);
    }));
});
