import { setTimeout as sleep } from 'node:timers/promises';
import { COLLECTION_NAMES } from '@/domain/api/changes';
import { buildApp } from '@/server/app';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { everythingStored } from '@/server/testing/everythingStored';
import { fileForm } from '@/server/testing/people';
import { playSeason } from '@/server/testing/season';
import { seedTeam } from '@/server/testing/seed';
import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { applyChanges } from '@/src/sync/teamCopy';
import { closeRobot } from './deleteRobot';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.stop());

const BOM = 'Name,Quantity\nGusset,2\n';
const NEW_PART = {
  name: 'Shaft',
  partNumber: 'S-1',
  quantity: 1,
  classification: 'custom',
  subsystem: 'Arm',
};
const storedRows = () => everythingStored(server, { except: ['commits'] });

/** A robot of several slices, with something in every table that can refer to it or its parts. */
async function furnishRobot() {
  const seeded = await seedTeam(server, { parts: 250, members: 2 });
  const { admin, team, robot, parts, members } = seeded;
  const {
    items: [item],
  } = await playSeason(server, seeded);
  await admin.post(`/parts/${parts[0].id}/media/cadFile`, fileForm('a.step', 'ISO-10303-21;'));
  await admin.patch(`/parts/${parts[0].id}`, { fabricatorId: members[0].id });
  await admin.post(`/robots/${robot.id}/cad-links`, fileForm('bom.csv', BOM));
  const bin = await admin.post(`/teams/${team.id}/bins`, { label: 'Tote', robotId: robot.id });
  const writes = [adjust(item, 9, { binId: bin.id }), adjust(item, -1, { robotId: robot.id })];
  await admin.post(`/teams/${team.id}/writes`, { sentAt: new Date().toISOString(), writes });
  await admin.put(`/inventory/${item.id}/reservations/${robot.id}`, { qty: 2 });
  return { ...seeded, item };
}

describe('deleting a robot', () => {
  test('leaves no row or file of it, and keeps the team’s stock and other robots', async () => {
    const { admin, team, robot, parts, steps, item } = await furnishRobot();
    const other = await admin.post(`/teams/${team.id}/robots`, { name: 'Practice', season: 2027 });
    const kept = await admin.post(`/robots/${other.id}/parts`, NEW_PART);
    const stock = async () =>
      (await admin.get(`/teams/${team.id}/inventory`)).items.find(({ id }) => id === item.id);
    const { onHand } = await stock();

    await admin.delete(`/robots/${robot.id}`);
    const stored = await storedRows();
    expect([robot, ...parts, ...steps].filter(({ id }) => stored.includes(id))).toEqual([]);
    expect(stored).not.toMatch(/^(media|cadLinks|cadShares|completions)/m);
    expect((await admin.get(`/teams/${team.id}/changes`)).parts).toEqual([kept]);
    expect(await stock()).toMatchObject({ onHand, reservations: [] });
  });

  test('reaches a following device as a fresh copy would have it', async () => {
    const { admin, team, robot } = await furnishRobot();
    const path = `/teams/${team.id}/changes`;
    const held = applyChanges(null, await admin.get(path), 0);
    await admin.delete(`/robots/${robot.id}`);
    const changes = await admin.get(`${path}?since=${held.cursor}`);
    const records = (copy) => COLLECTION_NAMES.map((name) => [name, Object.fromEntries(copy.records[name])]);
    expect(changes.reset).toBe(false);
    expect(records(applyChanges(held, changes, 0))).toEqual(
      records(applyChanges(null, await admin.get(path), 0)),
    );
  });

  test('that a stop cut short takes nothing new, and is finished at the next start', async () => {
    const { admin, team, robot, addPart } = await openShop(server);
    const part = await addPart();
    await writeTeam(server.context, team.id, (tx) => closeRobot(tx, robot.id));
    const path = `/robots/${robot.id}`;
    await expect(admin.post(`${path}/parts`, NEW_PART)).rejects.toThrow('404');
    await expect(admin.post(`${path}/cad-links`, fileForm('bom.csv', BOM))).rejects.toThrow('404');
    await expect(admin.patch(path, { active: true })).rejects.toThrow('404');

    const restarted = await buildApp(server.context);
    await restarted.ready();
    while ((await storedRows()).includes(robot.id)) await sleep(20);
    await restarted.close();
    expect(await storedRows()).not.toContain(part.id);
  });

  test('takes an admin', async () => {
    const { mentor, robot } = await openShop(server);
    await expect(mentor.delete(`/robots/${robot.id}`)).rejects.toThrow('Only admins');
  });
});

test.each(['robots', 'machines'])(
  'renaming one of the %s doesn’t overwrite what its author hadn’t seen',
  async (kind) => {
    const { admin, mentor, team } = await openShop(server);
    const fields = kind === 'robots' ? { season: 2027 } : { type: 'mill' };
    const { id } = await admin.post(`/teams/${team.id}/${kind}`, { name: 'Old', ...fields });
    const rename = (person, name) =>
      person.call('PATCH', `/${kind}/${id}`, { name, expected: { name: 'Old' } });
    expect((await rename(admin, 'Squid')).status).toBe(200);
    const { status, body } = await rename(mentor, 'Kraken');
    expect([status, body.message]).toEqual([409, expect.stringMatching(/Squid.*Kraken/)]);
  },
);
