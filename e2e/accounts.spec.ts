import { createSignInLink } from '@/server/features/auth/signInLinks';
import { startMailbox } from '@/server/testing/mailbox';
import { clientFor, PASSWORD, signUp } from '@/server/testing/people';
import { mark } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, input, press } from './support/forms';
import { clockIn, doneButton, partPath } from './support/myParts';

async function signIn(page, email, password) {
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

const storedKeys = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.entries(localStorage).flat();
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      keys.push(...(await settled(database.transaction('entries').objectStore('entries').getAllKeys())));
    }
    return keys.join('\n');
  });

test('sign-in explains a wrong password and no connection, then leads to the team picker', async ({
  open,
  shop,
}) => {
  const page = await open();
  await press(page, 'Forgot password');
  await expect(page.getByText('Ask a team admin for a sign-in link')).toBeVisible();
  await expect(button(page, 'Send link')).toHaveCount(0);
  await page.getByLabel(/back$/).click();
  await signIn(page, shop.member.email, 'not my password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  expect(await accessibilityViolations(page)).toEqual([]);

  await page.context().setOffline(true);
  await signIn(page, shop.member.email, PASSWORD);
  await expect(page.getByRole('alert')).toHaveText('Connect to sign in');

  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await press(page, /Test Team/);
  await expect(page.getByText('No parts assigned to you.')).toBeVisible();
});

test('creating an account says what is wrong beside each field', async ({ open, shop }) => {
  const page = await open({ path: '/app/create-account' });
  await input(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([/Name is required/, /Enter an email/, /at least 8/]);

  await input(page, 'Name').fill('Sam Again');
  await input(page, 'Email').fill(shop.member.email);
  await input(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('a screen opened by its address has a way back', async ({ open, shop }) => {
  const signedOut = await open({ path: '/app/create-account' });
  await signedOut.getByLabel(/back$/).click();
  await expect(signedOut.getByText('Sign in to see your parts.')).toBeVisible();

  const withNoTeam = await open({ person: shop.member, path: '/app/account' });
  await withNoTeam.getByLabel(/back$/).click();
  await expect(button(withNoTeam, 'Join with code')).toBeVisible();
});

test('a session that was ended elsewhere says so at sign-in', async ({ open, shop }) => {
  await shop.member.post('/auth/logout');
  const page = await open({ person: shop.member, team: shop.team });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

const withMail = test.extend<any>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.stop();
  },
  serverSettings: async ({ mailbox }, provide) =>
    provide({ smtpUrl: mailbox.url, publicUrl: 'https://parts.example.org' }),
});

withMail(
  'a forgotten password: a mailed link, which a scanner can’t use up, then a new one',
  async ({ open, server, shop, mailbox }) => {
    const page = await open();
    await press(page, 'Forgot password');
    await expect(page.getByText('clears your old password')).toBeVisible();
    await input(page, 'Email').fill(shop.member.email);
    await press(page, 'Send link');
    await expect(page.getByText('a link is on its way')).toBeVisible();
    const { pathname, search } = new URL((await mailbox.next()).link);

    const scanner = await open({ path: pathname + search });
    await expect(button(scanner, 'Open in the phone app')).toBeVisible();
    expect(await accessibilityViolations(scanner)).toEqual([]);

    await page.goto(pathname + search);
    await expect(page.getByText('clears your old password')).toBeVisible();
    await press(page, 'Sign in');
    await input(page, 'New password').fill('a new password');
    await press(page, 'Save');
    await expect(page.getByText('Password saved.')).toBeVisible();
    await expect(button(page, /Test Team/)).toBeVisible();
    expect(page.url()).not.toContain('token');
    await clientFor(server.url).post('/auth/login', { email: shop.member.email, password: 'a new password' });

    await press(scanner, 'Sign in');
    await expect(scanner.getByText(/expired or was already used/)).toBeVisible();
    await press(scanner, 'Get a new link');
    await expect(button(scanner, 'Send link')).toBeVisible();
  },
);

test('a printed link takes over a device that someone else is signed in on', async ({
  open,
  server,
  shop,
}) => {
  const request = { email: shop.member.email, serverUrl: server.url, delivery: 'printed' } as const;
  const page = await open({
    person: shop.admin,
    team: shop.team,
    path: await createSignInLink(server.context, request),
  });
  await expect(page.getByText('Ada Admin is signed in here')).toBeVisible();
  await press(page, 'Sign in');
  await expect(button(page, /Test Team/)).toContainText('Member');
});

test('Account changes the name and theme, and signs out', async ({ open, shop }) => {
  const page = await open({ person: shop.member, team: shop.team });
  await press(page, 'Account');
  await press(page, 'Change name');
  await input(page, 'Name').fill('Sammy');
  await press(page, 'Save');
  await expect(shownText(page, 'Sammy')).toBeVisible();

  await press(page, 'Theme: System');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(shownText(page, 'Sammy')).toHaveCSS('color', 'rgb(245, 245, 245)');
  expect(await accessibilityViolations(page)).toEqual([]);

  await press(page, 'Sign out');
  await expect(input(page, 'Password')).toBeVisible();
  await expect.poll(async () => (await shop.member.call('GET', '/teams')).status).toBe(401);
});

test('deleting an account leaves nothing on the device, and its marks as Former member', async ({
  open,
  shop,
}) => {
  const part = await shop.addPart(['Cut', 'Tap'], { fabricatorId: shop.member.id });
  await shop.send(shop.member, mark(part.steps[0]));
  const teammate = await open({ person: shop.teammate, team: shop.team, path: partPath(part) });
  await expect(shownText(teammate, /Sam Student/).first()).toBeVisible();

  const page = await open({ person: shop.member, team: shop.team });
  await page.context().route('**/writes', (route) => route.abort());
  await doneButton(page).click();
  await expect(clockIn(page).first()).toBeVisible();
  expect(await storedKeys(page)).toContain(shop.member.id);
  await press(page, 'Account');
  await press(page, 'Delete account');
  await input(page, 'Current password').fill(PASSWORD);
  await press(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByText('Your session has ended.')).toHaveCount(0);
  expect(await storedKeys(page)).not.toContain(shop.member.id);
  await expect(shownText(teammate, /Former member/)).toBeVisible();
  await expect(shownText(teammate, /Sam Student/)).toHaveCount(0);
});

test('a team’s only person is told that the team goes with their account', async ({ open, server }) => {
  const founder = await signUp(server, 'Fay Founder');
  const team = await founder.post('/teams', { name: 'Solo', number: 7 });
  const page = await open({ person: founder, team, path: '/app/account' });
  await press(page, 'Delete account');
  await expect(page.getByText('You are the only person on Solo (7), so it is deleted too')).toBeVisible();
  await input(page, 'Current password').fill(PASSWORD);
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect(await server.context.db.selectFrom('teams').selectAll().execute()).toEqual([]);
});
