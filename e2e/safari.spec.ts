import { expect, test } from './support/fixtures';
import { clockIn, doneButton, ownPart, partPath, stepStatuses } from './support/myParts';

// What Safari does to a page, done to it in Chromium.

/** Runs in the page: notes each connection, and how durably each database is written. */
function watchIndexedDb() {
  const seen = ((window as any).seen = { connections: new Set(), durability: {} });
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const begun = transaction.apply(this, args);
    seen.connections.add(this);
    if (begun.mode === 'readwrite') seen.durability[this.name] = begun.durability;
    return begun;
  };
}

test('a tap after the browser has dropped its database connections is saved, and durably', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  await page.addInitScript(watchIndexedDb);
  await page.reload();
  await expect(doneButton(page)).toBeVisible();

  await page.context().setOffline(true);
  await page.evaluate(() => (window as any).seen.connections.forEach((connection) => connection.close()));
  await doneButton(page).click();
  await expect(clockIn(page)).toBeVisible();
  await page.context().setOffline(false);
  await expect(clockIn(page)).toBeHidden();
  expect(await stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);
  await expect
    .poll(() => page.evaluate(() => (window as any).seen.durability))
    .toMatchObject({ 'robot-parts-queue': 'strict', 'robot-parts-copies': 'strict' });
});

test('the file input is in the page while its picker is open, and greys out no STEP file', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart();
  const page = await open({ person: shop.mentor, team: shop.team, path: `${partPath(part)}/edit` });
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Upload.*CAD file/i }).click();
  const chooser = await choosing;
  await expect(page.locator('input[type=file]')).toHaveAttribute('accept', '');

  await chooser.setFiles({ name: 'plate.step', mimeType: '', buffer: Buffer.from('ISO-10303-21;') });
  await expect.poll(async () => (await shop.admin.get(`/parts/${part.id}`)).cadFileKey).not.toBeNull();
  await expect(page.locator('input[type=file]')).toHaveCount(0);
});
