import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { CLASSIFICATIONS } from '@/domain/parts/parts';
import { asOneLine } from '@/server/core/spreadsheets/rows';
import { startServer } from '@/server/testing/server';
import { count, mark, openShop } from '@/server/testing/shop';
import { assembly, bomOf, part, shaft } from '../testing/assemblies';
import { robotOf } from '../testing/robot';

let server, shop, robot;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  shop = await openShop(server);
  robot = robotOf(shop);
});

let robotCount = 0;
async function newRobot() {
  const fields = { name: `Robot ${(robotCount += 1)}`, season: 2027 };
  return robotOf({ ...shop, robot: await shop.admin.post(`/teams/${shop.team.id}/robots`, fields) });
}

const exportedRows = async () => parse(await robot.exported(), { bom: true, columns: true });
const plan = ({ id }, names) => shop.admin.patch(`/parts/${id}`, { steps: names.map((name) => ({ name })) });

const CARRIED = 'partNumber name quantity classification material lengthInches vendor description'.split(' ');

async function partsAndSteps(of) {
  const subsystems = new Map((await of.subsystems()).map(({ id, name }) => [id, name]));
  const entries = (await of.parts()).map((one) => [
    one.partNumber,
    {
      ...Object.fromEntries(CARRIED.map((field) => [field, one[field]])),
      subsystems: one.subsystemIds.map((id) => subsystems.get(id)),
      steps: one.steps.map(({ name }) => name),
    },
  ]);
  return new Map(entries);
}

test('a member gets the robot’s live parts, with steps, people, counts and dates', async () => {
  const { admin, member, teammate, team } = shop;
  await admin.delete(`/cad-links/${(await robot.upload('Name,Qty\nRemoved,1')).id}`);
  await (await newRobot()).upload('Name,Qty\nElsewhere,1');
  const machine = await admin.post(`/teams/${team.id}/machines`, { name: 'Big router', type: 'router' });
  const { steps } = await shop.addPart(
    [
      { name: 'Cut', machineId: machine.id },
      { name: 'Tap', assigneeId: teammate.id },
    ],
    {
      quantity: 4,
      fabricatorId: member.id,
    },
  );
  await shop.send(member, mark(steps[0]));
  await shop.send(teammate, count(steps[1], 3));

  expect(await exportedRows()).toMatchObject([
    {
      'Part number': '27-INT-001',
      Quantity: '4',
      Status: 'In progress',
      'Next step': 'Tap',
      Fabricator: 'Sam Student',
      'Step 1': 'Cut',
      'Step 1 machine': 'Big router',
      'Step 1 done by': 'Sam Student',
      'Step 1 done at (UTC)': expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      'Step 2 fabricator': 'Tia Teammate',
      'Step 2 made': '3',
      'Step 2 done by': '',
    },
  ]);
  const { headers } = await member.call('GET', `/robots/${shop.robot.id}/parts.csv`);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
});

test('what a spreadsheet would run or convert stays text', async () => {
  const texts = ['=1+1', '+A1', '-A1', '@SUM(A1)', '0012', '10-32', '1/2', '12E3', '1.10', '3:1', 'true'];
  for (const text of texts) await shop.addPart([text], { name: text, material: text });
  expect(await exportedRows()).toMatchObject(
    texts.map((text) => `'${text}`).map((cell) => ({ Name: cell, Material: cell, 'Next step': cell })),
  );
});

test('export then import gives the same parts and steps', async () => {
  const AWKWARD = `Total|Shipping|Name|Qty|N/A|none|-|'-|'|''=A1|=A1|0|1|1.1|007|10-32|yes|x|Buy|Bearing|Part 1|Received|Cut, drill|a;b|1/2" hex|"|Plaque côté|齿轮|🔧`;
  const text = fc.oneof(fc.constantFrom(...AWKWARD.split('|')), fc.string().map(asOneLine).filter(Boolean));
  const typedPart = fc.record({
    name: text,
    partNumber: text,
    subsystem: text,
    material: fc.option(text),
    quantity: fc.integer({ min: 1, max: 999 }),
    classification: fc.constantFrom(...CLASSIFICATIONS),
    steps: fc.array(text, { maxLength: 4 }),
  });
  const fileRow = fc.tuple(
    fc.constantFrom('Arm', 'Drive', 'Lift'),
    fc.constantFrom('Part 1', 'Plate', 'Bearing', 'Rivet'),
    fc.constantFrom('', 'P-1', 'Plate', 'WCP-0001'),
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom('', '2.5 in', '100 mm'),
    fc.constantFrom(',', 'Acme,', 'Acme,AC-1'),
    fc.constantFrom('', '"Left, upper"'),
    fc.constantFrom('', 'Saw > Tap'),
  );
  const robots = [
    fc.uniqueArray(typedPart, { maxLength: 5, selector: ({ partNumber }) => partNumber.toLowerCase() }),
    fc.array(fileRow, { maxLength: 8 }),
  ];

  await fc.assert(
    fc.asyncProperty(...robots, async (typed, rows) => {
      fc.pre(typed.length + rows.length > 0);
      const [first, second] = [await newRobot(), await newRobot()];
      for (const { steps, ...fields } of typed) {
        const added = await shop.admin.post(`/robots/${first.id}/parts`, fields);
        if (fields.classification !== 'cots') await plan(added, steps);
      }
      const header = 'System,Name,Part number,Qty,Length,Vendor,Vendor SKU,Description,Process';
      if (rows.length > 0) await first.upload([header, ...rows].join('\n'));

      await second.upload(await first.exported());
      expect(await partsAndSteps(second)).toEqual(await partsAndSteps(first));
    }),
    { seed: 1, numRuns: 25 },
  );
});

describe('on a robot that has the parts already, an export', () => {
  const alike = ['A', 'B', 'C'].map((partId) => part('Part 1', { partId }));
  const cad = bomOf([assembly('Arm', [...alike, shaft([2]), shaft([3])]), part('Bearing', { quantity: 4 })]);
  const planEach = async () => {
    const made = (await robot.parts()).filter(({ classification }) => classification === 'custom');
    for (const one of made) await plan(one, [`Make ${one.partNumber}`]);
  };

  test('changes nothing in place of its own link', async () => {
    const link = await robot.upload(cad);
    await planEach();
    await shop.admin.patch(`/parts/${(await robot.part('Bearing')).id}`, { name: 'Bush', partNumber: 'B-9' });
    const before = await partsAndSteps(robot);
    const { lastSyncResult } = await robot.replace(link, await robot.exported());
    expect([lastSyncResult, await partsAndSteps(robot)]).toEqual([
      { added: 0, changed: 0, removed: 0 },
      before,
    ]);
  });

  test('brings the plan and doubles nothing beside that link, and the plan outlasts it', async () => {
    const second = await newRobot();
    for (const each of [robot, second]) await each.upload(cad);
    await planEach();
    const preview = await second.upload(await robot.exported(), 'parts.csv', '?preview=true');
    expect(preview).toMatchObject({ replaces: null, added: [], removed: [] });
    const link = await second.upload(await robot.exported(), 'parts.csv', '?ifMatching=add');
    expect(await partsAndSteps(second)).toEqual(await partsAndSteps(robot));
    await shop.admin.delete(`/cad-links/${link.id}`);
    expect(await partsAndSteps(second)).toEqual(await partsAndSteps(robot));
  });
});
