import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { MOST_DRAWN_PAGES } from '@/domain/parts/media';
import { fileForm } from '@/server/testing/people';
import { startProcess, withDatabase } from '@/server/testing/process';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';
import { choresDone } from './testing/chores';
import { pdfOf, platePage } from './testing/pdf';

let server, shop, part;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
beforeEach(async () => (part = await shop.addPart()));
afterAll(() => server.stop());

const upload = (pdf) => shop.mentor.post(`/parts/${part.id}/media/drawing`, fileForm('a.pdf', pdf));
async function pageKeys() {
  await choresDone(server);
  return (await shop.member.get(`/parts/${part.id}`)).drawingPageKeys;
}
const picture = async (key) => PNG.sync.read(await shop.member.get(`/media/${key}`));
const colourAt = ({ data, width }, x, y) => [...data.subarray(4 * (y * width + x)).subarray(0, 3)];

test('each page becomes a picture, in order and in its own colours', async () => {
  await upload(pdfOf(['0 306 396 306 re f', '1 0 0 rg 0 306 396 306 re f']));
  const pages = await Promise.all((await pageKeys()).map(picture));
  expect(
    pages.map((page) => [page.width, page.height, colourAt(page, 9, 9), colourAt(page, 2000, 9)]),
  ).toEqual([
    [2640, 2040, [0, 0, 0], [255, 255, 255]],
    [2640, 2040, [255, 0, 0], [255, 255, 255]],
  ]);
});

test('a dimension in 8-point type is about 20 pixels tall', async () => {
  await upload(pdfOf(['BT /F1 8 Tf 100 100 Td (4.250) Tj ET']));
  const { data, width } = await picture((await pageKeys())[0]);
  const inkedRows = new Set();
  for (let at = 0; at < data.length; at += 4) if (data[at] < 128) inkedRows.add(Math.floor(at / 4 / width));
  expect(inkedRows.size).toBeGreaterThanOrEqual(18);
  expect(inkedRows.size).toBeLessThanOrEqual(22);
});

test('a huge sheet is drawn no larger than a phone can show, and a long PDF only in part', async () => {
  await upload(pdfOf(Array(MOST_DRAWN_PAGES + 1).fill(''), [16_384, 256]));
  const keys = await pageKeys();
  expect(keys).toHaveLength(MOST_DRAWN_PAGES);
  expect(await picture(keys[0])).toMatchObject({ width: 4096, height: 64 });
});

test('a photograph is drawn small enough to keep on a phone', async () => {
  const noise = randomBytes(1500 * 1200 * 3).toString('hex');
  await upload(pdfOf([`792 0 0 612 0 0 cm BI /W 1500 /H 1200 /BPC 8 /CS /RGB /F /AHx ID ${noise}> EI`]));
  const png = await shop.member.get(`/media/${(await pageKeys())[0]}`);
  expect(png.length).toBeGreaterThan(1024 * 1024);
  expect(png.length).toBeLessThanOrEqual(3 * 1024 * 1024);
});

test('a PDF that can’t be drawn still downloads, and the next one is drawn', async () => {
  const { drawingKey } = await upload('%PDF-1.4 damaged');
  expect(await pageKeys()).toEqual([]);
  expect(String(await shop.member.get(`/media/${drawingKey}`))).toBe('%PDF-1.4 damaged');
  await upload(pdfOf([platePage()]));
  expect(await pageKeys()).toHaveLength(1);
});

test('a small PDF that unpacks to more than the memory allowed gets no picture', async () => {
  const packed = deflateSync(Buffer.alloc(300 * 1024 * 1024, ' '), { level: 1 }).toString('latin1');
  const pdf = pdfOf([packed]).toString('latin1').replace('<< /Length', '<< /Filter /FlateDecode /Length');
  await upload(Buffer.from(pdf, 'latin1'));
  expect(await pageKeys()).toEqual([]);
});

test('an old revision’s pictures go the moment that it is replaced or removed', async () => {
  await upload(pdfOf([platePage('4.250')]));
  const [old] = await pageKeys();
  expect((await upload(pdfOf([platePage('4.500'), '']))).drawingPageKeys).toEqual([]);
  expect((await shop.member.call('GET', `/media/${old}`)).status).toBe(404);
  expect(await pageKeys()).toHaveLength(2);
  expect((await shop.mentor.delete(`/parts/${part.id}/media/drawing`)).drawingPageKeys).toEqual([]);
});

test('the bundled command draws pages too, and still stops when told', async () => {
  const storage = await createStorage();
  const running = await startProcess(storage);
  try {
    const { mentor, addPart } = await withDatabase(storage, running, openShop);
    const { id } = await addPart();
    await mentor.post(`/parts/${id}/media/drawing`, fileForm('a.pdf', pdfOf([platePage()])));
    await withDatabase(storage, running, choresDone);
    expect((await mentor.get(`/parts/${id}`)).drawingPageKeys).toHaveLength(1);
  } finally {
    expect(await running.stop()).toMatchObject({ status: 0, stderr: '' });
    await storage.remove();
  }
});
