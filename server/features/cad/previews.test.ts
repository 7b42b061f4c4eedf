import fc from 'fast-check';
import { CHOOSE_COLUMNS, ODD_ROWS } from '@/domain/cad/bomFile';
import { pairsAsText } from '@/domain/cad/bomPreview';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { stockroomOf } from '../inventory/testing/stockroom';
import { assembly, bomOf, item, lengthOf, part, shaft } from './testing/assemblies';
import { robotOf } from './testing/robot';

let server, shop, robot;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  shop = await openShop(server);
  robot = robotOf(shop);
});

const PREVIEW = '?preview=true';
const csv = (...rows) => ['Name,Part number,Qty,Material', ...rows].join('\n');
const names = (parts) => parts.map(({ name }) => name).sort();
const live = async () => (await robot.parts()).filter((one) => !one.removedFromCad);
const columns = (choices) => `columns=${encodeURIComponent(JSON.stringify(choices))}`;
const stepsOf = async (name) => (await robot.part(name)).steps.map((step) => step.name);

async function finish(name) {
  const { id, steps } = await shop.admin.patch(`/parts/${(await robot.part(name)).id}`, {
    steps: [{ name: 'Cut' }],
  });
  await shop.send(shop.member, mark(steps[0]));
  return id;
}

describe('a preview', () => {
  test('names what an unrelated file would do, and changes nothing', async () => {
    const link = await robot.upload(csv('Plate,P-1,1', 'Tube,T-1,2', 'Gusset,G-1,4'), 'Arm.csv');
    await finish('Tube');
    const changesPath = `/teams/${shop.team.id}/changes`;
    const { cursor } = await shop.admin.get(changesPath);
    const preview = await robot.replace(
      link,
      csv('Plate,P-1,3,Steel', 'Wheel,WCP-0001,4'),
      'Drive.csv',
      PREVIEW,
    );
    expect(preview).toMatchObject({
      added: [{ name: 'Wheel', partNumber: 'WCP-0001', quantity: 4 }],
      changed: [
        {
          name: 'Plate',
          changes: [
            { field: 'Quantity', from: '1', to: '3' },
            { field: 'Material', from: null, to: 'Steel' },
          ],
        },
      ],
      removed: [
        { name: 'Gusset', hasWork: false },
        { name: 'Tube', hasWork: true },
      ],
      skipped: [],
      unusedColumns: [],
      totals: [
        { classification: 'custom', parts: 1, pieces: 3 },
        { classification: 'cots', parts: 1, pieces: 4 },
        { classification: 'hardware', parts: 0, pieces: 0 },
      ],
      replaces: { name: 'Arm.csv', partCount: 3 },
    });
    expect((await shop.admin.get(changesPath)).cursor).toBe(cursor);
  });

  test('is what the import then does, whatever came before', async () => {
    const row = fc.tuple(
      fc.constantFrom('Plate', 'Tube', 'Part 1', 'Bearing'),
      fc.constantFrom('', 'A-1', 'B-2', 'PLATE'),
      fc.integer({ min: 1, max: 3 }),
    );
    const files = fc.sample(fc.array(row, { minLength: 1, maxLength: 6 }), { seed: 1, numRuns: 25 });
    const link = await robot.upload(csv('Plate,,1'));
    for (const rows of files) {
      const file = csv(...rows.map((cells) => cells.join()));
      const preview = await robot.replace(link, file, 'bom.csv', PREVIEW);
      expect(preview).toMatchObject((await robot.replace(link, file)).lastSyncParts);
      expect(names(await live())).toEqual(rows.map(([name]) => name).sort());
    }
  });

  test('of a file that matches a link shows replacing it, unless told to add', async () => {
    await robot.upload(csv('Plate,P-1,1', 'Tube,T-1,1'), 'first.csv');
    const second = csv('Plate,P-1,1', 'Tube,T-1,1', 'Gusset,G-1,1');
    const asked = { match: { name: 'first.csv' }, added: [{ name: 'Gusset' }] };
    expect(await robot.upload(second, 'second.csv', PREVIEW)).toMatchObject({ ...asked, changed: [] });
    const adding = await robot.upload(second, 'second.csv', `${PREVIEW}&ifMatching=add`);
    expect(adding).toMatchObject({ ...asked, replaces: null, changed: [{ quantity: 2 }, { quantity: 2 }] });
  });

  test.each(['preview=perhaps', 'columns=name', columns({ colour: 'Name' }), 'pairs=1,2'])(
    'with %s is refused, and imports nothing',
    async (query) => {
      await expect(robot.upload(csv('Plate,,1'), 'bom.csv', `?${query}`)).rejects.toThrow(/422/);
      expect(await robot.links()).toEqual([]);
    },
  );
});

describe('reading a file', () => {
  test('leaves odd rows out only once that is confirmed', async () => {
    const file = csv('Plate,,1', 'Tube,,2.5', 'Gusset,,-');
    const { skipped, added } = await robot.upload(file, 'bom.csv', PREVIEW);
    expect([skipped, added]).toMatchObject([
      [
        { row: 3, odd: true },
        { row: 4, odd: true },
      ],
      [{ name: 'Plate' }],
    ]);
    await expect(robot.upload(file)).rejects.toThrow(ODD_ROWS);
    expect(await robot.links()).toEqual([]);
    expect(await robot.upload(file, 'bom.csv', '?skipOddRows=true')).toMatchObject({ partCount: 1 });
  });

  test('asks for columns that it doesn’t know, and the link remembers the answer', async () => {
    const file = (count) => `Widget,Bunch\nPlate,${count}\nTube,1`;
    expect(await robot.upload(file(2), 'bom.csv', PREVIEW)).toMatchObject({
      headings: ['Widget', 'Bunch'],
      question: { fields: expect.arrayContaining(['quantity']) },
      added: [],
    });
    await expect(robot.upload(file(2))).rejects.toThrow(CHOOSE_COLUMNS);
    const link = await robot.upload(file(2), 'bom.csv', `?${columns({ name: 'Widget', quantity: 'Bunch' })}`);
    await robot.replace(link, file(3));
    await robot.replace(link, file(4));
    expect(await robot.part('Plate')).toMatchObject({ quantity: 4 });
  });

  test('gives its processes to the parts that nobody has planned', async () => {
    const file = (first, second) =>
      [
        'Name,Qty,Process 1,Process 2',
        ...['Plate', 'Tube', 'Rib'].map((name) => `${name},1,${first},${second}`),
      ].join('\n');
    const link = await robot.upload(file('Cut', 'Deburr'));
    const { steps } = await robot.part('Plate');
    await shop.send(shop.member, mark((await robot.part('Tube')).steps[0]));
    await shop.admin.patch(`/parts/${(await robot.part('Rib')).id}`, { steps: [{ name: 'Print' }] });

    expect((await robot.replace(link, file('Saw', 'Cut'))).lastSyncParts.changed).toMatchObject([
      { name: 'Plate', changes: [{ field: 'Steps', from: 'Cut, Deburr', to: 'Saw, Cut' }] },
    ]);
    expect(await Promise.all(['Plate', 'Tube', 'Rib'].map(stepsOf))).toEqual([
      ['Saw', 'Cut'],
      ['Cut', 'Deburr'],
      ['Print'],
    ]);
    expect((await robot.part('Plate')).steps[1].id).toBe(steps[0].id);
    await robot.replace(link, 'Name,Qty\nPlate,1');
    expect(await stepsOf('Plate')).toEqual(['Saw', 'Cut']);
  });

  test('gives them to a part that is no longer bought, too', async () => {
    const file = (vendor) => `Name,Qty,Vendor,Process\nPlate,1,${vendor},Cut`;
    const link = await robot.upload(file(''));
    await robot.replace(link, 'Name,Qty,Vendor\nPlate,1,WCP');
    expect(await stepsOf('Plate')).toEqual(['Received']);
    await robot.replace(link, file(''));
    expect(await stepsOf('Plate')).toEqual(['Cut']);
  });
});

describe('a renamed part with no number', () => {
  let link, id;
  beforeEach(async () => {
    link = await robot.upload(csv('Motor plate,,2', 'Fork,,4', 'Axle,,1'));
    id = await finish('Motor plate');
  });

  test.each([
    ['a like name', 'Motor plate v2', 3],
    ['all else the same', 'Cradle', 2],
  ])('is suggested by %s, and once paired is one part that says it changed', async (_, name, quantity) => {
    const file = csv('Fork,,4', 'Guard,,7', `${name},,${quantity}`, 'Axle,,1');
    const { removed, added } = await robot.replace(link, file, 'bom.csv', PREVIEW);
    expect(added.find(({ index }) => index === removed[0].likelyIndex).name).toBe(name);

    await robot.replace(
      link,
      file,
      'bom.csv',
      `?pairs=${pairsAsText({ [removed[0].id]: removed[0].likelyIndex })}`,
    );
    expect(await robot.parts()).toHaveLength(4);
    expect(await robot.part(name)).toMatchObject({
      id,
      steps: [{ made: 2 }],
      changedSinceWork: [{ field: 'name', from: 'Motor plate', to: name }],
    });
    expect((await robot.replace(link, file)).lastSyncResult).toEqual({ added: 0, changed: 0, removed: 0 });
  });

  test('can’t be paired with a part that stays, or with none', async () => {
    const before = await robot.parts();
    const fork = (await robot.part('Fork')).id;
    for (const pairs of [{ [id]: 0 }, { [id]: 9 }, { [fork]: 1 }, { unknown: 1 }]) {
      const sent = robot.replace(
        link,
        csv('Fork,,4', 'Cradle,,2'),
        'bom.csv',
        `?pairs=${pairsAsText(pairs)}`,
      );
      await expect(sent).rejects.toThrow(/Preview the file again/);
    }
    expect(await robot.parts()).toEqual(before);
  });
});

test('a number that is reused for another part warns those who made the first', async () => {
  const link = await robot.upload(csv('Tube,T-1,2'));
  await finish('Tube');
  await robot.replace(link, csv('Bracket,T-1,4'));
  expect(await robot.parts()).toMatchObject([
    { status: 'in_progress', steps: [{ made: 2 }], changedSinceWork: [{ from: 'Tube', to: 'Bracket' }] },
  ]);
});

test('a wrong file’s parts give their numbers up, and are numbered again if they return', async () => {
  const wrongFile = csv('Fork,A-1,1', 'Yoke,A-1,1', 'Part 1,,2');
  const wrong = await robot.upload(wrongFile, 'wrong.csv');
  await shop.admin.delete(`/cad-links/${wrong.id}`);
  await robot.upload(csv('Plate,A-1,1', 'Tube,A-1,1', 'Part 1,,5'), 'right.csv');
  const numbers = async () => (await live()).map(({ partNumber }) => partNumber).sort();
  expect(await numbers()).toEqual(['A-1', 'A-1 #2', 'PART-1']);
  expect(await robot.part('Fork')).toMatchObject({ removedFromCad: true, partNumber: 'A-1 (removed)' });

  await robot.upload(wrongFile, 'wrong.csv');
  expect(await robot.parts()).toHaveLength(6);
  expect(await numbers()).toEqual(['A-1', 'A-1 #2', 'A-1 #3', 'A-1 #4', 'PART-1', 'PART-1 #2']);
});

test('a part added by hand is taken over by CAD’s part of the same number', async () => {
  const link = await robot.upload(csv('Tube,T-1,1'), 'Arm.csv');
  const { id, partNumber } = await shop.addPart(['Cut'], { material: 'Delrin', quantity: 2 });
  const file = (quantity) => csv('Tube,T-1,1', `Side plate,${partNumber.toLowerCase()},${quantity}`);
  expect((await robot.replace(link, file(3))).lastSyncResult).toEqual({ added: 0, changed: 1, removed: 0 });
  await robot.replace(link, file(4));
  const { subsystemId } = await robot.part('Tube');
  expect(await robot.parts()).toHaveLength(2);
  expect(await robot.part('Side plate')).toMatchObject({
    id,
    partNumber,
    subsystemId,
    quantity: 4,
    material: 'Delrin',
    steps: [{ name: 'Cut' }],
  });
});

test.each([
  ['other quantities', 2],
  ['the very same rows', 1],
])('two files of default names are two subsystems, with %s', async (_, quantity) => {
  const file = (count) => csv(...[1, 2, 3].map((number) => `Part ${number},,${count}`));
  const intake = await robot.upload(file(1), 'Intake.csv');
  await robot.upload(file(quantity), 'Climber.csv');
  expect((await robot.upload(file(1), 'Intake.csv')).id).toBe(intake.id);
  expect([names(await robot.subsystems()), (await live()).length]).toEqual([['Climber', 'Intake'], 6]);
});

describe('lengths', () => {
  const arms = (first, second) =>
    bomOf([assembly('Arm', [shaft(first)]), assembly('Wrist', [shaft(second)])]);

  test('tell parts apart, and correct a name that gives the default', async () => {
    await robot.upload(
      bomOf([
        shaft([1.9375]),
        shaft([1.28125]),
        shaft([2, 1.75]),
        shaft([3], { name: 'Strip', partId: 'S' }),
      ]),
    );
    expect(await robot.parts()).toMatchObject([
      { name: '1/2" Hex (1.938" L)', lengthInches: 1.938, quantity: 1 },
      { name: '1/2" Hex (1.281" L)', lengthInches: 1.281, quantity: 1 },
      { name: '1/2" Hex (1.75" and 2" L)', lengthInches: null },
      { name: 'Strip (3" long)', lengthInches: 3 },
    ]);
  });

  test('split a part that was saved without them, which keeps its progress', async () => {
    const link = await robot.upload(arms([], []));
    const id = await finish('1/2" Hex (1" L)');
    await robot.replace(link, arms([1.9375], [1.28125]));
    expect(await robot.parts()).toMatchObject([
      { id, lengthInches: 1.938, quantity: 1, status: 'done', removedFromCad: false },
      { lengthInches: 1.281, quantity: 1, status: 'not_started' },
    ]);
  });

  test('split one that two links shared, too', async () => {
    const [arm, wrist] = [
      (lengths) => bomOf([shaft(lengths), part('A'), part('B')]),
      (lengths) => bomOf([shaft(lengths), part('C'), part('D')]),
    ];
    const links = [await robot.upload(arm([])), await robot.upload(wrist([]))];
    await robot.replace(links[0], arm([2]));
    await robot.replace(links[1], wrist([3]));
    expect((await robot.parts()).filter((one) => one.lengthInches)).toMatchObject([
      { lengthInches: 2, quantity: 1 },
      { lengthInches: 3, quantity: 1 },
    ]);
  });

  test('that change are a warning on the part that was cut', async () => {
    const tube = (inches) =>
      part(`Tube ${inches} in`, { partId: 'JHD', partNumber: 'TUBE', configuration: lengthOf(inches) });
    const link = await robot.upload(bomOf([tube(10), tube(25)]));
    const id = await finish('Tube 25 in');
    await robot.replace(link, bomOf([tube(26), tube(10)]));
    expect(await robot.part('Tube 26 in')).toMatchObject({
      id,
      changedSinceWork: expect.arrayContaining([{ field: 'length', from: '25 in', to: '26 in' }]),
    });
  });
});

test('belts, chain and rivets with nothing but a name are on the list to buy', async () => {
  const bought = ['61T 5M 9mm Wide Belt', '80L #25 Chain', 'Blind rivet'];
  await robot.upload(bomOf([...bought, 'Belt tensioner'].map((name) => part(name))));
  const list = await stockroomOf(shop).exported();
  for (const name of bought) expect(list).toContain(name);
  expect(list).not.toContain('tensioner');
});

test('a vendor’s number beside the team’s own matches the catalog', async () => {
  const room = stockroomOf(shop);
  const { id } = await room.addListing({ sku: 'AC-4410', name: 'Butt hinge' });
  await robot.upload('Name,Part number,Vendor SKU,Qty\nDoor hinge,27-1,AC-4410,2');
  expect(await room.linkOf(await robot.part('Door hinge'))).toMatchObject({ catalogItemId: id });
});

test('an item with no model is something to buy, in whole units', async () => {
  await robot.upload(
    bomOf([
      assembly('Arm', [item('Grease', 0.25), item('Tape', 2)], { quantity: 2 }),
      item('Wire', '1500 mm'),
    ]),
  );
  expect(await robot.parts()).toMatchObject([
    { name: 'Grease', quantity: 1, classification: 'cots', description: 'The BOM asks for 0.5.' },
    { name: 'Tape', quantity: 4, description: null },
    { name: 'Wire', quantity: 1, description: 'The BOM asks for 1500.' },
  ]);
});

test('two uploads at once each see the other’s parts', async () => {
  await Promise.all(
    ['Arm', 'Drive'].map((name) =>
      robot.upload(csv('Bearing,B-1,4', `${name} plate,,1`, `${name} tube,,1`), `${name}.csv`),
    ),
  );
  expect([(await robot.parts()).length, (await robot.part('Bearing')).quantity]).toEqual([5, 8]);
});
