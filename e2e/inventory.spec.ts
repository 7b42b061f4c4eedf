import { stockroomOf } from '@/server/features/inventory/testing/stockroom';
import { adjust } from '@/server/testing/shop';
import { installed } from './support/device';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, input, press } from './support/forms';
import { loseNextReply } from './support/network';

const INVENTORY = '/app/inventory';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const figure = (page, text) => page.getByRole('group', { name: text, exact: true });
const clock = (page) => page.getByRole('img', { name: 'Waiting to send' });

/** Opens a sheet with one button, fills in its fields, and submits it with another. */
async function fillSheet(page, opener, fields, submit) {
  await button(page, opener).click();
  const sheet = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields))
    await sheet.getByLabel(label, { exact: true }).fill(value);
  await button(sheet, submit).click();
}

let room;
test.beforeEach(({ shop }) => {
  room = stockroomOf(shop);
});

test('check 8: reserving past what is on hand is rejected, and the total stays', async ({ shop, open }) => {
  const item = await room.addItem('Gear', 4);
  await room.reserve(item, shop.robot, 3);
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await row(page, 'Gear').click();

  await fillSheet(page, 'Reserve for a robot', { Quantity: '2' }, 'Reserve');
  await expect(page.getByRole('alert')).toHaveText(
    'Can’t reserve 2 more of Gear: 4 on hand, 3 already reserved.',
  );
  expect((await room.reread(item)).reserved).toBe(3);
  expect(await accessibilityViolations(page)).toEqual([]);

  await page.getByLabel('Quantity').fill('1');
  await button(page, 'Reserve').click();
  await expect(figure(page, 'Reserved: 4')).toBeVisible();
  await fillSheet(page, 'Release from Test Robot', {}, 'Release');
  await expect(figure(page, 'Reserved: 0')).toBeVisible();
});

test('check 9: with 6 required and 2 on hand, To buy shows 4', async ({ shop, open }) => {
  await room.addBoughtPart({ partNumber: 'WCP-0940', quantity: 6 });
  await shop.send(shop.admin, adjust((await room.inventory()).items[0], 2));
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await expect(row(page, 'Kraken X60')).toContainText('On hand2Reserved0To buy4');
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('check 10: in box mode, a move changes both bins and not what is on hand', async ({ shop, open }) => {
  const item = await room.addItem('Pulley', 5);
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await page.getByRole('switch', { name: 'Box mode' }).click();
  await button(page, 'Add bin').click();
  await page.getByLabel('Bin label').fill('Tote');
  await button(page, 'Robot: Whole team').click();
  await page.getByRole('radio', { name: 'Test Robot' }).click();
  await button(page, 'Save bin').click();
  await expect(shownText(page, 'Tote · Test Robot · Empty')).toBeVisible();

  await row(page, 'Pulley').click();
  await fillSheet(page, 'Move from Unsorted', { Quantity: '2' }, 'Move');
  await expect(shownText(page, /^\d+ in bin$/)).toHaveText(['3 in bin', '2 in bin']);
  await expect(figure(page, 'On hand: 5')).toBeVisible();
  expect((await room.reread(item)).onHand).toBe(5);
  expect(await accessibilityViolations(page)).toEqual([]);

  await page.goto(INVENTORY);
  await expect(row(page, 'Pulley')).toContainText(['3 in bin', '2 in bin']);
});

test('a new item is stocked with a reason, which its history keeps', async ({ shop, open }) => {
  await room.addItem('Zip tie');
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await fillSheet(page, 'Add item', { 'Item name': 'Blue rivet' }, 'Save item');
  await fillSheet(page, 'Add stock', { Quantity: '40' }, 'Add');
  await expect(page.getByRole('alert')).toHaveText('Reason is required.');
  await page.getByLabel('Reason').fill('Donated');
  await button(page, 'Add').click();
  await expect(shownText(page, 'Donated')).toBeVisible();
  await expect(shownText(page, '+40')).toBeVisible();

  await page.goBack();
  await page.getByLabel('Search by name or SKU').fill('RIVET blue');
  await expect(row(page, 'Blue rivet')).toContainText('On hand40');
  await expect(row(page, 'Zip tie')).toHaveCount(0);
});

test('with 10 in stock, offline takes of 3 and 4 on two devices show a clock, then leave 3', async ({
  shop,
  open,
}) => {
  const item = await room.addItem('Collar', 10);
  const pages = [];
  for (const [person, qty] of [
    [shop.admin, 3],
    [shop.mentor, 4],
  ]) {
    const page = await open({ person, team: shop.team, path: INVENTORY });
    await expect(row(page, 'Collar')).toBeVisible();
    await installed(page);
    await page.context().setOffline(true);
    await row(page, 'Collar').click();
    await fillSheet(page, 'Take stock', { Quantity: String(qty), Reason: `Took ${qty}` }, 'Take');
    await expect(clock(page)).toBeVisible();
    await page.goto(INVENTORY);
    await expect(figure(page, `On hand: ${10 - qty}`)).toBeVisible();
    await expect(clock(page)).toBeVisible();
    await row(page, 'Collar').click();
    pages.push(page);
  }
  expect((await room.reread(item)).onHand).toBe(10);

  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) {
    await expect(figure(page, 'On hand: 3')).toBeVisible();
    await expect(clock(page)).toHaveCount(0);
    await expect(shownText(page, /^Took \d$/)).toHaveText(['Took 4', 'Took 3']);
  }
});

test('a reservation made offline says that it needs a connection, and keeps what was typed', async ({
  shop,
  open,
}) => {
  await room.addItem('Belt', 4);
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await row(page, 'Belt').click();
  await expect(figure(page, 'On hand: 4')).toBeVisible();
  await page.context().setOffline(true);
  await fillSheet(page, 'Reserve for a robot', { Quantity: '2' }, 'Reserve');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/connect/i);
  await expect(page.getByLabel('Quantity')).toHaveValue('2');
});

test('motors that are stocked and then taken aren’t to buy again, and the item says why', async ({
  shop,
  open,
}) => {
  await room.addBoughtPart({ partNumber: 'WCP-0940', quantity: 6 });
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await fillSheet(page, 'Add item', { 'Item name': 'Kraken X60 Powered by TalonFX' }, 'Save item');
  await expect(figure(page, 'To buy: 6')).toBeVisible();
  await fillSheet(page, 'Add stock', { Quantity: '6', Reason: 'Order arrived' }, 'Add');
  await fillSheet(page, 'Take stock', { Quantity: '6', Reason: 'Fitted' }, 'Take');
  await expect(shownText(page, '6 required · 6 taken from stock')).toBeVisible();
  await expect(figure(page, 'To buy: 0')).toBeVisible();
  await expect(shownText(page, 'from Unsorted · for Test Robot')).toBeVisible();
  expect((await room.inventory()).items).toMatchObject([{ onHand: 0, toBuy: 0 }]);
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('the list filters to what is to buy, where a part with no listing can be stocked', async ({
  shop,
  open,
}) => {
  await room.addItem('Zip tie', 50);
  await room.addBoughtPart({ name: 'Hex nut', quantity: 20 });
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await page.getByRole('switch', { name: 'Only what is to buy' }).click();
  await expect(shownText(page, '20 to buy')).toBeVisible();
  await expect(row(page, 'Zip tie')).toHaveCount(0);
  expect(await accessibilityViolations(page)).toEqual([]);

  await fillSheet(page, 'Add as item: Hex nut', { 'Item name': 'Nuts' }, 'Save item');
  await fillSheet(page, 'Add stock', { Quantity: '25', Reason: 'Found a jar' }, 'Add');
  await expect(figure(page, 'On hand: 25')).toBeVisible();
  await page.goBack();
  await expect(shownText(page, 'Nothing to buy')).toBeVisible();
});

test('Move and Reserve, tapped again after a lost reply, count once', async ({ shop, open }) => {
  const item = await room.addItem('Pulley', 9);
  await room.addBin('Tote');
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await row(page, 'Pulley').click();
  for (const [path, opener, submit] of [
    ['**/moves', 'Move from Unsorted', 'Move'],
    ['**/reservations', 'Reserve for a robot', 'Reserve'],
  ]) {
    await loseNextReply(page, path);
    await fillSheet(page, opener, { Quantity: '2' }, submit);
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('needs a connection');
    await press(page, submit);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(shownText(page, /^\d+ in bin$/)).toHaveText(['7 in bin', '2 in bin']);
  await expect(shownText(page, /^(Reserved|Moved) \d/)).toHaveText([
    'Reserved 2',
    'Moved 2 from Unsorted to Tote',
  ]);
  expect((await room.reread(item)).reserved).toBe(2);
});

test('a bin and an item are renamed and removed, after a word on what that does', async ({ shop, open }) => {
  const [item, bin] = [await room.addItem('Puley'), await room.addBin('Toet')];
  await shop.send(shop.admin, adjust(item, 5, { binId: bin.id }));
  const page = await open({ person: shop.mentor, team: shop.team, path: INVENTORY });
  await page.getByRole('switch', { name: 'Box mode' }).click();
  await fillSheet(page, 'Edit Toet', { 'Bin label': 'Tote' }, 'Save bin');
  await fillSheet(page, 'Edit Tote', {}, 'Remove bin');
  await expect(shownText(page, 'Its stock of 1 item moves to Unsorted.')).toBeVisible();
  await press(page, 'Remove');
  await expect(button(page, 'Edit Tote')).toHaveCount(0);

  await row(page, 'Puley').click();
  await press(page, 'Edit item');
  await input(page, 'Item name').fill('Pulley');
  await shop.admin.patch(`/inventory/${item.id}`, { name: 'Sheave' });
  await press(page, 'Save item');
  await expect(page.getByRole('alert')).toHaveText(/“Sheave”.*“Pulley”/);
  await press(page, 'Save item');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await room.reread(item)).toMatchObject({ name: 'Pulley', onHand: 5 });

  await fillSheet(page, 'Edit item', {}, 'Remove item');
  await expect(shownText(page, 'The 5 on hand')).toBeVisible();
  await press(page, 'Remove');
  await expect(shownText(page, 'Unsorted · Empty')).toBeVisible();
  expect(await room.inventory()).toMatchObject({ items: [], bins: [{ label: 'Unsorted' }] });
});
