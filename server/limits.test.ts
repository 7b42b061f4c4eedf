import { LIMITS } from '@/domain/common/limits';
import { workbook } from '@/server/core/spreadsheets/testing/workbook';
import { fileForm } from './testing/people';
import { startProcess, withDatabase } from './testing/process';
import { mark, openShop } from './testing/shop';
import { createStorage } from './testing/storage';

// One real process with a small heap takes every case: if any of them ended it, the rest would fail.
let storage, server, shop, part;
beforeAll(async () => {
  storage = await createStorage();
  server = await startProcess({ ...storage, env: { NODE_OPTIONS: '--max-old-space-size=512' } });
  shop = await withDatabase(storage, server, openShop);
  part = await shop.addPart();
});
afterAll(async () => {
  await server.kill();
  await storage.remove();
});

const HEADER = 'Name,Part number,Quantity,Vendor,SKU\n';
const upload = (path, fileName, contents) => shop.admin.call('POST', path, fileForm(fileName, contents));
const rows = (count) =>
  Array.from({ length: count }, (_, index) => `Plate ${index},P-${index},1,Acme,S-${index}\n`).join('');

function expectRefusal({ status, body }, limit) {
  expect({ status, message: body.message }).toEqual({
    status: status === 413 ? 413 : 422,
    message: expect.stringMatching(limit),
  });
}

describe.each([
  ['a BOM', () => `/robots/${shop.robot.id}/cad-links`],
  ['a catalog', () => `/teams/${shop.team.id}/catalog/import`],
])('%s', (_kind, path) => {
  test.each([
    ['over 10 MB', 'a.csv', /10 MB/, () => Buffer.alloc(LIMITS.tableFileBytes + 1, 'a')],
    ['one row too long', 'a.csv', /10,000 rows/, () => HEADER + rows(LIMITS.tableRows + 1)],
    ['of a million short rows', 'a.csv', /10,000 rows/, () => HEADER + 'a,b,1,c,d\n'.repeat(1_000_000)],
    [
      'whose sheets unpack to over 300 MB',
      'a.xlsx',
      /300 MB/,
      () =>
        workbook({ Parts: [] }, { 'xl/worksheets/s0.xml': Buffer.alloc(LIMITS.tableUnpackedBytes * 3 + 1) }),
    ],
    [
      'whose other contents unpack to over 100 MB',
      'a.xlsx',
      /100 MB/,
      () => workbook({ Parts: [] }, { 'xl/sharedStrings.xml': Buffer.alloc(LIMITS.tableUnpackedBytes + 1) }),
    ],
    [
      'that unpacks to 100,000 rows',
      'a.xlsx',
      /10,000 rows/,
      () => workbook({ Parts: Array.from({ length: 100_000 }, () => [1, 2]) }),
    ],
  ])('%s is refused, naming the limit', async (_name, fileName, limit, contents) => {
    expectRefusal(await upload(path(), fileName, contents()), limit);
  });
});

test('a drawing over 25 MB is refused', async () => {
  const drawing = Buffer.alloc(LIMITS.mediaBytes + 1, '%PDF-1.4\n');
  expectRefusal(await upload(`/parts/${part.id}/media/drawing`, 'a.pdf', drawing), /25 MB/);
});

test('31 steps are refused', async () => {
  const steps = Array.from({ length: LIMITS.stepsPerPart + 1 }, () => ({ name: 'Cut' }));
  expectRefusal(await shop.admin.call('PATCH', `/parts/${part.id}`, { steps }), /30/);
});

test('201 writes are refused', async () => {
  const writes = Array.from({ length: LIMITS.writesPerRequest + 1 }, () => mark(part.steps[0]));
  const batch = { sentAt: new Date().toISOString(), writes };
  expectRefusal(await shop.admin.call('POST', `/teams/${shop.team.id}/writes`, batch), /200/);
});

test('a name of 201 characters is refused', async () => {
  const name = 'x'.repeat(LIMITS.textLength + 1);
  expectRefusal(await shop.admin.call('PATCH', `/parts/${part.id}`, { name }), /200/);
});

test('a BOM of exactly 10,000 rows is imported', async () => {
  expect(
    (await upload(`/robots/${shop.robot.id}/cad-links`, 'a.csv', HEADER + rows(LIMITS.tableRows))).status,
  ).toBe(200);
  expect((await shop.member.get(`/robots/${shop.robot.id}/parts`)).parts).toHaveLength(LIMITS.tableRows + 1);
});
