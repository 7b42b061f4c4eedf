import { mark } from '@/server/testing/shop';
import { installed } from './support/device';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import {
  clockIn,
  doneButton,
  expectRowToSay,
  ownPart,
  partPath,
  rowOf,
  stepStatuses,
} from './support/myParts';

test('check 6: one tap finishes step 1, the part is in progress and the dashboard rises', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team, path: '/app/dashboard' });
  const completion = page.getByRole('progressbar', { name: 'Robot completion' });
  await expect(completion).toHaveAttribute('aria-valuenow', '0');

  await page.getByRole('tab', { name: 'My Parts' }).click();
  await doneButton(page).click();
  await expectRowToSay(rowOf(page, part), 'Next: Deburr');
  await expect.poll(() => stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);

  await rowOf(page, part).getByRole('link').click();
  await expect(page.getByTestId('step-1')).toContainText('Done by you');
  await expect(shownText(page, 'In progress').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(completion).toHaveAttribute('aria-valuenow', '33');
});

test('check 7: someone else’s step is blocked with a message, by the app and the server', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart([{ name: 'Deburr', assigneeId: shop.teammate.id }]);
  const page = await open({ person: shop.member, team: shop.team, path: partPath(part) });
  const reason = 'Deburr is assigned to Tia Teammate. Only they or a mentor can mark it done.';
  await expect(page.getByTestId('step-1')).toContainText(reason);

  await page.getByRole('button', { name: /^Mark done/ }).click();
  await expect(page.getByRole('alert')).toContainText(reason);
  await expect(clockIn(page)).toHaveCount(0);

  const [result] = await shop.send(shop.member, mark(part.steps[0]));
  expect(result).toMatchObject({ status: 403, message: expect.stringContaining('assigned to Tia Teammate') });
  expect(await stepStatuses(shop, part)).toEqual(['todo']);
});

test('check 11: an offline mark shows the clock, survives a reload and reaches another device', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  const other = await open({ person: shop.teammate, team: shop.team, path: partPath(part) });
  await expect(doneButton(page)).toBeVisible();
  await installed(page);

  await page.context().setOffline(true);
  await doneButton(page).click();
  await expect(clockIn(rowOf(page, part))).toBeVisible();
  await page.reload();
  await expect(clockIn(rowOf(page, part))).toBeVisible();
  await expectRowToSay(rowOf(page, part), '1 of 3 done');
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();
  expect(await stepStatuses(shop, part)).toEqual(['todo', 'todo', 'todo']);

  await page.context().setOffline(false);
  await expect(other.getByTestId('step-1')).toContainText('Done by Sam Student');
  await expect(clockIn(page)).toHaveCount(0);
  await expect(page.getByText('Offline')).toHaveCount(0);
});

test('a double tap finishes one step, and nothing moves under the finger', async ({ shop, open }) => {
  const [single, triple] = [await ownPart(shop, ['Cut']), await ownPart(shop)];
  const page = await open({ person: shop.member, team: shop.team });
  const place = await rowOf(page, triple).boundingBox();

  // Slowly enough for the row to have changed in between.
  await doneButton(rowOf(page, single)).click({ clickCount: 2, delay: 80, position: { x: 30, y: 28 } });
  await expect(rowOf(page, single)).toContainText('Finished');
  const urgent = await ownPart(shop, ['Cut'], { priority: 1 });
  await expect(rowOf(page, urgent)).toBeAttached();
  expect(await rowOf(page, triple).boundingBox()).toEqual(place);

  await doneButton(rowOf(page, triple)).click({ clickCount: 2, delay: 80 });
  await expect(doneButton(rowOf(page, triple))).toBeEnabled();
  await expect(clockIn(page)).toHaveCount(0);
  expect(await stepStatuses(shop, single)).toEqual(['done']);
  expect(await stepStatuses(shop, triple)).toEqual(['done', 'todo', 'todo']);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('tab', { name: 'My Parts' }).click();
  await expect(page.getByTestId(/^part-/)).toHaveText([/Plate 3/, /Plate 2/]);
  await page.getByRole('button', { name: 'Finished · 1' }).click();
  await expectRowToSay(rowOf(page, single), 'All steps done');
});

test('a tap aimed at a step that a teammate has just finished doesn’t mark the one after it', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  await expect(doneButton(page)).toBeEnabled();
  const tapAsItChanges = await doneButton(page).evaluateHandle((button) => ({
    tapped: new Promise((resolve) =>
      new MutationObserver(() => resolve(button.click())).observe(button, {
        attributeFilter: ['aria-label'],
      }),
    ),
  }));
  await shop.send(shop.teammate, mark(part.steps[0]));
  await tapAsItChanges.evaluate(({ tapped }) => tapped);

  await expect(doneButton(page)).toBeEnabled();
  await expectRowToSay(rowOf(page, part), 'Next: Deburr');
  expect(await stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);
});

test('undo reverses a mark, counts down, and goes at 10:00', async ({ shop, open }) => {
  const part = await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  await page.clock.install();
  await doneButton(page).click();
  await page.getByRole('button', { name: /^Undo/ }).click();
  await expectRowToSay(rowOf(page, part), 'Next: Cut');
  await expect.poll(async () => (await shop.admin.get(`/parts/${part.id}`)).steps[0].undoCount).toBe(1);

  await page.context().setOffline(true);
  await doneButton(page).click();
  await rowOf(page, part).getByRole('link').click();
  const undoButton = page.getByTestId('step-1').getByRole('button', { name: /^Undo/ });
  await expect(undoButton).toContainText(/(10:00|9:\d\d) left/);
  await page.clock.fastForward('09:00');
  await expect(undoButton).toContainText(/(1:00|0:\d\d) left/);
  await page.clock.fastForward('01:00');
  await expect(undoButton).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Ask a mentor to undo: Cut' })).toBeVisible();
});

test('a mark that lost the race leaves a notice, which survives a restart until dismissed', async ({
  shop,
  open,
}) => {
  const part = await ownPart(shop, ['Deburr']);
  const page = await open({ person: shop.member, team: shop.team, timezoneId: 'America/Los_Angeles' });
  await expect(doneButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await doneButton(page).click();
  await expect(clockIn(page)).toBeVisible();
  await shop.send(shop.teammate, mark(part.steps[0]));
  await page.context().setOffline(false);
  await expect(page.getByText('1 change not saved')).toBeVisible();

  await page.reload();
  await page.getByText('1 change not saved').click();
  await expect(
    page.getByText(/Deburr on 27-INT-001 was already done by Tia Teammate at \d+:\d\d [ap]m on/),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Dismiss/ }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('two tabs keep each other’s offline marks', async ({ shop, open }) => {
  const parts = [await ownPart(shop), await ownPart(shop)];
  const first = await open({ person: shop.member, team: shop.team });
  const second = await first.context().newPage();
  await second.goto('/app/');
  for (const page of [first, second]) await expect(doneButton(page)).toHaveCount(2);

  await first.context().setOffline(true);
  await doneButton(rowOf(first, parts[0])).click();
  await doneButton(rowOf(second, parts[1])).click();
  await expect(clockIn(second)).toHaveCount(2);
  await first.context().setOffline(false);

  for (const page of [first, second]) await expect(clockIn(page)).toHaveCount(0);
  for (const part of parts)
    await expect.poll(() => stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);
  await expect(first.getByText('not saved')).toHaveCount(0);
});

test('the list fills even while the browser is never idle', async ({ shop, open }) => {
  for (let count = 0; count < 8; count += 1) await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team });
  await page.addInitScript('requestIdleCallback = () => 1');
  await page.reload();
  await expect(page.getByTestId(/^part-/)).toHaveCount(8);
});

test('the machine filter is remembered', async ({ shop, open }) => {
  const lathe = await shop.admin.post(`/teams/${shop.team.id}/machines`, { name: 'Lathe', type: 'lathe' });
  await ownPart(shop);
  await ownPart(shop, [{ name: 'Turn', machineId: lathe.id }]);
  const page = await open({ person: shop.member, team: shop.team });
  await page.getByRole('button', { name: 'Machine: All machines' }).click();
  await page.getByRole('radio', { name: 'Lathe' }).click();
  await page.reload();
  await expect(page.getByTestId(/^part-/)).toHaveText([/Next: Turn · Lathe/]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`My Parts, Part Detail and the queue pass axe in the ${colorScheme} theme`, async ({ shop, open }) => {
    const part = await ownPart(shop, ['Cut', 'Deburr', { name: 'Tap', assigneeId: shop.teammate.id }], {
      priority: 1,
    });
    await ownPart(shop, [], { blocked: true });
    await ownPart(shop, [{ name: 'Turn', assigneeId: shop.teammate.id }]);
    const page = await open({
      person: shop.member,
      team: shop.team,
      colorScheme,
      viewport: { width: 390, height: 1200 },
    });
    await expect(doneButton(page)).toBeVisible();
    await page.context().setOffline(true);
    await doneButton(page).click();
    await expect(page.getByRole('button', { name: /^Undo/ })).toBeEnabled();
    expect(await accessibilityViolations(page)).toEqual([]);

    await rowOf(page, part).getByRole('link').click();
    await expect(clockIn(page.getByTestId('step-1'))).toBeVisible();
    expect(await accessibilityViolations(page)).toEqual([]);

    await page.getByText('1 change waiting').click();
    await expect(page.getByText('Mark Cut on 27-INT-001 done')).toBeVisible();
    expect(await accessibilityViolations(page)).toEqual([]);
  });
}
