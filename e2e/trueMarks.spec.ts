import { robotOf } from '@/server/features/cad/testing/robot';
import { count, mark, undo } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, input } from './support/forms';
import { clockIn, doneButton, ownPart, partPath, piecesMade, rowOf, stepStatuses } from './support/myParts';
import { TOUCH_SCREEN } from './support/touch';

const onPhone = (shop, person, part?) => ({
  person,
  team: shop.team,
  path: part && partPath(part),
  ...TOUCH_SCREEN,
});

/** The student marks the next step with no signal, and gets it back after `meanwhile`. */
async function markOffline(shop, open, meanwhile) {
  const page = await open(onPhone(shop, shop.member));
  await expect(doneButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await doneButton(page).tap();
  await expect(clockIn(page)).toBeVisible();
  await meanwhile();
  await page.context().setOffline(false);
  await expect(clockIn(page)).toHaveCount(0);
  return page;
}

/** A part from a BOM file, which the student has finished. `resync` replaces its row. */
async function finishedFromCad(shop, row) {
  const robot = robotOf(shop);
  const bomOf = (line) => `Name,Part number,Quantity,Material,Length\n${line}\n`;
  const link = await robot.upload(bomOf(row));
  const [{ id }] = await robot.parts();
  const part = await shop.admin.patch(`/parts/${id}`, {
    fabricatorId: shop.member.id,
    steps: [{ name: 'Cut' }],
  });
  await shop.send(shop.member, mark(part.steps[0]));
  return { part, resync: (changed) => robot.replace(link, bomOf(changed)) };
}

test('a mark on a step that was renamed meanwhile gives a notice, from which it can be done again', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop, ['Deburr']);
  const page = await markOffline(shop, open, () =>
    shop.mentor.patch(`/parts/${part.id}`, { steps: [{ id: part.steps[0].id, name: 'Anodize' }] }),
  );
  await page.getByText('1 change not saved').tap();
  await expect(page.getByText('Deburr on 27-INT-001 has since been renamed Anodize.')).toBeVisible();
  await expect(page.getByText(/^Not saved · Tapped .*\d:\d\d/)).toBeVisible();
  expect(await stepStatuses(shop, part)).toEqual(['todo']);

  await button(page, /^Do it again/).tap();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expect.poll(() => stepStatuses(shop, part)).toEqual(['done']);
});

test('a mark counts though a teammate marked by mistake and undid meanwhile', async ({ shop, open }) => {
  const part = await ownPart(shop);
  const slip = mark(part.steps[0]);
  const page = await markOffline(shop, open, () => shop.send(shop.teammate, slip, undo(slip)));
  await expect(page.getByText('not saved')).toHaveCount(0);
  expect((await shop.admin.get(`/parts/${part.id}`)).steps[0].doneBy).toBe(shop.member.id);
});

test('a mark counts the pieces that were shown, though the quantity rose meanwhile', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop, ['Cut'], { quantity: 2 });
  const page = await markOffline(shop, open, () => shop.mentor.patch(`/parts/${part.id}`, { quantity: 6 }));
  await expect(rowOf(page, part)).toContainText('2 of 6');
  expect(await stepStatuses(shop, part)).toEqual(['todo']);
});

test('2 finished in aluminium become 4 in polycarbonate: a warning, work to do, and a remake', async ({
  shop,
  open,
}) => {
  const { part, resync } = await finishedFromCad(shop, 'Side plate,SP-1,2,Aluminium,');
  await resync('Side plate,SP-1,4,Polycarbonate,');
  const row = rowOf(await open(onPhone(shop, shop.member)), part);
  await expect(row).toContainText('Material: Aluminium → Polycarbonate');
  await expect(row).toContainText('2 of 4');
  await expect(doneButton(row)).toBeVisible();

  const mentor = await open(onPhone(shop, shop.mentor, part));
  await button(mentor, 'Remake').tap();
  await expect(input(mentor, 'Pieces to remake, of 2 started')).toHaveValue('2');
  await button(mentor.getByRole('dialog'), 'Remake').tap();
  await expect(row).toContainText('0 of 4');
  await expect(row).not.toContainText('Aluminium');
});

const CHANGES = {
  'Length: 25 in → 26 in': 'Rail,T-1,1,Aluminium,26 in',
  'Name: Rail → Bumper mount': 'Bumper mount,T-1,1,Aluminium,25 in',
};
for (const [warning, changed] of Object.entries(CHANGES)) {
  test(`a finished tube says “${warning}” until a mentor keeps it`, async ({ shop, open }) => {
    const { part, resync } = await finishedFromCad(shop, 'Rail,T-1,1,Aluminium,25 in');
    await resync(changed);
    const page = await open(onPhone(shop, shop.member));
    await expect(rowOf(page, part)).toContainText(warning);
    await rowOf(page, part).getByRole('link').tap();
    const heading = page.getByRole('heading', { name: 'Changed since work began' });
    await expect(heading).toBeVisible();
    await expect(button(page, /^(Keep|Remake)/)).toHaveCount(0);

    await button(await open(onPhone(shop, shop.mentor, part)), 'Keep').tap();
    await expect(heading).toHaveCount(0);
    expect(await stepStatuses(shop, part)).toEqual(['done']);
  });
}

test('7 of 11 spacers are counted offline, add to a teammate’s, and come back after an undo', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop, ['Turn'], { quantity: 11 });
  const page = await open(onPhone(shop, shop.member));
  await expect(doneButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /count pieces/).tap();
  await input(page, 'Pieces finished, of 11').fill('12');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText(/The count .*11/);
  await input(page, 'Pieces finished, of 11').fill('6');
  await button(page, 'One more').tap();
  expect(await accessibilityViolations(page)).toEqual([]);
  await button(page, 'Add 7 pieces').tap();
  await expect(rowOf(page, part)).toContainText('7 of 11');
  await expect(clockIn(rowOf(page, part))).toBeVisible();

  await shop.send(shop.teammate, count(part.steps[0], 3));
  await page.context().setOffline(false);
  await expect(clockIn(page)).toHaveCount(0);
  await rowOf(page, part).getByRole('link').tap();
  await expect(page.getByTestId('step-1')).toContainText('10 of 11 made: 3 by Tia Teammate, 7 by you');
  await button(page, 'Mark done: Turn').tap();
  await expect.poll(() => piecesMade(shop, part)).toEqual([11]);
  await button(page, /^Undo: Turn · /).tap();
  await expect.poll(() => piecesMade(shop, part)).toEqual([10]);
});

test('a mentor’s undo asks first, tells the student, and shows on the step with its reason', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  await shop.send(shop.member, mark(part.steps[0]));
  const page = await open(onPhone(shop, shop.member));
  const mentor = await open(onPhone(shop, shop.mentor, part));
  await button(mentor, 'Undo: Cut').tap();
  await expect(mentor.getByText('Sam Student marked it done, and will be told.')).toBeVisible();
  await input(mentor, 'Reason (optional)').fill('2 mm short');
  await button(mentor, 'Send back').tap();

  await expect(page.getByRole('alert')).toContainText(/Cut on .*27-INT-001/);
  await button(page.getByRole('alert'), 'Open').tap();
  await expect(page.getByTestId('step-1')).toContainText(/Sent back by Mel Mentor, .*: 2 mm short/);
});

test('a refused change’s notice keeps what was typed', async ({ shop, open }) => {
  const part = await ownPart(shop);
  const cut = mark(part.steps[0]);
  await shop.send(shop.member, cut);
  const page = await open(onPhone(shop, shop.mentor, part));
  await button(page, 'Undo: Cut').tap();
  await page.context().setOffline(true);
  await input(page, 'Reason (optional)').fill('2 mm short');
  await button(page, 'Send back').tap();
  await expect(clockIn(page.getByTestId('step-1'))).toBeVisible();
  await shop.send(shop.admin, undo(cut));
  await page.context().setOffline(false);

  await page.getByText('1 change not saved').tap();
  await expect(shownText(page, '“2 mm short”')).toBeVisible();
  await expect(button(page, /^Do it again/)).toHaveCount(0);
});

for (const [answer, status] of Object.entries({ 'Undo Cut': 'todo', 'Leave it done': 'done' })) {
  test(`past 10 minutes a student asks for an undo, which “${answer}” settles in one tap`, async ({
    shop,
    open,
  }) => {
    const part = await ownPart(shop, ['Cut']);
    const page = await open(onPhone(shop, shop.member, part));
    await page.clock.install();
    await button(page, 'Mark done: Cut').tap();
    await expect.poll(() => stepStatuses(shop, part)).toEqual(['done']);
    await page.clock.fastForward('10:01');
    await button(page, 'Ask a mentor to undo: Cut').tap();
    await input(page, 'Reason (optional)').fill('Wrong part.');
    await button(page, 'Ask').tap();
    await expect(page.getByTestId('step-1')).toContainText('Asked a mentor to undo');

    const mentor = await open(onPhone(shop, shop.mentor, part));
    await expect(mentor.getByTestId('problem')).toContainText('Please undo Cut. Wrong part.');
    await button(mentor, answer).tap();
    await expect(page.getByTestId('note')).toContainText('Resolved');
    expect(await stepStatuses(shop, part)).toEqual([status]);
  });
}
