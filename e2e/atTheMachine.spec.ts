import { robotOf } from '@/server/features/cad/testing/robot';
import { choresDone } from '@/server/features/media/testing/chores';
import { pdfOf, platePage } from '@/server/features/media/testing/pdf';
import { fileForm } from '@/server/testing/people';
import { count, mark, note, undo } from '@/server/testing/shop';
import { installed } from './support/device';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, input } from './support/forms';
import { clockIn, doneButton, ownPart, partPath, rowOf, stepStatuses } from './support/myParts';
import { storedCount } from './support/storage';
import { TOUCH_SCREEN } from './support/touch';

const addMachine = async (shop, name) =>
  (await shop.admin.post(`/teams/${shop.team.id}/machines`, { name, type: name.toLowerCase() })).id;

async function pickMachine(page, option) {
  await button(page, /^Machine: /).click();
  await page.getByRole('radio', { name: option }).click();
}

const rows = (page) => page.getByTestId(/^part-/);
const search = (page) => input(page, 'Search my parts');

test('offline, a student with no parts picks a machine, reads a drawing, reports a problem and marks a step', async ({
  server,
  shop,
  open,
}) => {
  const plate = await shop.addPart([{ name: 'Rout', machineId: await addMachine(shop, 'Router') }, 'Deburr']);
  await shop.addPart([{ name: 'Turn', machineId: await addMachine(shop, 'Lathe') }]);
  await shop.admin.post(`/parts/${plate.id}/media/drawing`, fileForm('plate.pdf', pdfOf([platePage()])));
  await choresDone(server);
  const mentor = await open({ person: shop.mentor, team: shop.team });
  const page = await open({ person: shop.member, team: shop.team, ...TOUCH_SCREEN });
  await expect.poll(() => storedCount(page, 'media')).toBe(1);
  await installed(page);
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText('No parts assigned to you.')).toBeVisible();
  await pickMachine(page, 'Router 1 ready');
  await expect(rows(page)).toHaveText([/Next: Rout · Router/]);
  await rowOf(page, plate).getByRole('link').tap();
  await button(page, 'Open the drawing').tap();
  await expect(page.getByRole('img', { name: 'Drawing, page 1' })).toHaveJSProperty('naturalWidth', 2640);
  await page.goBack();
  await button(page, 'Report a problem').tap();
  await input(page, 'What is wrong?').fill('The bore has no tolerance.');
  await button(page, 'Report').tap();
  await expect(clockIn(page.getByTestId('problem'))).toBeVisible();
  await button(page, 'Mark done: Rout').tap();
  await expect(page.getByText('Offline · 2 changes waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expect(mentor.getByRole('alert')).toContainText('A problem was reported on Plate 1');
  await button(mentor.getByRole('alert'), 'Open').click();
  await expect(mentor.getByTestId('problem')).toContainText(/The bore has no tolerance\.Sam Student/);
  expect(await stepStatuses(shop, plate)).toEqual(['done', 'todo']);
  await button(mentor, /^Resolve/).click();
  await expect(page.getByTestId('note')).toContainText('Resolved');
});

test('three whole ready rows fit a 390×844 phone, each with a 56 px button', async ({ shop, open }) => {
  const steps = [{ name: 'Rout', machineId: await addMachine(shop, 'Router') }, 'Deburr'];
  for (const priority of [1, 2, 3, 4])
    await ownPart(shop, steps, { priority, quantity: 12, material: 'Aluminum 6061' });
  const page = await open({ person: shop.member, team: shop.team, viewport: { width: 390, height: 844 } });
  for (const index of [0, 1, 2]) {
    await expect(rows(page).nth(index)).toBeInViewport({ ratio: 1 });
    expect((await doneButton(page).nth(index).boundingBox()).height).toBe(56);
  }
});

test('a row gives its step in full, and no number that repeats its name', async ({ shop, open }) => {
  const step = 'Drill and tap the eight bearing retainer holes, left side';
  const part = await ownPart(shop, [step], { name: 'Gusset', partNumber: 'Gusset', material: 'Delrin' });
  const row = rowOf(await open({ person: shop.member, team: shop.team }), part);
  await expect(row.getByRole('link')).toHaveText(`GussetDelrinNext: ${step}0 of 1 done`);
  const isCutShort = (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  expect(await row.getByText(step).evaluate(isCutShort)).toBe(false);
});

test('a row that stops being mine keeps its place, says why and loses its button', async ({ shop, open }) => {
  const robot = robotOf(shop);
  const bomOf = (...names) => ['Name,Quantity', ...names.map((name) => `${name},1`)].join('\n');
  const link = await robot.upload(bomOf('Arm', 'Bar', 'Cam'));
  const plan = { fabricatorId: shop.member.id, steps: [{ name: 'Cut' }] };
  for (const { id } of await robot.parts()) await shop.admin.patch(`/parts/${id}`, plan);
  const page = await open({ person: shop.member, team: shop.team });
  await expect(doneButton(page)).toHaveCount(3);
  const place = await rows(page).last().boundingBox();

  await robot.replace(link, bomOf('Bar', 'Cam'));
  await shop.admin.patch(`/parts/${(await robot.part('Bar')).id}`, { fabricatorId: shop.teammate.id });
  await expect(rows(page)).toHaveText([/Removed from CAD/, /Now with Tia Teammate/, /Done next step/]);
  expect(await rows(page).last().boundingBox()).toEqual(place);
  await shop.admin.patch(`/robots/${shop.robot.id}`, { active: false });
  await expect(rows(page).last()).toContainText('Its robot is no longer active');
  await expect(doneButton(page)).toHaveCount(0);

  await page.getByRole('tab', { name: 'BOM' }).click();
  await page.getByRole('tab', { name: 'My Parts' }).click();
  await expect(page.getByText('No parts assigned to you.')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('a designer’s waiting parts aren’t ready for them, nor buried under open work', async ({
  shop,
  open,
}) => {
  for (let made = 0; made < 8; made += 1) await shop.addPart();
  const designed = await shop.addPart(['Cut'], {
    designerId: shop.member.id,
    fabricatorId: shop.teammate.id,
  });
  const page = await open({ person: shop.member, team: shop.team, viewport: { width: 390, height: 2000 } });
  await expect(rowOf(page, designed)).toContainText('Waiting on Tia Teammate');
  await expect(page.getByText('Ready for you')).toHaveCount(0);
  await expect(doneButton(page)).toHaveCount(5);
  await button(page, 'Show 3 more').click();
  await expect(doneButton(page)).toHaveCount(8);
});

test('search finds finished parts too, and Marked today finds open work that I finished', async ({
  shop,
  open,
}) => {
  const finished = await ownPart(shop, ['Cut'], { material: 'Delrin' });
  const anyones = await shop.addPart(['Cut']);
  await ownPart(shop);
  await shop.send(shop.teammate, mark(finished.steps[0]));
  await shop.send(shop.member, mark(anyones.steps[0]));
  const page = await open({ person: shop.member, team: shop.team });
  await search(page).fill('delrin');
  await expect(rows(page)).toHaveText([/Plate 1/]);
  await search(page).fill('titanium');
  await button(page, 'Show all').click();
  await expect(rows(page)).toHaveText([/Plate 3/]);

  await button(page, 'Marked today · 1').click();
  await expect(rows(page)).toHaveText([/Plate 2.*Cut at \d/]);
  await button(page, /^Undo: Cut/).click();
  await expect.poll(() => stepStatuses(shop, anyones)).toEqual(['todo']);
});

test('a burst of finished steps is one notification, which opens on them whatever filter was on', async ({
  shop,
  open,
}) => {
  await addMachine(shop, 'Lathe');
  const steps = [{ name: 'Cut', assigneeId: shop.teammate.id }, 'Deburr'];
  const parts = [await ownPart(shop, steps), await ownPart(shop, steps)];
  const page = await open({ person: shop.member, team: shop.team });
  await pickMachine(page, 'Lathe');
  await search(page).fill('spacer');

  await shop.send(shop.teammate, mark(parts[0].steps[0]));
  await expect(page.getByRole('alert')).toContainText('Deburr on Plate 1 (27-INT-001) is ready for you.');
  await button(page.getByRole('alert'), 'Dismiss').click();
  await shop.send(shop.teammate, mark(parts[1].steps[0]));
  await button(page, /^Notifications/).click();
  await expect(button(page, /ready for you/)).toHaveText([/^2 steps are ready for you, the latest Deburr/]);
  await button(page, /ready for you/).click();
  await expect(doneButton(page)).toHaveCount(2);
  await expect(search(page)).toHaveValue('');
});

test('blocking a part tells its people why, and takes its button away', async ({ shop, open }) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  const mentor = await open({ person: shop.mentor, team: shop.team, path: partPath(part) });
  await button(mentor, 'Edit').click();
  await mentor.getByRole('switch', { name: 'Blocked' }).click();
  await input(mentor, 'Reason for blocking').fill('Out of stock');
  await button(mentor, /^Save/).click();

  await expect(page.getByRole('alert')).toContainText('Plate 1 (27-INT-001): blocked. Out of stock.');
  await expect(rowOf(page, part)).toContainText('Blocked: Out of stock');
  await expect(doneButton(page)).toHaveCount(0);
});

test('a note’s text stays text, on the part and on its row', async ({ shop, open }) => {
  const text = '<img src=x onerror=alert(1)> <b>bold</b> &amp; =1+1';
  const part = await ownPart(shop);
  await shop.send(shop.teammate, note(part, text, { problem: true }));
  const page = await open({ person: shop.member, team: shop.team });
  await expect(rowOf(page, part)).toContainText(`Problem: ${text}`);
  await rowOf(page, part).getByRole('link').click();
  await button(page, 'Add a note').click();
  await input(page, 'Note').fill('x'.repeat(501));
  await button(page, 'Add').click();
  await expect(page.getByText('A note can be up to 500 characters.')).toBeVisible();
  await input(page, 'Note').fill(text);
  await button(page, 'Add').click();

  for (const kind of ['note', 'problem']) await expect(page.getByTestId(kind)).toContainText(text);
  await expect(page.locator('b, img[src="x"]')).toHaveCount(0);
  // Only its author or a mentor resolves a problem.
  await expect(button(page, /^Resolve/)).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`a part with every warning passes axe on both screens, and fits with large text, in the ${colorScheme} theme`, async ({
    shop,
    open,
  }) => {
    const part = await shop.addPart(undefined, { fabricatorId: shop.mentor.id, quantity: 4 });
    await shop.addPart(undefined, { quantity: 12, priority: 1 });
    const cut = mark(part.steps[0]);
    const notes = [note(part, 'x'.repeat(500)), note(part, 'Holes are off', { problem: true })];
    await shop.send(shop.member, count(part.steps[0], 1), cut, mark(part.steps[1]), ...notes);
    await shop.send(shop.admin, undo(cut, { reason: 'Too short' }));
    for (const drawing of ['%PDF-1.4 first', '%PDF-1.4 second'])
      await shop.admin.post(`/parts/${part.id}/media/drawing`, fileForm('plate.pdf', drawing));
    await shop.admin.patch(`/parts/${part.id}`, { blocked: true, blockedReason: 'Out of stock' });
    const page = await open({ person: shop.mentor, team: shop.team, colorScheme, path: partPath(part) });
    await page.addStyleTag({ content: 'html { font-size: 24px }' });
    const offScreen = () =>
      page
        .locator('#root [dir="auto"]')
        .evaluateAll((texts) =>
          texts
            .filter((text) => text.getBoundingClientRect().right > innerWidth)
            .map((text) => text.textContent),
        );

    for (const words of ['Out of stock', 'The drawing was replaced', 'Too short'])
      await expect(shownText(page, words)).toBeVisible();
    expect([...(await accessibilityViolations(page)), ...(await offScreen())]).toEqual([]);
    await page.getByRole('tab', { name: 'My Parts' }).click();
    await expect(shownText(page, 'Blocked: Out of stock')).toBeVisible();
    expect([...(await accessibilityViolations(page)), ...(await offScreen())]).toEqual([]);
  });
}
