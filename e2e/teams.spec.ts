import { readFileSync } from 'node:fs';
import { formatCode } from '@/domain/teams/teams';
import { PASSWORD, signUp } from '@/server/testing/people';
import { installed } from './support/device';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, choose, input, press } from './support/forms';
import { doneButton } from './support/myParts';

const MEMBERS = '/app/admin/members';
// Longer than the wait between two polls for notifications.
const POLLED = { timeout: 20_000 };

const tabs = (page) => page.getByRole('tab');

async function joinWith(page, code) {
  await press(page, 'Join with code');
  await input(page, 'Code').fill(code);
  await press(page, 'Join');
}

test('check 1: a new user creates team 9999, is its admin, and sees the empty prompt', async ({ open }) => {
  const page = await open();
  await press(page, 'Create account');
  await input(page, 'Name').fill('Fay Founder');
  await input(page, 'Email').fill('fay@example.org');
  await input(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expect(page.getByText('You’re not on a team yet')).toBeVisible();
  expect(await accessibilityViolations(page)).toEqual([]);

  await press(page, 'Create team');
  await input(page, 'Team name').fill('Circuit Breakers');
  await input(page, 'Team number').fill('100000');
  await press(page, 'Create');
  await expect(page.getByRole('alert')).toHaveText(/from 1 to 99999/);
  await input(page, 'Team number').fill('9999');
  await press(page, 'Create');

  await expect(shownText(page, 'Add a robot and link CAD.')).toBeVisible();
  await expect(tabs(page)).toHaveCount(5);
  await tabs(page).last().click();
  await expect(button(page, /^(Analytics|Members|Machines|CAD Link|Ordering)/)).toHaveCount(5);
  await press(page, /^Members/);
  await expect(button(page, /Fay Founder \(you\)/)).toContainText('Admin');
});

test('check 2: an approved request shows the team as member, with a notification', async ({
  open,
  server,
  shop,
}) => {
  const admin = await open({ person: shop.admin, team: shop.team, path: MEMBERS });
  const newcomer = await open({ person: await signUp(server, 'Bea Newcomer') });
  await joinWith(newcomer, formatCode(shop.team.joinCode).toLowerCase());
  await expect(newcomer.getByText('Pending')).toBeVisible();

  await expect(button(admin, 'Approve Bea Newcomer')).toBeVisible(POLLED);
  expect(await accessibilityViolations(admin)).toEqual([]);
  await press(admin, 'Approve Bea Newcomer');

  await expect(newcomer.getByRole('alert')).toContainText(
    'Your request to join Test Team (9999) was approved.',
    POLLED,
  );
  await expect(button(newcomer, /^Test Team/)).toContainText('Member');
  await expect(newcomer.getByText('Pending')).toHaveCount(0);
  await press(newcomer, 'Dismiss');
  await press(newcomer, 'Notifications, 1 new');
  await expect(button(newcomer, /was approved/)).toContainText('New');
  await press(newcomer, /was approved/);
  await expect(newcomer.getByText('No parts assigned to you.')).toBeVisible();
  await expect(tabs(newcomer)).toHaveCount(3);
  await expect(button(newcomer, 'Notifications')).toBeVisible();
});

test('check 12: the only admin can’t demote themselves', async ({ open, shop }) => {
  const page = await open({ person: shop.admin, team: shop.team, path: MEMBERS });
  await press(page, /Ada Admin/);
  await choose(page, 'Role', 'Member');
  await press(page, 'Give it up');
  await expect(page.getByText('must keep at least one admin')).toBeVisible();
  await expect(button(page, 'Role: Admin')).toBeVisible();
  expect((await shop.admin.get('/teams')).teams[0].role).toBe('admin');
});

test('a shared invite lets one person straight in; a revoked one nobody', async ({ open, server, shop }) => {
  const revoked = await shop.admin.post(`/teams/${shop.team.id}/invites`, { role: 'member', days: 1 });
  const admin = await open({ person: shop.admin, team: shop.team, path: MEMBERS });
  await press(admin, /^Revoke invite/);
  await press(admin, 'Revoke');
  await expect(admin.getByText('Unused invites')).toHaveCount(0);
  await press(admin, 'Invite someone');
  await choose(admin, 'Role', 'Mentor');
  await press(admin, 'Create invite');
  const [download] = await Promise.all([admin.waitForEvent('download'), press(admin, 'Share')]);
  const shared = readFileSync(await download.path(), 'utf8');
  expect(shared).toContain(server.url);

  const newcomer = await open({ person: await signUp(server, 'Bea Newcomer') });
  await joinWith(newcomer, revoked.code);
  await expect(newcomer.getByRole('alert')).toHaveText(/That invite was withdrawn/);
  await input(newcomer, 'Code').fill(shared.split(' ').at(-1));
  await press(newcomer, 'Join');
  await expect(tabs(newcomer)).toHaveCount(5);
});

test('a role change and a removal reach an open device, tabs included', async ({ open, shop }) => {
  await shop.addPart(['Cut'], { fabricatorId: shop.member.id });
  const member = await open({ person: shop.member, team: shop.team });
  await expect(tabs(member)).toHaveCount(3);
  const admin = await open({ person: shop.admin, team: shop.team, path: MEMBERS });
  await press(admin, /Sam Student/);

  await choose(admin, 'Role', 'Mentor');
  await expect(tabs(member)).toHaveCount(5);
  await tabs(member).last().click();
  await press(member, /^Members/);
  await expect(member.getByText(shop.admin.email)).toBeVisible();

  await choose(admin, 'Role', 'Member');
  await expect(tabs(member)).toHaveCount(3);
  await expect(member.getByText(shop.admin.email)).toHaveCount(0);

  await member.context().route('**/writes', (route) => route.abort());
  await doneButton(member).click();
  await press(admin, 'Remove from team');
  await press(admin, 'Remove');
  await expect(admin.getByText('Sam Student')).toHaveCount(0);
  await expect(member.getByText('You’re not on a team yet')).toBeVisible(POLLED);
  await press(member, /1 change not saved/);
  await expect(shownText(member, /Cut on 27-INT-001/).first()).toBeVisible();
});

test('an assignment on another team raises a toast that opens the part', async ({ open, shop }) => {
  const ownTeam = await shop.member.post('/teams', { name: 'Side Project', number: 7 });
  const page = await open({ person: shop.member, team: ownTeam });
  await expect(shownText(page, 'Add a robot and link CAD.')).toBeVisible();
  const part = await shop.addPart([{ name: 'Deburr', assigneeId: shop.member.id }]);
  await expect(page.getByRole('alert')).toContainText(
    'You were assigned Deburr on Plate 1 (27-INT-001).',
    POLLED,
  );
  await press(page, 'Open');
  await expect(page).toHaveURL(new RegExp(`/part/${part.id}`));
  await expect(shownText(page, 'Deburr').first()).toBeVisible();
});

test('teams can be switched offline, and left online', async ({ open, shop }) => {
  await shop.member.post('/teams', { name: 'Side Project', number: 7 });
  const page = await open({ person: shop.member });
  const switchTo = async (team) => {
    await press(page, 'Account');
    await press(page, /^Switch team/);
    await press(page, team);
  };
  await press(page, /^Test Team/);
  await switchTo(/^Side Project/);
  await expect(tabs(page)).toHaveCount(5);

  await installed(page);
  await page.context().setOffline(true);
  await page.reload();
  await switchTo(/^Test Team/);
  await expect(tabs(page)).toHaveCount(3);

  await page.context().setOffline(false);
  await press(page, 'Account');
  await press(page, 'Leave team');
  await press(page, 'Leave');
  await expect(button(page, /^Side Project/)).toBeVisible(POLLED);
  await expect(button(page, /^Test Team/)).toHaveCount(0);
});
