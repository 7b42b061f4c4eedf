import { clientFor, PASSWORD, signUp } from '@/server/testing/people';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, input, press } from './support/forms';
import { touch, TOUCH_SCREEN } from './support/touch';

const MEMBERS = '/app/admin/members';
// Longer than the wait between two polls for notifications.
const POLLED = { timeout: 20_000 };

const shownInput = (page, label) => input(page, label).filter({ visible: true });

async function signIn(page, email, password = PASSWORD) {
  await shownInput(page, 'Email').fill(email);
  await shownInput(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

test('the join link leads through sign-up to a request, which tells a mentor and can be withdrawn', async ({
  open,
  shop,
}) => {
  const mentor = await open({ person: shop.mentor, team: shop.team });
  const { url } = await shop.mentor.get(`/teams/${shop.team.id}/join-link`);
  const student = await open({ path: url });
  await input(student, 'Name').fill('Nia Newcomer');
  await shownInput(student, 'Email').fill('nia@example.org');
  await shownInput(student, 'Password').fill(PASSWORD);
  expect(await accessibilityViolations(student)).toEqual([]);
  await press(student, 'Create account and join');
  await expect(student.getByText('Pending')).toBeVisible();

  await expect(mentor.getByRole('alert')).toContainText('Nia Newcomer asked to join', POLLED);
  await press(mentor, 'Open');
  await expect(button(mentor, 'Approve Nia Newcomer')).toBeVisible();
  await expect(mentor.getByRole('img', { name: 'QR code of the join link' }).first()).toBeVisible();

  await press(student, 'Withdraw request to Test Team');
  await press(student, 'Withdraw');
  await expect(student.getByText('You’re not on a team yet')).toBeVisible();
  await expect(button(mentor, 'Approve Nia Newcomer')).toHaveCount(0, POLLED);
});

test('an invite’s link leads through sign-in to the team, and waits for a press where someone is signed in', async ({
  open,
  server,
  shop,
}) => {
  const { code } = await shop.admin.post(`/teams/${shop.team.id}/invites`, { role: 'member', days: 1 });
  const path = `/app/join?code=${code}`;
  const tablet = await open({ person: shop.member, team: shop.team, path });
  await press(tablet, 'Join');
  await expect(tablet.getByRole('alert')).toHaveText('You are already on Test Team (9999).');

  await press(tablet, 'Use another account');
  await press(tablet, 'I have an account');
  await signIn(tablet, (await signUp(server, 'Nia Newcomer')).email);
  await expect(tablet.getByText('No parts assigned to you.')).toBeVisible();
  expect((await shop.admin.get(`/teams/${shop.team.id}/members`)).members).toHaveLength(5);
});

test('a mentor approves several requests at once, leaving out a stranger', async ({ open, server, shop }) => {
  for (const name of ['Ann', 'Ben', 'Stranger'])
    await (await signUp(server, name)).post('/join', { code: shop.team.joinCode });
  const page = await open({ person: shop.mentor, team: shop.team, path: '/app/admin' });
  await press(page, /^Members.*3 asking/);
  await press(page, 'Approve several');
  await page.getByRole('switch', { name: 'Stranger' }).click();
  await press(page, 'Approve 2 people');
  await expect(page.getByText('2 people joined the team.')).toBeVisible();
  const { members, joinRequests } = await shop.admin.get(`/teams/${shop.team.id}/members`);
  expect([members.length, joinRequests]).toMatchObject([6, [{ displayName: 'Stranger' }]]);

  // The toast leaves Back free.
  await page.getByLabel(/back$/).click({ timeout: 2000 });
  await expect(button(page, /^Members.*1 asking/)).toBeVisible();
});

test('a double tap on Approve doesn’t approve whoever moves up under the finger', async ({
  open,
  server,
  shop,
}) => {
  for (const name of ['Ann', 'Ben', 'Cal'])
    await (await signUp(server, name)).post('/join', { code: shop.team.joinCode });
  const page = await open({ person: shop.mentor, team: shop.team, path: MEMBERS, ...TOUCH_SCREEN });
  const waiting = async () =>
    (await shop.admin.get(`/teams/${shop.team.id}/members`)).joinRequests.map(
      ({ displayName }) => displayName,
    );
  await expect(button(page, 'Approve Ann')).toBeEnabled();
  const { x, y, width, height } = await button(page, 'Approve Ann').boundingBox();
  const tap = () => touch(page, [{ x: x + width / 2, y: y + height / 2 }], 40);

  await tap();
  await page.waitForFunction(() => !document.querySelector('[aria-label="Approve Ann"]'));
  await tap();
  await expect(button(page, 'Approve Ben')).toBeEnabled();
  expect(await waiting()).toEqual(['Ben', 'Cal']);

  await tap();
  await expect.poll(waiting).toEqual(['Cal']);
});

test('an admin’s link signs a member in, and asks for a new password', async ({ open, server, shop }) => {
  const admin = await open({ person: shop.admin, team: shop.team, path: MEMBERS });
  await press(admin, /Sam Student/);
  await press(admin, 'Make a sign-in link');
  const student = await open({ path: await admin.getByText(/sign-in-link\?token=/).textContent() });
  await press(student, 'Sign in');
  await input(student, 'New password').fill('a new password');
  await press(student, 'Save');
  await expect(button(student, /^Test Team/)).toBeVisible();
  await clientFor(server.url).post('/auth/login', { email: shop.member.email, password: 'a new password' });
});

test('a classmate’s guesses don’t lock a device where someone has signed in before', async ({
  open,
  server,
  shop,
}) => {
  const { email } = shop.member;
  const phone = await open();
  await signIn(phone, email);
  await press(phone, 'Account');
  await press(phone, 'Sign out');
  await expect(button(phone, 'Forgot password')).toBeVisible();
  await phone.reload();
  for (let guess = 0; guess < 10; guess += 1)
    await clientFor(server.url).call('POST', '/auth/login', { email, password: 'a guess' });

  const elsewhere = await open();
  await signIn(elsewhere, email);
  await expect(shownText(elsewhere, /Too many wrong passwords/)).toBeVisible();
  await signIn(phone, email);
  await expect(button(phone, /^Test Team/)).toBeVisible();
});
