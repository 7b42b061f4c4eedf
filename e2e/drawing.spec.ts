import { choresDone } from '@/server/features/media/testing/chores';
import { pdfOf, platePage } from '@/server/features/media/testing/pdf';
import { fileForm } from '@/server/testing/people';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { partPath } from './support/myParts';
import { touch, TOUCH_SCREEN } from './support/touch';

const upload = (shop, part, pdf) =>
  shop.admin.post(`/parts/${part.id}/media/drawing`, fileForm('a.pdf', pdf));
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openDrawing({ server, shop, open }, pdf, device = {}) {
  const part = await shop.addPart();
  await upload(shop, part, pdf);
  await choresDone(server);
  const page = await open({ person: shop.member, team: shop.team, path: partPath(part), ...device });
  await button(page, 'Open the drawing').click();
  const sheet = (number = 1) => page.getByRole('img', { name: `Drawing, page ${number}` });
  return { part, page, sheet, width: async () => Math.round((await sheet().boundingBox()).width) };
}

/** Which point of the sheet, as fractions of it, is under this point of the screen. */
async function pointUnder(sheet, { x, y }) {
  const box = await sheet().boundingBox();
  return [(x - box.x) / box.width, (y - box.y) / box.height];
}
const near = (fractions) => fractions.map((fraction) => expect.closeTo(fraction, 1.5));

async function spreadFingers(page, { x, y }) {
  const controls = await page.context().newCDPSession(page);
  const fingers = (apart) => [-1, 1].map((side, id) => ({ id, x: x + side * apart, y }));
  await controls.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(15) });
  for (let apart = 18; apart <= 110; apart += 4)
    await controls.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  await controls.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('fingers pinch about a point, drag, and double-tap back to the whole page', async ({
  server,
  shop,
  open,
}) => {
  const { page, sheet, width } = await openDrawing(
    { server, shop, open },
    pdfOf([platePage()]),
    TOUCH_SCREEN,
  );
  await expect.poll(width).toBe(390);
  const box = await sheet().boundingBox();
  const focus = { x: 130, y: box.y + box.height / 2 };
  const pinched = await pointUnder(sheet, focus);

  await spreadFingers(page, focus);
  expect(await width()).toBeGreaterThan(390 * 2);
  expect(await pointUnder(sheet, focus)).toEqual(near(pinched));

  const { x } = await sheet().boundingBox();
  await touch(
    page,
    [300, 280, 240, 200, 160, 100].map((at) => ({ x: at, y: 400 })),
  );
  expect((await sheet().boundingBox()).x).toBeLessThan(x - 150);

  await Promise.all([page.touchscreen.tap(200, 400), page.touchscreen.tap(200, 400)]);
  await expect.poll(width).toBe(390);
});

test('a desktop zooms by wheel and buttons, pans by keys, and turns pages', async ({
  server,
  shop,
  open,
}) => {
  const pdf = pdfOf([platePage(), platePage('1.125')]);
  const { page, sheet, width } = await openDrawing({ server, shop, open }, pdf, {
    viewport: { width: 1000, height: 900 },
  });
  const whole = await width();
  const pointer = { x: 300, y: 300 };
  const pointedAt = await pointUnder(sheet, pointer);
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -300);
  await expect.poll(width).toBeGreaterThan(whole * 1.9);
  expect(await pointUnder(sheet, pointer)).toEqual(near(pointedAt));

  const { x } = await sheet().boundingBox();
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await sheet().boundingBox()).x).toBeLessThan(x - 50);
  await button(page, 'Show the whole page').click();
  await expect.poll(width).toBe(whole);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(whole);

  await button(page, 'Next page').click();
  await expect(sheet(2)).toBeAttached();
  await expect(button(page, 'Next page')).toBeDisabled();
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('a PDF that can’t be drawn is offered for download, and its replacement shows by itself', async ({
  server,
  shop,
  open,
}) => {
  const { part, page, sheet } = await openDrawing({ server, shop, open }, '%PDF-1.4 damaged');
  await expect(shownText(page, 'There’s no picture of this drawing')).toBeVisible();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download the PDF').click()]);
  expect(file.suggestedFilename()).toBe('27-INT-001.pdf');

  await upload(shop, part, pdfOf([platePage()]));
  await expect(sheet()).toBeAttached();
});
