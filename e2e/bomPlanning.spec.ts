import { readFileSync } from 'node:fs';
import { addManyParts } from '@/server/features/parts/testing/manyParts';
import { fileForm, signUp } from '@/server/testing/people';
import { mark, note } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { openBom, partsOf, rows, search } from './support/bom';
import { button, choose, input, press } from './support/forms';

const stepNames = async (shop) =>
  (await partsOf(shop)).map(({ steps }) => steps.map(({ name }) => name).join());
const tab = (page, name) => page.getByRole('tab', { name }).click();

/** A plate waiting at the router, a shaft with a problem that gets there later, and an unplanned bracket. */
async function furnish(shop) {
  const router = await shop.admin.post(`/teams/${shop.team.id}/machines`, { name: 'Omio', type: 'router' });
  const route = { name: 'Route', machineId: router.id };
  const plate = await shop.addPart(['Saw', { ...route, assigneeId: shop.teammate.id }], {
    name: 'Plate',
    material: 'Polycarbonate',
  });
  const shaft = await shop.addPart(['Turn', route], {
    name: 'Shaft',
    material: '7075',
    fabricatorId: shop.member.id,
  });
  await shop.addPart([], { name: 'Bracket' });
  await shop.send(shop.member, mark(plate.steps[0]), note(shaft, 'Stock is bent', { problem: true }));
}

async function planOneStep(page, count, name) {
  await press(page, 'Select');
  await press(page, 'Select all shown');
  await press(page, `Plan ${count} parts`);
  await press(page, 'Add step');
  await input(page, 'Process').fill(name);
}

test('rows show material, next step and who has it, and each can be searched or filtered by', async ({
  shop,
  open,
}) => {
  await furnish(shop);
  const page = await openBom(open, shop, shop.member);
  await expect(rows(page)).toHaveText([
    /Polycarbonate.*Next: Route · Omio · Tia Teammate/,
    /7075.*Next: Turn · Sam Student.*Problem: Stock is bent/,
    /No steps yet/,
  ]);
  await search(page, 'polycarb');
  await expect(rows(page)).toHaveText([/Plate/]);
  await search(page, '');

  await press(page, 'More filters');
  await choose(page, 'Needs', 'No steps yet');
  await expect(rows(page)).toHaveText([/Bracket/]);
  await choose(page, 'Needs', 'Needs attention');
  await expect(rows(page)).toHaveText([/Shaft/]);
  await choose(page, 'Needs', 'Any needs');
  await choose(page, 'Machine', 'Omio');
  await expect(rows(page)).toHaveText([/Plate/, /Shaft/]);
  await choose(page, 'Person', 'Tia Teammate');
  await press(page, 'Fewer filters');
  await expect(rows(page)).toHaveText([/Plate/]);
  await expect(button(page, 'Person: Tia Teammate')).toBeVisible();
});

test('parts removed from CAD are folded away, can be searched and opened, and are never planned', async ({
  shop,
  open,
}) => {
  await shop.mentor.post(
    `/robots/${shop.robot.id}/cad-links`,
    fileForm('Wrong.csv', 'Name,Quantity\nGusset,2\nSpacer,1\n'),
  );
  const { cadLinks } = await shop.mentor.get(`/teams/${shop.team.id}/changes`);
  await shop.mentor.delete(`/cad-links/${cadLinks[0].id}`);
  await shop.addPart([]);
  const page = await openBom(open, shop, shop.mentor);
  const fold = button(page, 'Removed from CAD · 2 parts');
  await expect(rows(page)).toHaveText([/Plate 1/]);
  await fold.click();
  await expect(rows(page)).toHaveText([/Plate 1/, /Gusset.*Removed from CAD/, /Spacer/]);
  await expect(shownText(page, /^1 part$/)).toBeVisible();

  await press(page, 'Select');
  await press(page, 'Select all shown');
  await expect(button(page, 'Plan 1 part')).toBeVisible();
  await press(page, 'Cancel selecting');
  await choose(page, 'Status', 'Not started');
  await expect(fold).toHaveCount(0);
  await choose(page, 'Status', 'Any status');
  await fold.click();

  await search(page, 'gusset');
  await rows(page).click();
  await expect(page.getByRole('heading', { name: 'Gusset' })).toBeVisible();
});

test('at 1440×900 the BOM is a table of at least 15 rows, whose headings stay in view', async ({
  server,
  shop,
  open,
}) => {
  await addManyParts(server, shop, 200);
  const page = await openBom(open, shop, shop.mentor, { viewport: { width: 1440, height: 900 } });
  await expect(rows(page).nth(14)).toBeInViewport({ ratio: 1 });
  expect(await accessibilityViolations(page)).toEqual([]);
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(page.getByTestId('bom-BRK-200')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(shownText(page, 'Who has it')).toBeInViewport();
});

test('a plan says which steps it would take off, and can append instead', async ({ shop, open }) => {
  await shop.addPart(['Cut']);
  await shop.addPart(['Turn', 'Deburr']);
  const page = await openBom(open, shop, shop.mentor);
  await planOneStep(page, 2, 'Deburr');
  await expect(shownText(page, 'This takes off 2 steps: Cut, Turn.')).toBeVisible();
  await choose(page, 'Steps added here', 'Go after each part’s steps');
  await expect(shownText(page, 'This takes off')).toHaveCount(0);
  await press(page, 'Save');
  await expect(shownText(page, 'Planned 2 parts.')).toBeVisible();
  expect(await stepNames(shop)).toEqual(['Cut,Deburr', 'Turn,Deburr']);
});

for (const [answer, toast, saved] of [
  ['Keep theirs', 'Planned 1 part.', ['Route', 'Anodise']],
  ['Use mine', 'Planned 2 parts.', ['Route', 'Route']],
]) {
  test(`a plan over a step that another mentor has just added asks first: ${answer}`, async ({
    shop,
    open,
  }) => {
    await shop.addPart([]);
    const part = await shop.addPart([]);
    const page = await openBom(open, shop, shop.mentor);
    await planOneStep(page, 2, 'Route');
    await shop.admin.patch(`/parts/${part.id}`, { steps: [{ name: 'Anodise' }] });
    await expect(shownText(page, 'This takes off 1 step: Anodise.')).toBeVisible();
    await press(page, 'Save');
    await expect(page.getByLabel('Someone else changed 1 part')).toContainText(
      '27-INT-002 · StepsTheirsAnodiseYoursRoute',
    );
    expect(await stepNames(shop)).toEqual(['', 'Anodise']);
    await press(page, answer);
    await expect(shownText(page, toast)).toBeVisible();
    expect(await stepNames(shop)).toEqual(saved);
  });
}

test('Export hands over the BOM as CSV, and says when it needs a connection', async ({ shop, open }) => {
  await shop.addPart(['Cut'], { name: 'Poulie crantée' });
  const page = await openBom(open, shop, shop.mentor);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export the BOM as CSV')]);
  expect(download.suggestedFilename()).toBe('Test-Robot-BOM.csv');
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/Poulie crantée.*Cut/);

  await page.context().setOffline(true);
  await press(page, 'Export the BOM as CSV');
  await expect(shownText(page, 'This needs a connection.')).toBeVisible();
});

test('the Dashboard’s figures open the BOM on just the parts that they count', async ({ shop, open }) => {
  await furnish(shop);
  const page = await open({ person: shop.member, team: shop.team, path: '/app/dashboard' });
  for (const [name, parts] of [
    [/Omio · 1 ready\s*2 steps/, [/Plate/, /Shaft/]],
    [/In progress\s*1 part/, [/Plate/]],
    [/1 custom part has no steps yet/, [/Bracket/]],
    [/1 part needs attention/, [/Shaft/]],
    [/1 part needs attention/, [/Shaft/]],
  ] as any) {
    await page.getByRole('link', { name }).click();
    await expect(rows(page).filter({ visible: true })).toHaveText(parts);
    await expect(page).toHaveURL(/\/app\/bom$/);
    // The next figure has to get past a search and an open part.
    await search(page, parts[0].source);
    await rows(page).click();
    await tab(page, 'Dashboard');
  }
});

test('after the first import the Dashboard points to machines, then steps, then people', async ({
  server,
  open,
}) => {
  const person = await signUp(server, 'Nia Newcomer');
  const team = await person.post('/teams', { name: 'Rookies', number: 9998 });
  const robot = await person.post(`/teams/${team.id}/robots`, { name: 'First', season: 2027 });
  await person.post(
    `/robots/${robot.id}/cad-links`,
    fileForm('Arm.csv', 'Name,Quantity\nGusset,2\nSide plate,1\n'),
  );
  const page = await open({ person, team, path: '/app/dashboard' });
  await press(page, 'Add machines');
  await expect(page).toHaveURL(/dashboard\/machines/);
  await person.post(`/teams/${team.id}/machines`, { name: 'Omio', type: 'router' });
  await page.goBack();

  await press(page, 'Plan steps');
  await planOneStep(page, 2, 'Route');
  await press(page, 'Save');
  await expect(shownText(page, 'Planned 2 parts.')).toBeVisible();
  await tab(page, 'Dashboard');
  await press(page, 'Invite people');
  await expect(page).toHaveURL(/dashboard\/members/);
});
