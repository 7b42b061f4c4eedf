import { signUp } from '@/server/testing/people';
import { mark } from '@/server/testing/shop';
import { expect, shownText, test } from './support/fixtures';
import { button, input, press } from './support/forms';
import { doneButton, partPath } from './support/myParts';
import { loseNextReply } from './support/network';

// Longer than the wait between two polls for notifications.
const POLLED = { timeout: 20_000 };

test('Create team, tapped again after a lost reply, makes one team', async ({ open, server }) => {
  const founder = await signUp(server, 'Fay Founder');
  const page = await open({ person: founder });
  await loseNextReply(page, `${server.url}/teams`);
  await press(page, 'Create team');
  await input(page, 'Team name').fill('Gears');
  await input(page, 'Team number').fill('7');
  await press(page, 'Create');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await press(page, 'Create');
  await expect(page.getByRole('tab')).toHaveCount(5);
  expect((await founder.get('/teams')).teams).toHaveLength(1);
});

test('Part Edit, saved again after a lost reply, reports no conflict with itself', async ({
  open,
  server,
  shop,
}) => {
  const part = await shop.addPart(['Cut']);
  const page = await open({ person: shop.mentor, team: shop.team, path: `/app/bom/part/${part.id}/edit` });
  await loseNextReply(page, `${server.url}/parts/${part.id}`);
  await input(page, 'Material').fill('Steel');
  await input(page, 'Process').fill('Saw');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await press(page, 'Save');
  await expect(page).not.toHaveURL(/edit/);
  expect(await shop.admin.get(`/parts/${part.id}`)).toMatchObject({
    material: 'Steel',
    steps: [{ name: 'Saw' }],
  });
});

test('a rename shows another admin’s before it replaces it', async ({ open, shop }) => {
  const page = await open({ person: shop.admin, team: shop.team, path: '/app/admin' });
  await press(page, 'Rename team');
  await input(page, 'Team name').fill('Gears');
  await shop.admin.patch(`/teams/${shop.team.id}`, { name: 'Cogs', number: 8 });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/Cogs \(8\).*Gears \(8\)/);
  await press(page, 'Save');
  await expect(shownText(page, 'Team 8')).toBeVisible();
  await expect(page.getByText('Gears', { exact: true })).toBeVisible();
});

test('deleting a team takes its name, and turns a waiting mark into a notice', async ({ open, shop }) => {
  await shop.addPart(['Cut'], { fabricatorId: shop.member.id });
  const member = await open({ person: shop.member, team: shop.team });
  await member.context().route('**/writes', (route) => route.abort());
  await doneButton(member).click();

  const admin = await open({ person: shop.admin, team: shop.team, path: '/app/admin' });
  await press(admin, 'Delete team');
  const sheet = admin.getByRole('dialog');
  await press(sheet, 'Delete team');
  await expect(admin.getByRole('alert')).toHaveText('Type “Test Team” to delete it.');
  await input(admin, 'Type the team’s name').fill('test team ');
  await press(sheet, 'Delete team');
  await expect(admin.getByText('You’re not on a team yet')).toBeVisible();

  await expect(member.getByText('You’re not on a team yet')).toBeVisible(POLLED);
  await press(member, /1 change not saved/);
  await expect(shownText(member, /The team was deleted/)).toBeVisible();
});

test('the only person who taps Leave is offered to delete the team', async ({ open, server }) => {
  const founder = await signUp(server, 'Fay Founder');
  const team = await founder.post('/teams', { name: 'Solo', number: 7 });
  const page = await open({ person: founder, team });
  await press(page, 'Account');
  await press(page, 'Leave team');
  await input(page, 'Type the team’s name').fill('Solo');
  await press(page, 'Delete team');
  await expect(page.getByText('You’re not on a team yet')).toBeVisible();
});

test('another team’s notification asks before it closes an edit, and its part doesn’t follow to the next team', async ({
  open,
  shop,
}) => {
  const { mentor } = shop;
  const side = await mentor.post('/teams', { name: 'Side Project', number: 7 });
  const robot = await mentor.post(`/teams/${side.id}/robots`, { name: 'Cart', season: 2027 });
  const fields = {
    name: 'Axle',
    partNumber: 'A-1',
    quantity: 1,
    classification: 'custom',
    subsystem: 'Base',
  };
  const axle = await mentor.post(`/robots/${robot.id}/parts`, fields);
  const page = await open({ person: mentor, team: side, path: `/app/bom/part/${axle.id}/edit` });
  await input(page, 'Material').fill('Steel');

  const openAssignment = async () => {
    const part = await shop.addPart(['Cut'], { fabricatorId: mentor.id });
    await expect(page.getByRole('alert')).toContainText(part.name, POLLED);
    await press(page, 'Open');
    return part;
  };
  await openAssignment();
  await press(page, 'Cancel');
  await expect(input(page, 'Material')).toHaveValue('Steel');
  const part = await openAssignment();
  await press(page, 'Discard');
  await expect(page).toHaveURL(new RegExp(`/part/${part.id}`));

  await page.getByLabel(/back$/).click();
  await press(page, /^Current team: Test Team/);
  await press(page, /^Side Project/);
  await expect(button(page, /^Current team: Side Project/)).toBeVisible();
  await expect(page.getByText('No parts assigned to you.')).toBeVisible();
  expect(page.url()).not.toContain(part.id);
});

test('a removed member’s finished step keeps their name', async ({ open, shop }) => {
  const part = await shop.addPart(['Cut', 'Tap']);
  await shop.send(shop.member, mark(part.steps[0]));
  await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.member.id}`);
  const page = await open({ person: shop.teammate, team: shop.team, path: partPath(part) });
  await expect(shownText(page, /Sam Student/).first()).toBeVisible();
  await expect(shownText(page, /Former member/)).toHaveCount(0);
});
