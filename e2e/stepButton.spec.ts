import { expect, test } from './support/fixtures';
import { doneButton, expectRowToSay, ownPart, QUIET_MS, rowOf, stepStatuses } from './support/myParts';
import { watchRenders } from './support/renders';
import { touch, TOUCH_SCREEN, touchWithTwo } from './support/touch';

async function openList(shop, open, options: object = TOUCH_SCREEN) {
  const parts = [];
  for (let count = 0; count < 6; count += 1) parts.push(await ownPart(shop));
  const page = await open({ person: shop.member, team: shop.team, ...options });
  const row = rowOf(page, parts[0]);
  await expect(doneButton(row)).toBeEnabled();
  const { x, y, width, height } = await doneButton(row).boundingBox();
  const marks = async () => {
    await page.waitForTimeout(QUIET_MS);
    const statuses = await Promise.all(parts.map((part) => stepStatuses(shop, part)));
    return statuses.flat().filter((status) => status === 'done').length;
  };
  return { page, row, marks, centre: { x: x + width / 2, y: y + height / 2 } };
}

for (const [kind, holdMs] of Object.entries({ quick: 0, slow: 600 })) {
  test(`a ${kind} press with a finger finishes one step`, async ({ shop, open }) => {
    const { page, row, marks, centre } = await openList(shop, open);
    await touch(page, [centre], holdMs);
    await expectRowToSay(row, '1 of 3 done');
    expect(await marks()).toBe(1);
  });
}

for (const gapMs of [0, 30, 250]) {
  test(`two touches ${gapMs} ms apart finish one step`, async ({ shop, open }) => {
    const { page, marks, centre } = await openList(shop, open);
    await touch(page, [centre]);
    await page.waitForTimeout(gapMs);
    await touch(page, [centre]);
    expect(await marks()).toBe(1);
  });
}

test('a finger that slides off the button, or scrolls the list by it, marks nothing', async ({
  shop,
  open,
}) => {
  const { page, row, marks, centre } = await openList(shop, open);
  const path = (right, down, offsets = [0, 20, 40, 80]) =>
    offsets.map((offset) => ({ x: centre.x + right * offset, y: centre.y + down * offset }));
  await touch(page, path(1, 0), 200);
  await touch(page, path(1, 0, [0, 20, 60, 20, 0]), 200);
  const before = await row.boundingBox();
  await touch(page, path(0, -1), 200);
  expect((await row.boundingBox()).y).toBeLessThan(before.y);
  expect(await marks()).toBe(0);
});

test('the button dims under a finger, and recovers after a tap or a scroll', async ({ shop, open }) => {
  const { page, row, centre } = await openList(shop, open);
  const pressing = touch(page, [centre], 600);
  await expect(doneButton(row)).toHaveCSS('opacity', '0.7');
  await pressing;
  await expectRowToSay(row, '1 of 3 done');
  await expect(doneButton(row)).toHaveCSS('opacity', '1');

  await touch(page, [centre, { x: centre.x, y: centre.y - 40 }], 200);
  await expect(doneButton(row)).toHaveCSS('opacity', '1');
});

test('a row changes only once its tap is saved', async ({ shop, open }) => {
  const { page, row, centre } = await openList(shop, open);

  await page.waitForTimeout(QUIET_MS);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Full, this once.', 'QuotaExceededError');
    };
  });
  await touch(page, [centre], 100);
  await expect(page.getByText(/^That wasn’t saved/)).toBeAttached();
  await expectRowToSay(row, '0 of 3 done');

  await expect(doneButton(row)).toBeEnabled();
  await touch(page, [centre], 100);
  await expectRowToSay(row, 'Next: Deburr.*1 of 3 done');
});

test('a mark renders neither the other rows nor the tab bar', async ({ shop, open }) => {
  const { page, row, marks, centre } = await openList(shop, open);
  await page.waitForTimeout(QUIET_MS);
  const rowId = await row.getAttribute('data-testid');
  const countRendered = await watchRenders(
    page,
    `[role="tablist"] *, [data-testid^="part-"]:not([data-testid="${rowId}"]) *`,
  );
  const countOwn = await watchRenders(page, `[data-testid="${rowId}"] *`);

  await touch(page, [centre]);
  expect(await marks()).toBe(1);
  expect(await countRendered()).toBe(0);
  // The same watch does see the row that changed.
  expect(await countOwn()).toBeGreaterThan(0);
});

test('losing the signal moves no button, so none waits again', async ({ shop, open }) => {
  await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  await expect(doneButton(page)).toBeEnabled();
  await page.waitForTimeout(QUIET_MS);
  const countRendered = await watchRenders(page, '[data-testid^="part-"] button');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await page.waitForTimeout(QUIET_MS);
  expect(await countRendered()).toBe(0);
});

test('two fingers at once mark nothing, and the row still opens afterwards', async ({ shop, open }) => {
  const { page, row, marks, centre } = await openList(shop, open);
  const onRow = { x: centre.x, y: centre.y - 80 };
  await touchWithTwo(page, centre, onRow);
  expect(await marks()).toBe(0);
  await expect(doneButton(row)).toHaveCSS('opacity', '1');

  await touch(page, [onRow]);
  await expect(page).toHaveURL(/\/part\//);
});

test('Enter and Space each finish a step and keep the focus, and a held key finishes no more', async ({
  shop,
  open,
}) => {
  const { page, row, marks } = await openList(shop, open, {});
  await doneButton(row).focus();
  await page.keyboard.press('Space');
  expect(await marks()).toBe(1);
  await expect(doneButton(row)).toBeFocused();

  await page.keyboard.down('Enter');
  expect(await marks()).toBe(2);
  await page.keyboard.down('Enter');
  expect(await marks()).toBe(2);
});
