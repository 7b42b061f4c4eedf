import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { choresDone } from '@/server/features/media/testing/chores';
import { pdfOf, platePage } from '@/server/features/media/testing/pdf';
import { fileForm, PASSWORD } from '@/server/testing/people';
import { installed } from './support/device';
import { expect, test } from './support/fixtures';
import { doneButton, ownPart, partPath, rowOf, stepStatuses } from './support/myParts';
import { isStorageFull, storedCount } from './support/storage';

const upload = (shop, part, kind, contents) =>
  shop.admin.post(`/parts/${part.id}/media/${kind}`, fileForm('file', contents));

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

const THUMBNAIL = readFileSync('public/icon-192.png');
const DXF = '0\nSECTION\n2\nENTITIES';

async function goOffline(page) {
  await installed(page);
  await page.context().setOffline(true);
}

test('my own part’s thumbnail, PDF and CAD file open with no signal', async ({ shop, open }) => {
  const part = await ownPart(shop);
  await upload(shop, part, 'thumbnail', THUMBNAIL);
  await upload(shop, part, 'drawing', '%PDF-1.4 first');
  await upload(shop, part, 'cadFile', DXF);
  const page = await open({ person: shop.member, team: shop.team });
  await expect.poll(() => storedCount(page, 'media')).toBe(3);

  await goOffline(page);
  await page.reload();
  await expect(rowOf(page, part).locator('img')).toHaveJSProperty('naturalWidth', 192);
  await rowOf(page, part).getByRole('link').click();
  await expect(page.getByText('DXF · On this device')).toBeVisible();
  expect(await download(page, 'Download Drawing')).toEqual({
    name: '27-INT-001.pdf',
    text: '%PDF-1.4 first',
  });
  expect(await download(page, 'Download CAD file')).toEqual({ name: '27-INT-001.dxf', text: DXF });
});

test('a teammate’s drawing shows with no signal, though its first fetch failed; a file never fetched says so', async ({
  server,
  shop,
  open,
}) => {
  const part = await shop.addPart(undefined, { fabricatorId: shop.teammate.id });
  await upload(shop, part, 'cadFile', DXF);
  const page = await open({ person: shop.member, team: shop.team });
  await page.context().route('**/media/*', (route) => route.abort(), { times: 1 });
  await upload(shop, part, 'drawing', pdfOf([platePage()]));
  await choresDone(server);
  await expect.poll(() => storedCount(page, 'media')).toBe(1);

  await goOffline(page);
  await page.goto(partPath(part));
  await expect(page.getByText('PDF · Only its picture is on this device')).toBeVisible();
  await expect(page.getByText('DXF · Not on this device')).toBeVisible();
  await page.getByRole('button', { name: 'Download CAD file' }).click();
  await expect(page.getByRole('alert')).toContainText('Could not save file.');
  await page.getByRole('button', { name: 'Open the drawing' }).click();
  await expect(page.getByRole('img', { name: 'Drawing, page 1' })).toHaveJSProperty('naturalWidth', 2640);
});

test('with storage full of cached files, a tap is saved', async ({ server, shop, open }) => {
  const parts = [await ownPart(shop), await ownPart(shop), await ownPart(shop)];
  for (const part of parts)
    await upload(shop, part, 'cadFile', Buffer.concat([Buffer.from(DXF), randomBytes(3_000_000)]));
  const page = await open({ person: shop.member, team: shop.team });
  await expect.poll(() => storedCount(page, 'media')).toBe(3);
  await goOffline(page);

  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  const browserControls = await page.context().newCDPSession(page);
  await browserControls.send('Storage.overrideQuotaForOrigin', {
    origin: server.url,
    quotaSize: usage - 100_000,
  });
  // Chromium goes by the room that it last saw for half a minute.
  await expect.poll(() => isStorageFull(page), { timeout: 60_000, intervals: [1000] }).toBe(true);

  await doneButton(rowOf(page, parts[0])).click();
  await expect.poll(() => storedCount(page, 'queue')).toBe(1);
  expect(await storedCount(page, 'media')).toBe(2);
  await page.context().setOffline(false);
  await expect.poll(() => stepStatuses(shop, parts[0])).toEqual(['done', 'todo', 'todo']);
});

test('on an iPhone’s home screen, Download opens the share sheet, with a second tap if the first has gone stale', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart();
  await upload(shop, part, 'drawing', '%PDF-1.4 first');
  const page = await open({ person: shop.member, team: shop.team, path: partPath(part) });
  await page.evaluate(() => {
    let tries = 0;
    Object.assign(navigator, {
      standalone: true,
      canShare: () => true,
      async share({ files: [file] }) {
        if (++tries === 1) throw new DOMException('', 'NotAllowedError');
        Object.assign(window, { shared: [file.name, file.type, await file.text()] });
      },
    });
  });
  await page.getByRole('button', { name: 'Download Drawing' }).click();
  await page.getByRole('alert').getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => page.evaluate('window.shared'))
    .toEqual(['27-INT-001.pdf', 'application/pdf', '%PDF-1.4 first']);
});

test('a missing drawing disables Download, and a replaced one is never stale', async ({ shop, open }) => {
  const part = await shop.addPart();
  const page = await open({ person: shop.member, team: shop.team, path: partPath(part) });
  await expect(page.getByRole('button', { name: 'Download Drawing' })).toBeDisabled();

  await upload(shop, part, 'drawing', '%PDF-1.4 first');
  expect((await download(page, 'Download Drawing')).text).toBe('%PDF-1.4 first');
  await upload(shop, part, 'drawing', '%PDF-1.4 second');
  await expect.poll(async () => (await download(page, 'Download Drawing')).text).toBe('%PDF-1.4 second');
});

test('signing out with a mark waiting says so, wipes the copy and media, and keeps the mark', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart(undefined, { fabricatorId: shop.member.id });
  await upload(shop, part, 'thumbnail', THUMBNAIL);
  const page = await open({ person: shop.member, team: shop.team });
  await expect(rowOf(page, part).locator('img')).toBeAttached();
  await installed(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Done next step/ }).click();

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 change not sent yet');
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  const counts = () => Promise.all(['copies', 'media', 'queue'].map((name) => storedCount(page, name)));
  await expect.poll(counts).toEqual([0, 0, 1]);

  await page.context().setOffline(false);
  await page.getByRole('textbox', { name: 'Email' }).fill(shop.member.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect.poll(async () => (await shop.admin.get(`/parts/${part.id}`)).status).toBe('in_progress');
});
