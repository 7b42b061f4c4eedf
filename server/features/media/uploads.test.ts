import { LIMITS } from '@/domain/common/limits';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';

let server, shop, part;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
beforeEach(async () => (part = await shop.addPart()));
afterAll(() => server.stop());

const PDF = '%PDF-1.7\n';
const upload = (kind, contents, person = shop.mentor) =>
  person.call('POST', `/parts/${part.id}/media/${kind}`, fileForm('picture.png', contents));
const download = (key, person = shop.member) => person.call('GET', `/media/${key}`);

test.each([
  ['thumbnail', 'image/png', '\x89PNG\r\n\x1a\n\0'],
  ['thumbnail', 'image/jpeg', '\xff\xd8\xff\xe0\0'],
  ['drawing', 'application/pdf', PDF],
  ['cadFile', 'model/step', 'ISO-10303-21;\r\nHEADER;'],
  ['cadFile', 'model/step', '\xef\xbb\xbfISO-10303-21;\nHEADER;'],
])('a %s comes back byte for byte as %s, whatever it was named', async (kind, type, text) => {
  const bytes = Buffer.from(text, 'latin1');
  const { body: saved } = await upload(kind, bytes);
  const { body, headers } = await download(saved[`${kind}Key`]);
  expect([body, headers.get('content-type')]).toEqual([bytes, type]);
});

test.each([
  ['thumbnail', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'A thumbnail must be a PNG or JPEG picture.'],
  ['drawing', '', 'A drawing must be a PDF.'],
  ['cadFile', PDF, 'A CAD file must be a STEP file.'],
])('a %s of another format is refused', async (kind, contents, message) => {
  expect(await upload(kind, contents)).toMatchObject({ status: 422, body: { message } });
});

test('replacing a file gives it a new key, and removing it leaves nothing', async () => {
  const first = (await upload('drawing', PDF)).body.drawingKey;
  const second = (await upload('drawing', `${PDF}rev B`)).body.drawingKey;
  expect((await download(first)).status).toBe(404);
  expect(String((await download(second)).body)).toContain('rev B');
  expect((await shop.mentor.delete(`/parts/${part.id}/media/drawing`)).drawingKey).toBeNull();
  expect((await download(second)).status).toBe(404);
});

test('25 MB is taken; a byte more is refused, and the file before it stays', async () => {
  const ofSize = (size) => Buffer.alloc(size, PDF);
  const { drawingKey } = (await upload('drawing', ofSize(LIMITS.mediaBytes))).body;
  expect(await upload('drawing', ofSize(LIMITS.mediaBytes + 1))).toMatchObject({
    status: 413,
    body: { message: 'That file is over the limit of 25 MB.' },
  });
  expect((await download(drawingKey)).body.length).toBe(LIMITS.mediaBytes);
});

test('a request with no file, or an unknown kind, is refused', async () => {
  expect((await shop.mentor.call('POST', `/parts/${part.id}/media/drawing`, {})).body.message).toMatch(
    /Attach a file/,
  );
  expect((await upload('video', PDF)).status).toBe(422);
});

test('members can’t change files, and outsiders can’t find them', async () => {
  const { admin: outsider } = await openShop(server);
  const { drawingKey } = (await upload('drawing', PDF)).body;
  expect((await upload('drawing', PDF, shop.member)).status).toBe(403);
  expect((await shop.member.call('DELETE', `/parts/${part.id}/media/drawing`)).status).toBe(403);
  expect((await upload('drawing', PDF, outsider)).status).toBe(404);
  expect((await download(drawingKey, outsider)).status).toBe(404);
});
