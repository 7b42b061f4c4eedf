import { MATCHES_EXISTING_LINK } from '@/domain/cad/cadLinks';
import { LIMITS } from '@/domain/common/limits';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { assembly, bomOf, DOCUMENT, part, twelveParts } from './testing/assemblies';
import { robotOf } from './testing/robot';

let server, shop, robot;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  shop = await openShop(server);
  robot = robotOf(shop);
});

const csv = (...rows) => ['Name,Part number,Qty,Material,Vendor', ...rows].join('\n');
const edit = async (name, fields) => shop.admin.patch(`/parts/${(await robot.part(name)).id}`, fields);

async function startWorkOn(name) {
  const planned = await edit(name, { steps: [{ name: 'Cut' }, { name: 'Deburr' }] });
  await shop.send(shop.member, mark(planned.steps[0]));
  return planned.id;
}

test('a file is imported before the reply, and importing it again changes nothing', async () => {
  const bom = bomOf([...twelveParts(), part('Motor', { vendor: 'REV', description: 'Brushless' })]);
  const link = await robot.upload(bom, 'robot.json');
  expect(link).toMatchObject({ kind: 'file', documentId: DOCUMENT, lastSyncStatus: 'ok', partCount: 13 });
  expect(link.lastSyncResult).toEqual({ added: 13, changed: 0, removed: 0 });
  expect((await robot.subsystems()).map(({ name }) => name).sort()).toEqual([
    'Climber',
    'Intake',
    'Robot',
    'Shooter',
  ]);
  expect(await robot.part('Motor')).toMatchObject({
    vendor: 'REV',
    description: 'Brushless',
    inCloudCad: false,
    steps: [{ name: 'Received' }],
  });

  const before = await robot.parts();
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  expect((await robot.replace(link, bom)).lastSyncResult).toEqual({ added: 0, changed: 0, removed: 0 });
  expect((await robot.upload(bom, 'copy.json', '?ifMatching=add')).id).toBe(link.id);
  expect(await robot.parts()).toEqual(before);
  expect((await shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}`)).parts).toBeUndefined();
});

test('loose parts keep their subsystem when the next export has another file name', async () => {
  const link = await robot.upload(csv('Plate,,1'), 'Elevator.csv');
  await robot.replace(link, csv('Plate,,2'), 'Elevator (2).csv');
  expect(await robot.subsystems()).toMatchObject([{ name: 'Elevator' }]);
});

test('a renamed assembly leaves no empty subsystem behind', async () => {
  const link = await robot.upload(bomOf([assembly('Arm', [part('Plate')])]));
  await robot.replace(link, bomOf([assembly('Wrist', [part('Plate')])]));
  expect(await robot.subsystems()).toMatchObject([
    { name: 'Wrist', id: (await robot.part('Plate')).subsystemId },
  ]);
});

test('a broken or oversized file changes nothing', async () => {
  const link = await robot.upload(csv('Plate,P-1,1'));
  const before = await robot.parts();
  for (const path of [robot.linksPath, `/cad-links/${link.id}/sync`]) {
    const broken = await shop.admin.call(
      'POST',
      path,
      fileForm('a.csv', csv('Tube,T-1,2', 'Plate,P-1,many')),
    );
    expect(broken).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(/^Row 3, column “Qty”/m) },
    });
  }
  const huge = await shop.admin.call(
    'POST',
    robot.linksPath,
    fileForm('a.csv', Buffer.alloc(LIMITS.tableFileBytes + 1)),
  );
  expect(huge).toMatchObject({ status: 413, body: { message: expect.stringContaining('10 MB') } });
  expect([await robot.parts(), await robot.links()]).toEqual([before, [link]]);
});

test('only mentors and admins of the team can link, sync or unlink', async () => {
  const link = await robot.upload(csv('Plate,,1'));
  const outsider = (await openShop(server)).admin;
  for (const [method, path] of [
    ['POST', robot.linksPath],
    ['POST', `/cad-links/${link.id}/sync`],
    ['DELETE', `/cad-links/${link.id}`],
  ]) {
    expect((await shop.member.call(method, path)).status).toBe(403);
    expect((await outsider.call(method, path)).status).toBe(404);
  }
});

test('edits survive a resync, and a field set back to CAD’s value follows CAD again', async () => {
  const link = await robot.upload(csv('Plate,P-1,2,Steel'));
  const edits = {
    partNumber: 'MINE',
    quantity: 5,
    material: 'Brass',
    priority: 1,
    classification: 'hardware',
  };
  await edit('Plate', edits);
  expect((await robot.replace(link, csv('Plate,P-9,3,Delrin'))).lastSyncResult.changed).toBe(1);
  expect(await robot.parts()).toMatchObject([
    { ...edits, cadQuantity: 3, cadMaterial: 'Delrin', cadPartNumber: 'P-9' },
  ]);

  await edit('Plate', { quantity: 3 });
  await robot.replace(link, csv('Plate,P-9,4,Delrin'));
  expect(await robot.parts()).toMatchObject([{ quantity: 4, material: 'Brass' }]);
});

test('a new guess at classification moves only parts that nobody has planned', async () => {
  const link = await robot.upload(csv('Plate,,1', 'Gear,,1'));
  await startWorkOn('Plate');
  await robot.replace(link, csv('Plate,,1,,WCP', 'Gear,,1,,WCP'));
  expect(await robot.part('Plate')).toMatchObject({ classification: 'custom', status: 'in_progress' });
  expect(await robot.part('Gear')).toMatchObject({ classification: 'cots', steps: [{ name: 'Received' }] });
});

test('a part that leaves is flagged with its history, and loses the flag when it comes back', async () => {
  const link = await robot.upload(bomOf(twelveParts()));
  const byHand = await shop.admin.post(`/robots/${shop.robot.id}/parts`, {
    name: 'Sign',
    partNumber: 'S-1',
    quantity: 1,
    classification: 'custom',
    subsystem: 'Intake',
  });
  const id = await startWorkOn('Intake plate');
  const gone = await robot.replace(link, bomOf(twelveParts('Intake plate')));
  expect(gone.lastSyncResult).toEqual({ added: 0, changed: 0, removed: 1 });
  expect((await robot.parts()).filter((one) => one.removedFromCad)).toMatchObject([
    { id, status: 'in_progress' },
  ]);

  await robot.replace(link, bomOf(twelveParts()));
  expect(await robot.part('Intake plate')).toMatchObject({
    id,
    removedFromCad: false,
    status: 'in_progress',
  });
  expect(await robot.part(byHand.name)).toEqual(byHand);
});

test.each([
  ['its part number', { name: 'Side plate', partNumber: 'p-1' }],
  ['its name', { name: 'Plate', partNumber: 'P-2' }],
])('a part whose id changed is known by %s', async (_, { name, partNumber }) => {
  const link = await robot.upload(bomOf([part('Plate', { partNumber: 'P-1' })]));
  const id = await startWorkOn('Plate');
  await robot.replace(link, bomOf([part(name, { partNumber, partId: 'NEW' })]));
  expect(await robot.parts()).toMatchObject([
    { id, name, partNumber, status: 'in_progress', removedFromCad: false },
  ]);
});

test('a part number that several parts share is no reason to move progress', async () => {
  const shaft = (inches) => part(`Shaft ${inches} in`, { partNumber: 'HEX' });
  const link = await robot.upload(bomOf([shaft(1), shaft(2)]));
  await startWorkOn('Shaft 2 in');
  await robot.replace(link, bomOf([shaft(3), shaft(1)]));
  expect(await robot.parts()).toMatchObject([
    { name: 'Shaft 1 in', partNumber: 'HEX' },
    { name: 'Shaft 2 in', partNumber: 'HEX #2', removedFromCad: true },
    { name: 'Shaft 3 in', partNumber: 'HEX #3', status: 'not_started' },
  ]);
});

test('a table’s part that CAD has as two keeps its progress on one of them', async () => {
  const link = await robot.upload('System,Name,Qty\nArm,Rib,1\nDrive,Rib,2');
  const id = await startWorkOn('Rib');
  await robot.replace(
    link,
    bomOf([assembly('Arm', [part('Rib')]), assembly('Drive', [part('Rib', { partId: 'B', quantity: 2 })])]),
  );
  expect(await robot.parts()).toMatchObject([
    { id, quantity: 1, removedFromCad: false, status: 'in_progress' },
    { quantity: 2 },
  ]);
});

test('two parts can trade numbers', async () => {
  const numbered = (a, b) => bomOf([part('A', { partNumber: a }), part('B', { partNumber: b })]);
  await robot.replace(await robot.upload(numbered('1', '2')), numbered('2', '1'));
  expect(await robot.parts()).toMatchObject([
    { name: 'B', partNumber: '1' },
    { name: 'A', partNumber: '2' },
  ]);
});

test('reordering and recounting alike rows moves no progress', async () => {
  const link = await robot.upload(csv('Part 1,,2,Steel', 'Part 1,,4,PLA', 'Part 1,,8,PLA'));
  const before = await robot.parts();
  await robot.replace(link, csv('Part 1,,9,PLA', 'Part 1,,4,PLA', 'Part 1,,3,Steel'));
  expect(await robot.parts()).toMatchObject(
    [3, 4, 9].map((quantity, index) => ({ id: before[index].id, quantity })),
  );
});

describe('two links that share a part', () => {
  const ARM = ['Bearing,B-1,4', 'Arm plate,,1', 'Part 1,,1'];
  const DRIVE = ['Bearing,B-1,8', 'Rail,,2', 'Belly pan,,1', 'Gusset,,4', 'Part 1,,1'];
  let arm, drive;
  beforeEach(async () => {
    arm = await robot.upload(csv(...ARM), 'Arm.csv');
    drive = await robot.upload(csv(...DRIVE), 'Drive.csv');
  });

  test('make it one part with the total, and each changes only its own share', async () => {
    const bearing = await robot.part('Bearing');
    expect([bearing.quantity, bearing.subsystemIds.length, (await robot.parts()).length]).toEqual([12, 2, 7]);
    const rail = await robot.part('Rail');
    await robot.replace(arm, csv('Bearing,B-1,1'));
    expect(await robot.part('Bearing')).toMatchObject({ quantity: 9, subsystemId: bearing.subsystemId });
    await shop.admin.delete(`/cad-links/${arm.id}`);
    expect(await robot.part('Bearing')).toMatchObject({
      quantity: 8,
      removedFromCad: false,
      subsystemId: rail.subsystemId,
    });
    expect(await robot.part('Rail')).toEqual(rail);
  });

  test('part ways when one swaps it for another of the same name', async () => {
    await robot.replace(arm, csv('Bearing,B-2,4'));
    expect((await robot.parts()).filter(({ name }) => name === 'Bearing')).toMatchObject([
      { partNumber: 'B-1', quantity: 8 },
      { partNumber: 'B-2', quantity: 4 },
    ]);
  });

  test('refuse a total over 999', async () => {
    const before = await robot.parts();
    await expect(robot.replace(arm, csv('Bearing,B-1,999', 'New,,1'))).rejects.toThrow(
      /other links, Bearing comes to over 999/,
    );
    expect(await robot.parts()).toEqual(before);
  });

  test('flag what is left in no link, until it is linked again', async () => {
    const id = await startWorkOn('Rail');
    await shop.admin.delete(`/cad-links/${drive.id}`);
    expect(await robot.part('Rail')).toMatchObject({ removedFromCad: true });
    await robot.upload(csv(...DRIVE), 'Drive.csv');
    expect(await robot.part('Rail')).toMatchObject({ id, removedFromCad: false, status: 'in_progress' });
    expect((await robot.parts()).map((one) => one.removedFromCad)).toEqual(Array(7).fill(false));
  });
});

test.each([
  ['replace', 1, 1],
  ['add', 2, 2],
])(
  'a file that mostly matches a link is a question, and “%s” answers it',
  async (answer, links, quantity) => {
    await robot.upload(csv('Plate,P-1,1', 'Tube,T-1,1'), 'first.csv');
    const second = csv('Plate,P-1,1', 'Tube,T-1,1', 'Gusset,G-1,1');
    expect(await shop.admin.call('POST', robot.linksPath, fileForm('second.csv', second))).toMatchObject({
      status: 409,
      body: { code: MATCHES_EXISTING_LINK, message: expect.stringContaining('“first.csv” already has 2') },
    });
    expect(await robot.parts()).toHaveLength(2);
    await robot.upload(second, 'second.csv', `?ifMatching=${answer}`);
    expect([(await robot.links()).length, (await robot.part('Plate')).quantity]).toEqual([links, quantity]);
  },
);
