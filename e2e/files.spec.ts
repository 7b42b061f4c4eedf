import { readFileSync } from 'node:fs';
import { fileForm, PASSWORD } from '@/server/testing/people';
import { installed } from './support/device';
import { expect, test } from './support/fixtures';
import { partPath, rowOf } from './support/myParts';

const upload = (shop, part, kind, contents) =>
  shop.admin.post(`/parts/${part.id}/media/${kind}`, fileForm('file', contents));

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

/** How many entries one of the app's IndexedDB databases holds. */
const storedCount = (page, name) =>
  page.evaluate(
    (database) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(database);
        opening.onsuccess = () => {
          const counting = opening.result.transaction('entries').objectStore('entries').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
    `robot-parts-${name}`,
  );

test('my own part’s thumbnail and drawing open with no signal; a file never fetched says so', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart(undefined, { fabricatorId: shop.member.id });
  await upload(shop, part, 'thumbnail', readFileSync('public/icon-192.png'));
  await upload(shop, part, 'drawing', '%PDF-1.4 first');
  await upload(shop, part, 'cadFile', 'ISO-10303-21;');
  const page = await open({ person: shop.member, team: shop.team });
  await expect(rowOf(page, part).locator('img')).toBeAttached();
  await expect.poll(() => storedCount(page, 'media')).toBe(2);
  await installed(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(rowOf(page, part).locator('img')).toHaveJSProperty('naturalWidth', 192);
  await rowOf(page, part).getByRole('link').click();
  expect(await download(page, 'Download Drawing')).toEqual({
    name: '27-INT-001.pdf',
    text: '%PDF-1.4 first',
  });
  await page.getByRole('button', { name: 'Download CAD file' }).click();
  await expect(page.getByRole('alert')).toContainText('Could not save file.');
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
  await upload(shop, part, 'thumbnail', readFileSync('public/icon-192.png'));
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
