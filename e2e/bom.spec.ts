import { writeTeam } from '@/server/core/changes/teamTransaction';
import { addManyParts } from '@/server/features/parts/testing/manyParts';
import { ensureSubsystem } from '@/server/features/robots/subsystems';
import { mark } from '@/server/testing/shop';
import { openBom, partsOf, rows, search } from './support/bom';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, choose, input } from './support/forms';

test('a member searches and filters offline, and sees a queued mark', async ({ shop, open }) => {
  await shop.addPart(['Cut', 'Tap'], { name: 'Side plate', priority: 1 });
  await shop.addPart(['Cut'], { name: 'Roller shaft', blocked: true });
  await shop.addPart(['Received'], { name: 'Kraken motor', classification: 'cots' });
  const page = await openBom(open, shop, shop.member);
  await expect(rows(page)).toHaveText([/Side plate/, /Roller shaft.*Blocked/, /Kraken motor.*COTS/]);
  await expect(button(page, 'Select')).toHaveCount(0);
  expect(await accessibilityViolations(page)).toEqual([]);
  await page.context().setOffline(true);

  await search(page, 'SHAFT');
  await expect(rows(page)).toHaveText([/Roller shaft/]);
  await search(page, 'int-003');
  await expect(rows(page)).toHaveText([/Kraken motor/]);
  await choose(page, 'Status', 'Blocked');
  await expect(shownText(page, 'No parts match')).toBeVisible();
  await search(page, '');
  await expect(rows(page)).toHaveText([/Roller shaft/]);
  await button(page, 'More filters').click();
  await choose(page, 'Classification', 'COTS');
  await button(page, 'Show all parts').click();
  await choose(page, 'Priority', '1 · Urgent');
  await expect(rows(page)).toHaveText([/Side plate/]);

  await rows(page).click();
  await page.getByRole('button', { name: /done.*Cut/i }).click();
  await page.goBack();
  await expect(rows(page)).toHaveText([/In progress/]);
  await expect(rows(page).getByRole('img', { name: 'Waiting to send' })).toBeVisible();
});

test('a shared part is under each subsystem, and counts once', async ({ server, shop, open }) => {
  const part = await shop.addPart([], { name: 'Bearing', quantity: 33 });
  await writeTeam(server.context, shop.team.id, async (tx) => {
    const subsystemIds = JSON.stringify([
      part.subsystemId,
      await ensureSubsystem(tx, shop.robot.id, 'Climber'),
    ]);
    await tx.db.updateTable('parts').set({ subsystemIds }).where('id', '=', part.id).execute();
  });
  const page = await openBom(open, shop, shop.member);
  const row = /Bearing.*×33 on the whole robot/;
  await expect(rows(page)).toHaveText([row, row]);
  await expect(shownText(page, /^1 part$/)).toBeVisible();
  await choose(page, 'Subsystem', 'Climber');
  await expect(page.getByRole('heading', { name: /· 1 part$/ })).toHaveText(['Climber · 1 part']);
});

test('a long list renders only what is near the screen, and all that is shown can be planned', async ({
  server,
  shop,
  open,
}) => {
  await addManyParts(server, shop, 1000);
  const page = await openBom(open, shop, shop.mentor);
  await expect(shownText(page, 'Frame · 1,000 parts')).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(100);

  await search(page, 'brk-9');
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(rows(page).last()).toContainText('BRK-999', { timeout: 100 });
  }).toPass({ intervals: [100] });
  expect(await rows(page).count()).toBeLessThan(100);
  await button(page, 'Select').click();
  await button(page, 'Select all shown').click();
  await page.getByTestId('bom-BRK-9').click();
  await button(page, 'Plan 110 parts').click();
  await choose(page, 'Fabricator', 'Sam Student');
  await button(page, 'Add step').click();
  await input(page, 'Process').fill('Route');
  expect(await accessibilityViolations(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(shownText(page, 'Planned 110 parts.')).toBeVisible();

  const planned = (await partsOf(shop)).filter(({ steps }) => steps.length > 0);
  expect(planned).toHaveLength(110);
  expect(planned[0]).toMatchObject({
    partNumber: 'BRK-90',
    priority: 3,
    fabricatorId: shop.member.id,
    steps: [{ name: 'Route' }],
  });
});

test('a tall window fills up again after a search that just fitted', async ({ server, shop, open }) => {
  await addManyParts(server, shop, 100);
  const viewport = { width: 1200, height: 1800 };
  const page = await open({ person: shop.member, team: shop.team, path: '/app/bom', viewport });
  await search(page, 'brk-9');
  await expect(rows(page)).toHaveCount(11);
  await search(page, 'brk');
  await expect(page.getByTestId('bom-BRK-25')).toBeVisible();
});

test('a plan that changes nothing is refused, and one that drops finished work asks first', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart(['Cut', 'Tap']);
  await shop.send(shop.member, ...part.steps.map((step) => mark(step)));
  const page = await openBom(open, shop, shop.mentor);
  await button(page, 'Select').click();
  await rows(page).click();
  await button(page, 'Plan 1 part').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one thing to change.');

  await button(page, 'Add step').click();
  await input(page, 'Process').fill('Cut');
  await button(page, 'Save').click();
  await expect(shownText(page, /^Already done: Tap\./)).toBeVisible();
  await button(page, 'Remove and save').click();
  await expect(shownText(page, 'Planned 1 part.')).toBeVisible();
  expect((await partsOf(shop))[0].steps).toMatchObject([{ id: part.steps[0].id, status: 'done' }]);
});

test('a mentor adds parts by hand to an empty robot', async ({ shop, open }) => {
  await shop.addPart();
  await shop.admin.post(`/teams/${shop.team.id}/robots`, { name: 'Practice', season: 2026 });
  const page = await openBom(open, shop, shop.mentor);
  await choose(page, 'Robot', 'Practice (2026)');
  await expect(shownText(page, 'This robot has no parts yet')).toBeVisible();
  const addPart = async (name, partNumber) => {
    await button(page, 'Add a part').click();
    await input(page, 'Name').fill(name);
    await input(page, 'Part number').fill(partNumber);
  };

  await addPart('Bumper bracket', 'BMP-1');
  await input(page, 'Subsystem name').fill('Bumpers');
  await button(page, 'Add part').click();
  await expect(page.getByRole('heading', { name: 'Bumper bracket' })).toBeVisible();
  await page.goBack();

  await addPart('Backing', 'bmp-1');
  await button(page, 'Add part').click();
  await expect(page.getByRole('alert')).toHaveText(
    'bmp-1 is already the number of Bumper bracket on this robot.',
  );
  await input(page, 'Part number').fill('BMP-2');
  await button(page, 'Add part').click();
  await expect(page.getByRole('heading', { name: 'Backing' })).toBeVisible();
  await page.goBack();
  await expect(shownText(page, 'Bumpers · 2')).toBeVisible();
});
