import { zipSync } from 'fflate';
import { LIMITS } from '@/domain/common/limits';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';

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
const zipOf = (name) =>
  Buffer.from(zipSync({ '[Content_Types].xml': new Uint8Array(9), [name]: new Uint8Array(9) }));
function binaryStl(triangles, header = '') {
  const bytes = Buffer.alloc(84 + 50 * triangles);
  bytes.write(header);
  bytes.writeUInt32LE(triangles, 80);
  return bytes;
}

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
  ['cadFile', PDF, 'A CAD file must be a STEP, DXF, STL or 3MF file.'],
  ['cadFile', zipOf('xl/workbook.xml'), 'A CAD file must be a STEP, DXF, STL or 3MF file.'],
  ['cadFile', binaryStl(2).subarray(0, -1), 'A CAD file must be a STEP, DXF, STL or 3MF file.'],
])('a %s of another format is refused', async (kind, contents, message) => {
  expect(await upload(kind, contents)).toMatchObject({ status: 422, body: { message } });
});

test.each([
  ['step', 'ISO-10303-21;'],
  ['dxf', '  0\r\nSECTION\r\n  2\r\nHEADER\r\n'],
  ['dxf', '999\ndxflib 3.17\n0\nSECTION\n2\nENTITIES\n'],
  ['dxf', 'AutoCAD Binary DXF\r\n\x1a\0'],
  ['stl', 'solid Part 1\r\n  facet normal 0 0 1\r\n'],
  ['stl', 'solid\nfacet normal 0 0 1\n'],
  ['stl', binaryStl(3)],
  ['stl', binaryStl(3, 'solid, as SolidWorks heads a binary file')],
  ['3mf', zipOf('3D/3dmodel.model')],
])('a part says that its CAD file is %s (%#)', async (format, contents) => {
  expect((await upload('cadFile', contents)).body.cadFileFormat).toBe(format);
  expect((await shop.mentor.delete(`/parts/${part.id}/media/cadFile`)).cadFileFormat).toBeNull();
});

test('a part with work on it warns only while its drawing differs from the first', async () => {
  await shop.send(shop.mentor, mark(part.steps[0]));
  const changesAfter = async (pdf) => (await upload('drawing', pdf)).body.changedSinceWork;
  expect(await changesAfter(`${PDF}rev A`)).toEqual([]);
  expect(await changesAfter(`${PDF}rev A`)).toEqual([]);
  expect(await changesAfter(`${PDF}rev B`)).toMatchObject([{ field: 'drawing' }]);
  expect(await changesAfter(`${PDF}rev C`)).toMatchObject([{ field: 'drawing' }]);
  expect(await changesAfter(`${PDF}rev B`)).toMatchObject([{ field: 'drawing' }]);
  expect(await changesAfter(`${PDF}rev A`)).toEqual([]);
});

test.each([
  ['rev A', []],
  ['rev B', [{ field: 'drawing' }]],
])('removing rev A and then uploading %s counts as replacing it would', async (next, changes) => {
  await upload('drawing', `${PDF}rev A`);
  await shop.send(shop.mentor, mark(part.steps[0]));
  await shop.mentor.delete(`/parts/${part.id}/media/drawing`);
  expect((await upload('drawing', PDF + next)).body.changedSinceWork).toMatchObject(changes);
});

test('a new file is no longer out of date, while the part’s others still are', async () => {
  const outdatedFiles = JSON.stringify(['drawing', 'cadFile']);
  await server.context.db.updateTable('parts').set({ outdatedFiles }).where('id', '=', part.id).execute();
  expect((await upload('drawing', PDF)).body.outdatedFiles).toEqual(['cadFile']);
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
