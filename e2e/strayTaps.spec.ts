import { mark } from '@/server/testing/shop';
import { expect, test } from './support/fixtures';
import { button } from './support/forms';
import { clockIn, doneButton, ownPart, partPath, QUIET_MS, rowOf, stepStatuses } from './support/myParts';
import { centreOf, doubleTap, touch, TOUCH_SCREEN } from './support/touch';

const SHEET = '[role="dialog"]';
const UNTOUCHED = ['todo', 'todo', 'todo'];

const boxesOf = (targets) =>
  targets.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));

/** A spot on one of the first boxes that is also on one of the second, so that a stray tap there has something to hit. */
function sharedSpot(boxes, others) {
  for (const box of boxes) {
    for (const other of others) {
      const [left, top] = [Math.max(box.left, other.left), Math.max(box.top, other.top)];
      const [right, bottom] = [Math.min(box.right, other.right), Math.min(box.bottom, other.bottom)];
      if (right - left >= 4 && bottom - top >= 4) return { x: (left + right) / 2, y: (top + bottom) / 2 };
    }
  }
  throw new Error('No button lies under the tap, so it would prove nothing.');
}

async function ownParts(shop, count) {
  const parts = [];
  while (parts.length < count) parts.push(await ownPart(shop));
  return parts;
}

async function expectStatuses(page, shop, parts, statuses) {
  await page.waitForTimeout(QUIET_MS);
  for (const part of parts) expect(await stepStatuses(shop, part)).toEqual(statuses);
}

/** A sheet stands on the window's bottom edge, so the window's height decides what it lies over. */
async function bringOver(page, inSheet, { y }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height + y - (await centreOf(inSheet)).y) });
  await expect.poll(async () => Math.abs((await centreOf(inSheet)).y - y)).toBeLessThan(2);
}

const LISTS = {
  'My Parts': { path: '/app/', rows: (page) => page.getByTestId(/^part-/).getByRole('link') },
  'the BOM': { path: '/app/bom', rows: (page) => page.getByTestId(/^bom-/) },
};

async function doubleTapRowOver(page, rows, buttonName) {
  await rows.first().tap();
  await page.getByTestId('step-1').waitFor();
  const buttons = await boxesOf(page.getByTestId(/^step-/).getByRole('button', { name: buttonName }));
  await page.goBack();
  await expect(page.getByTestId('step-1')).toHaveCount(0);
  await doubleTap(page, sharedSpot(await boxesOf(rows), buttons), '[data-testid="step-1"]');
  await expect(page.getByTestId('step-1')).toBeVisible();
}

for (const [list, { path, rows }] of Object.entries(LISTS)) {
  test(`a double tap on a row in ${list} opens the part and marks nothing`, async ({ shop, open }) => {
    const parts = await ownParts(shop, 4);
    const page = await open({ person: shop.member, team: shop.team, path, ...TOUCH_SCREEN });
    await doubleTapRowOver(page, rows(page), /^Mark done/);
    await expectStatuses(page, shop, parts, UNTOUCHED);
  });
}

test('a mentor’s double tap on a row doesn’t reach Undo', async ({ shop, open }) => {
  const parts = await ownParts(shop, 4);
  await shop.send(shop.member, ...parts.flatMap(({ steps }) => steps.map((step) => mark(step))));
  const { path, rows } = LISTS['the BOM'];
  const page = await open({ person: shop.mentor, team: shop.team, path, ...TOUCH_SCREEN });
  await doubleTapRowOver(page, rows(page), /^Undo/);
  await expectStatuses(page, shop, parts, ['done', 'done', 'done']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a mentor’s double tap on Undo doesn’t answer the question that it asks', async ({ shop, open }) => {
  const part = await ownPart(shop);
  await shop.send(shop.member, mark(part.steps[2]));
  const page = await open({ person: shop.mentor, team: shop.team, path: partPath(part), ...TOUCH_SCREEN });
  const [undo, sendBack] = [button(page, 'Undo: Tap'), button(page, 'Send back')];
  await undo.tap();
  const onAnswer = await centreOf(sendBack);
  await button(page, 'Close').tap();

  await undo.tap();
  await touch(page, [onAnswer]);
  await expectStatuses(page, shop, [part], ['todo', 'todo', 'done']);
  await touch(page, [onAnswer]);
  await expect.poll(() => stepStatuses(shop, part)).toEqual(UNTOUCHED);
});

for (const closer of ['X', 'backdrop']) {
  test(`a double tap on a filter’s ${closer} closes it, and marks nothing beneath`, async ({
    shop,
    open,
  }) => {
    const parts = await ownParts(shop, 3);
    const page = await open({ person: shop.member, team: shop.team, ...TOUCH_SCREEN });
    const beneath = doneButton(page).nth(closer === 'X' ? 1 : 0);
    let spot = await centreOf(beneath);
    const buttonBoxes = await boxesOf(beneath);
    await button(page, 'Robot: All robots').tap();
    if (closer === 'X') {
      await bringOver(page, button(page, 'Close'), spot);
      spot = sharedSpot(await boxesOf(button(page, 'Close')), buttonBoxes);
    }
    await page.waitForTimeout(QUIET_MS);

    await doubleTap(page, spot, SHEET);
    await expectStatuses(page, shop, parts, UNTOUCHED);
    await touch(page, [spot]);
    await expect(page.getByText('1 of 3 done')).toBeVisible();
  });
}

test('a thumb that rests for 2 seconds, or drags 12 px, marks nothing', async ({ shop, open }) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team, ...TOUCH_SCREEN });
  await expect(doneButton(page)).toBeEnabled();
  const centre = await centreOf(doneButton(page));
  const [{ right }] = await boxesOf(doneButton(page));
  const draggedFrom = (x) => [x, x + 6, x + 12].map((at) => ({ x: at, y: centre.y }));
  await touch(page, [centre], 2000);
  await touch(page, draggedFrom(centre.x), 80);
  await touch(page, draggedFrom(right - 4), 80);
  await expectStatuses(page, shop, [part], UNTOUCHED);
});

for (const [screen, pathOf] of Object.entries({ 'My Parts': () => '/app/', 'Part Detail': partPath })) {
  test(`in ${screen}, a tap where Undo was, just as it expires, does nothing`, async ({ shop, open }) => {
    const part = await ownPart(shop);
    const page = await open({ person: shop.member, team: shop.team, path: pathOf(part), ...TOUCH_SCREEN });
    await page.clock.install();
    await button(page, /^(Done next step|Mark done): Cut/).tap();
    const undo = button(page, /^Undo: Cut/);
    await expect(undo).toBeEnabled();
    await expect(clockIn(page)).toHaveCount(0);
    const spot = await centreOf(undo);

    await page.clock.pauseAt(Date.now() + 601_000);
    await expect(undo).toHaveCount(0);
    await touch(page, [spot]);
    await page.clock.resume();
    await expectStatuses(page, shop, [part], ['done', 'todo', 'todo']);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('a double tap on Dismiss takes one notice away', async ({ shop, open }) => {
  const parts = await ownParts(shop, 2);
  const page = await open({ person: shop.member, team: shop.team, ...TOUCH_SCREEN });
  await expect(doneButton(page)).toHaveCount(2);
  await page.context().setOffline(true);
  for (const part of parts) await doneButton(rowOf(page, part)).tap();
  await expect(clockIn(page)).toHaveCount(2);
  await shop.send(shop.teammate, ...parts.map(({ steps }) => mark(steps[0])));
  await page.context().setOffline(false);
  await page.getByText('2 changes not saved').tap();

  const dismiss = button(page, /^Dismiss: /);
  await page.waitForTimeout(QUIET_MS);
  const place = await dismiss.first().boundingBox();
  await doubleTap(page, await centreOf(dismiss.first()), '[aria-label^="Dismiss: Mark Cut on 27-INT-001"]');
  await page.waitForTimeout(QUIET_MS);
  await expect(dismiss).toHaveCount(1);
  expect(await dismiss.boundingBox()).toEqual(place);
});
