import { signUp } from '@/server/testing/people';
import { mark } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';

const path = '/app/dashboard';
const statuses = (page) => page.getByRole('list', { name: 'Parts by status' }).getByRole('listitem');
const bars = (page) => statuses(page).getByTestId('plot').locator('path');
const completions = (page) => page.getByTestId('completion');

test('shows completion, statuses and the last 20 completions, and follows the team live', async ({
  shop,
  open,
}) => {
  const { member, teammate, team } = shop;
  const long = await shop.addPart(Array.from({ length: 22 }, (_, index) => `Pass ${index + 1}`));
  const plate = await shop.addPart(['Cut', 'Tap'], { quantity: 4 });
  await shop.addPart([], { blocked: true });
  await shop.send(teammate, ...long.steps.map((step) => mark(step)));

  const page = await open({ person: member, team, path });
  await expect(shownText(page, '73.3%')).toBeVisible();
  await expect(shownText(page, '1 custom part has no steps yet')).toBeVisible();
  await expect(statuses(page)).toHaveText([
    'Not started1 part',
    'Designing0 parts',
    'In progress0 parts',
    'Done1 part',
    'Blocked1 part',
  ]);
  await expect(bars(page)).toHaveCount(3);
  await expect(completions(page)).toHaveCount(20);
  expect(await accessibilityViolations(page)).toEqual([]);

  await shop.send(teammate, mark(plate.steps[0]));
  await expect(page.getByRole('progressbar', { name: 'Robot completion' })).toHaveAttribute(
    'aria-valuenow',
    '86',
  );
  await expect(completions(page).first()).toContainText(`Cut on ${plate.partNumber}Tia Teammate`);

  await completions(page).first().click();
  await expect(page).toHaveURL(new RegExp(`/dashboard/part/${plate.id}`));
});

test('counts a mark that is still queued, and rests while behind My Parts', async ({ shop, open }) => {
  await shop.addPart(['Cut', 'Tap'], { fabricatorId: shop.member.id });
  const page = await open({ person: shop.member, team: shop.team, path });
  await expect(shownText(page, '0 of 2 steps done')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'My Parts' }).click();
  await page.getByRole('button', { name: /Done next step/ }).click();
  await expect(shownText(page, 'Next: Tap')).toBeVisible();
  await expect(completions(page)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(shownText(page, '50%')).toBeVisible();
  const clock = completions(page).getByRole('img', { name: 'Waiting to send' });
  await expect(clock).toBeVisible();

  await page.context().setOffline(false);
  await expect(clock).toHaveCount(0);
  await expect(shownText(page, '50%')).toBeVisible();
});

test('shows one robot at a time', async ({ shop, open }) => {
  const part = await shop.addPart(['Cut']);
  await shop.send(shop.member, mark(part.steps[0]));
  await shop.admin.post(`/teams/${shop.team.id}/robots`, { name: 'Last Year', season: 2026 });

  const page = await open({ person: shop.member, team: shop.team, path });
  await expect(shownText(page, '100%')).toBeVisible();
  await page.getByRole('button', { name: /^Robot:/ }).click();
  await page.getByRole('radio', { name: 'Last Year (2026)' }).click();
  await expect(shownText(page, 'This robot has no parts yet')).toBeVisible();
  await expect(completions(page)).toHaveCount(0);
});

test('prompts a team with no robot', async ({ server, open }) => {
  const person = await signUp(server, 'Nia Newcomer');
  const team = await person.post('/teams', { name: 'Rookies', number: 9998 });
  const page = await open({ person, team });
  await expect(shownText(page, 'Add a robot and link CAD.')).toBeVisible();
});

test('the chart library stays out of the first load, and the figures stand without it', async ({
  shop,
  open,
}) => {
  await shop.addPart(['Cut'], { fabricatorId: shop.member.id });
  const page = await open({ person: shop.member, team: shop.team, serviceWorkers: 'block' });
  await expect(shownText(page, 'Next: Cut')).toBeVisible();
  const scripts = await page.locator('script[src]').evaluateAll((tags) => tags.map(({ src }) => src));
  for (const script of scripts) {
    expect((await (await page.request.get(script)).text()).includes('VictoryContainer')).toBe(false);
  }

  await page.route('**/plots-*.js', (route) => route.abort());
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(statuses(page).first()).toHaveText('Not started1 part');
  await expect(page.getByTestId('plot')).toHaveCount(0);
});
