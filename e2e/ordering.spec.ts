import { readFile } from 'node:fs/promises';
import { stockroomOf } from '@/server/features/inventory/testing/stockroom';
import { adjust } from '@/server/testing/shop';
import { installed } from './support/device';
import { accessibilityViolations, expect, test } from './support/fixtures';
import { input, press } from './support/forms';

const card = (page, name) => page.getByRole('group', { name, exact: true });

let page, room;
test.beforeEach(async ({ shop, open }) => {
  room = stockroomOf(shop);
  await room.addBoughtPart({ name: 'Hex bearing', partNumber: 'TTB-0001', quantity: 41 });
  await room.addBoughtPart({
    name: 'Shoulder bolt',
    partNumber: 'AC-77',
    classification: 'hardware',
    quantity: 8,
  });
  await shop.addPart();
  page = await open({ person: shop.mentor, team: shop.team, path: '/app/admin/ordering' });
});

async function importCsv(text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import CSV')]);
  await chooser.setFiles({ name: 'catalog.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('a match is confirmed, changed and unlinked', async () => {
  const bearing = card(page, 'Hex bearing');
  await expect(bearing).toContainText('TTB-0001 · $30.00 per pack of 10Auto');
  await expect(card(page, 'Shoulder bolt')).toContainText('Unmatched');
  await expect(card(page, 'Plate 1')).toHaveCount(0);
  expect(await accessibilityViolations(page)).toEqual([]);

  await press(page, 'Confirm Hex bearing');
  await expect(bearing).toContainText('Auto, confirmed');

  await press(page, 'Change Hex bearing');
  await page.getByLabel('Search the catalog').fill('wcp-0783');
  await page.getByRole('button', { name: /WCP-0783/ }).click();
  await expect(bearing).toContainText('WCP-0783 · $2.99 eachManual');

  await press(page, 'Change Hex bearing');
  await press(page, 'Unlink');
  await expect(bearing).toContainText('Unmatched');
});

test('the list is exported offline, in whole packs and with unlinked parts', async () => {
  await expect(card(page, 'Hex bearing')).toBeVisible();
  await installed(page);
  await page.context().setOffline(true);
  await page.reload();

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export list')]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toMatch(/Vendor: The Thrifty Bot\n5 packs \(41 needed\) × .* = \$150\.00/);
  expect(text).toMatch(/Not linked to the catalog.*\n8 × Shoulder bolt \[AC-77\]/);
});

test('an import names an ambiguous price, and once fixed links the waiting part', async () => {
  await importCsv('vendor,sku,name,price\nAcme,AC-77,Bolt (5-Pack),1.234');
  await expect(page.getByRole('alert')).toContainText('Row 2, column “price”: “1.234” could mean');

  await importCsv('vendor,sku,name,price\nAcme,AC-77,Bolt (5-Pack),1.23');
  await expect(page.getByText('1 item added, 0 updated, 0 unchanged.')).toBeVisible();
  await expect(card(page, 'Shoulder bolt')).toContainText('Acme · AC-77 · $1.23 per pack of 5Auto');
});

test('a part that the catalog lacks gets an item of its own', async () => {
  await press(page, 'Match Shoulder bolt');
  await press(page, 'Add new item');
  await page.getByLabel('Price per pack').fill('lots');
  await press(page, 'Save item');
  await expect(page.getByRole('alert')).toContainText(['Vendor is required.', '“lots” is not a price']);
  expect(await accessibilityViolations(page)).toEqual([]);

  await page.getByLabel('Vendor').fill('Corner shop');
  await page.getByLabel('Price per pack').fill('$4.50');
  await press(page, 'Save item');
  await expect(card(page, 'Shoulder bolt')).toContainText('Corner shop · $4.50 each');
});

test('the list can be read on screen', async () => {
  await press(page, 'Show list');
  const list = page.getByRole('dialog');
  await expect(list).toContainText(/The Thrifty Bot.*5 packs \(41 needed\).*\$150\.00/);
  await expect(list).toContainText('8 × Shoulder bolt');
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('Match opens on the current listing and likely ones, and the stock follows a change', async ({
  shop,
}) => {
  const [item] = (await room.inventory()).items;
  await shop.send(shop.admin, adjust(item, 41));
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();

  await press(page, 'Change Hex bearing');
  const listings = page.getByRole('dialog').getByRole('button', { name: / · / });
  await expect(listings.first()).toContainText(/TTB-0001.*Current/);
  await expect(listings.nth(1)).toContainText('Bearing');
  await listings.nth(1).click();
  await press(page, 'Yes, it is the same thing');
  await expect(card(page, 'Hex bearing')).toContainText('Manual');
  expect((await room.inventory()).items).toMatchObject([{ id: item.id, onHand: 41, toBuy: 0 }]);
});

test('a new catalog item shows what it would replace, and can be corrected and removed', async () => {
  await room.addListing({ sku: 'AC-9', name: 'Colar', packSize: 5, priceCents: 400 });
  await press(page, 'Add or edit catalog items');
  await page.getByLabel('Search the catalog').fill('acme');
  await press(page, 'Add new item');
  await input(page, 'Item name').fill('Washer');
  await input(page, 'Vendor').fill('Acme');
  await page.getByLabel('SKU').fill('AC-9');
  await press(page, 'Save item');
  await expect(page.getByText(/already in the catalog as “Colar”, \$4\.00 per pack of 5/)).toBeVisible();
  expect(await room.search('acme')).toMatchObject([{ name: 'Colar' }]);
  await press(page, 'Replace');

  await page.getByRole('button', { name: /^Washer/ }).click();
  await input(page, 'Item name').fill('Collar');
  await press(page, 'Save item');
  await page.getByRole('button', { name: /^Collar.*\$4\.00 per pack of 5/ }).click();
  await press(page, 'Remove from the catalog');
  await press(page, 'Remove');
  await expect(page.getByText('Nothing matches.')).toBeVisible();
});
