import { robotOf } from '@/server/features/cad/testing/robot';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { told } from './testing/told';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const bom = (row) => `Part Number,Name,Quantity,Material,Length\n${row}\n`;
let robotCount = 0;

/** A part from a one-row BOM, on a robot of its own. `revise` uploads a new row, and returns the part. */
async function importPart(row, { finished = true } = {}) {
  robotCount += 1;
  const robot = await shop.admin.post(`/teams/${shop.team.id}/robots`, {
    name: `R${robotCount}`,
    season: 2027,
  });
  const cad = robotOf({ ...shop, robot });
  const link = await cad.upload(bom(row));
  const [{ id }] = await cad.parts();
  const part = await shop.admin.patch(`/parts/${id}`, { steps: [{ name: 'Cut' }] });
  if (finished) await shop.send(shop.member, mark(part.steps[0]));
  async function revise(newRow) {
    await cad.replace(link, bom(newRow));
    return shop.member.get(`/parts/${id}`);
  }
  return { part, revise };
}

test('2 finished in aluminium, then 4 in polycarbonate, is a warning and work to do', async () => {
  const { part, revise } = await importPart('27-A-1,Side plate,2,Aluminium,');
  expect(await revise('27-A-1,Side plate,4,Polycarbonate,')).toMatchObject({
    status: 'in_progress',
    steps: [{ made: 2, status: 'todo' }],
    changedSinceWork: [{ field: 'material', from: 'Aluminium', to: 'Polycarbonate' }],
  });
  expect(await told(shop.member, part, 'partChanged')).toEqual([
    expect.stringContaining('Material: Aluminium → Polycarbonate'),
  ]);
  expect(await shop.mentor.post(`/parts/${part.id}/remake`, { pieces: 2 })).toMatchObject({
    steps: [{ made: 0 }],
    changedSinceWork: [],
  });
});

test('a tube cut at 25" warns against that length until it goes back', async () => {
  const { revise } = await importPart('27-A-1,Tube,1,Aluminium,25 in');
  const warningsAt = async (length) =>
    (await revise(`27-A-1,Tube,1,Aluminium,${length} in`)).changedSinceWork;
  expect(await warningsAt(26)).toEqual([{ field: 'length', from: '25 in', to: '26 in' }]);
  expect(await warningsAt(27)).toEqual([{ field: 'length', from: '25 in', to: '27 in' }]);
  expect(await warningsAt(25)).toEqual([]);
});

test('a number reused for another part warns, and Keep settles it with the work intact', async () => {
  const { part, revise } = await importPart('27-A-1,Tube,1,Aluminium,');
  expect((await revise('27-A-1,Gusset,1,Aluminium,')).changedSinceWork).toEqual([
    { field: 'name', from: 'Tube', to: 'Gusset' },
  ]);
  await shop.mentor.post(`/parts/${part.id}/keep`);
  expect(await revise('27-A-1,Gusset,1,Aluminium,')).toMatchObject({ status: 'done', changedSinceWork: [] });
});

test('a replaced drawing warns, but not a first one', async () => {
  const { part } = await importPart('27-A-1,Tube,1,Aluminium,');
  async function warningsAfter(text) {
    await shop.admin.post(`/parts/${part.id}/media/drawing`, fileForm('tube.pdf', `%PDF-1.4 ${text}`));
    return (await shop.member.get(`/parts/${part.id}`)).changedSinceWork;
  }
  expect(await warningsAfter('first')).toEqual([]);
  expect(await warningsAfter('second')).toMatchObject([{ field: 'drawing' }]);
});

test.each([
  ['an empty value is filled in', '27-A-1,Tube,1,,', true],
  ['only letter case and spacing differ', '27-A-1,TUBE,1,Poly carbonate,', true],
  ['no work has begun', '27-A-1,Tube,1,Aluminium,', false],
])('there is no warning when %s', async (_, row, finished) => {
  const { revise } = await importPart(row, { finished });
  expect(await revise('27-A-1,Tube,1,Polycarbonate,')).toMatchObject({
    material: 'Polycarbonate',
    changedSinceWork: [],
  });
});
