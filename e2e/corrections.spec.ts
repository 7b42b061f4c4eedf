import { mark } from '@/server/testing/shop';
import { partsOf, rows } from './support/bom';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, choose, input, press } from './support/forms';

async function openEditor(open, shop, part) {
  const page = await open({ person: shop.mentor, team: shop.team, path: `/app/bom/part/${part.id}` });
  await press(page, 'Edit');
  await expect(input(page, 'Name')).toHaveValue(part.name);
  return page;
}

async function openRobotSheet(open, shop, person) {
  const page = await open({ person, team: shop.team, path: '/app/admin' });
  await page.getByRole('button', { name: /CAD Link/ }).click();
  await press(page, 'Edit Test Robot');
  return page;
}

test('the second mentor to change a field is shown the first’s, and chooses field by field', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart([], { material: '6061' });
  const page = await openEditor(open, shop, part);
  await input(page, 'Name').fill('Gusset');
  await input(page, 'Material').fill('Steel');
  await input(page, 'Quantity per robot').fill('4');
  await shop.admin.patch(`/parts/${part.id}`, { material: 'Delrin', quantity: 2, priority: 1 });

  await press(page, 'Save');
  const question = page.getByLabel('Someone else changed this part');
  await expect(question).toContainText('MaterialTheirsDelrinYoursSteel');
  expect(await accessibilityViolations(page)).toEqual([]);
  await press(question, 'Close');
  await expect(input(page, 'Material')).toHaveValue('Steel');

  await press(page, 'Save');
  await press(question, 'Keep theirs');
  await expect(question).toContainText('QuantityTheirs2Yours4');
  await press(question, 'Use mine');
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await partsOf(shop)).toMatchObject([
    { name: 'Gusset', material: 'Delrin', quantity: 4, priority: 1 },
  ]);
});

test('blocking a part asks for a reason, which its people are told', async ({ shop, open }) => {
  const page = await openEditor(open, shop, await shop.addPart([], { fabricatorId: shop.member.id }));
  await page.getByRole('switch', { name: 'Blocked' }).click();
  await input(page, 'Reason for blocking').fill('No stock');
  await press(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  expect((await shop.member.get('/notifications')).notifications.at(-1).message).toContain(
    'blocked. No stock',
  );
});

test('a part added by hand is moved to another subsystem, and removed', async ({ shop, open }) => {
  const [mistake, other] = [await shop.addPart(), await shop.addPart()];
  await shop.send(shop.member, mark(mistake.steps[0]));
  const page = await openEditor(open, shop, mistake);
  await page.getByRole('button', { name: /Move to another subsystem/ }).click();
  await choose(page, 'Subsystem', 'A new subsystem');
  await input(page, 'Subsystem name').fill('Climber');
  await press(page, 'Move');
  await expect(shownText(page, 'Now in Climber')).toBeVisible();

  await input(page, 'Name').fill('Never saved');
  await press(page, 'Remove part');
  await expect(shownText(page, 'Its 3 steps (1 done), notes and files go with it.')).toBeVisible();
  await press(page, 'Remove');
  await expect(rows(page).filter({ visible: true })).toHaveText([/Plate 2/]);
  expect(await partsOf(shop)).toEqual([other]);
});

test('a mentor renames a robot, is shown another’s new name first, and can’t delete it', async ({
  shop,
  open,
}) => {
  const page = await openRobotSheet(open, shop, shop.mentor);
  await input(page, 'Robot name').fill('Kraken');
  await expect(button(page, 'Delete robot')).toHaveCount(0);
  await shop.admin.patch(`/robots/${shop.robot.id}`, { name: 'Squid', season: 2028 });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(/Squid.*Kraken/);
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Kraken' })).toBeVisible();
  await expect(shownText(page, '2028 season')).toBeVisible();
});

test('an admin deletes a robot by typing its name, having been told what goes with it', async ({
  shop,
  open,
}) => {
  await shop.send(shop.member, mark((await shop.addPart()).steps[0]));
  const page = await openRobotSheet(open, shop, shop.admin);
  await press(page, 'Delete robot');
  await expect(shownText(page, 'Its 1 part and 1 finished step go with it')).toBeVisible();
  await press(page, 'Delete robot');
  await expect(shownText(page, 'Type “Test Robot” to delete it.')).toBeVisible();
  await input(page, 'Type the robot’s name').fill('test robot');
  await press(page, 'Delete robot');
  await expect(shownText(page, 'Test Robot is deleted.')).toBeVisible();
  expect(await shop.admin.get(`/teams/${shop.team.id}/changes`)).toMatchObject({ robots: [], parts: [] });
});

test('a double tap on a step’s Remove takes off only that step', async ({ shop, open }) => {
  const page = await openEditor(open, shop, await shop.addPart());
  await button(page, 'Remove step 1').dblclick({ delay: 40 });
  await press(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  expect((await partsOf(shop))[0].steps).toMatchObject([{ name: 'Deburr' }, { name: 'Tap' }]);
});
