import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LAN_HOST } from './support/chromium';
import { installed } from './support/device';
import { expect, test, WEB_ROOT } from './support/fixtures';
import { clockIn, doneButton } from './support/myParts';

test('the web app is installable, and opens cold on My Parts with no network', async ({ shop, open }) => {
  await shop.addPart(undefined, { fabricatorId: shop.member.id });
  const unopened = await shop.addPart(undefined, { fabricatorId: shop.teammate.id });
  const page = await open({ person: shop.member, team: shop.team });
  await expect(doneButton(page)).toBeVisible();
  await installed(page);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's profile counts as incognito, where nothing may be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const context = page.context();
  await page.close();
  await context.setOffline(true);
  const cold = await context.newPage();
  for (const path of ['/', '/app', '/app/']) {
    await cold.goto(path);
    await expect(doneButton(cold)).toBeVisible();
  }
  await cold.getByRole('tab', { name: 'BOM' }).click();
  await cold.goto(`/app/bom/part/${unopened.id}`);
  await expect(cold.getByRole('heading', { name: unopened.name })).toBeVisible();
});

test('over plain HTTP on a shop network, marks queue and the app says to keep the tab open', async ({
  server,
  shop,
  open,
}) => {
  const part = await shop.addPart(undefined, { fabricatorId: shop.member.id });
  const page = await open({
    person: shop.member,
    team: shop.team,
    url: server.url.replace('127.0.0.1', LAN_HOST),
  });
  await expect(doneButton(page)).toBeVisible();
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await page.context().setOffline(true);
  await doneButton(page).click();
  await expect(clockIn(page)).toBeVisible();
  await page.getByText('Keep this tab open').click();
  await expect(page.getByText('a closed tab won’t reopen offline')).toContainText('Safari may erase them');
  await page.context().setOffline(false);
  await expect.poll(async () => (await shop.admin.get(`/parts/${part.id}`)).status).toBe('in_progress');
});

const upgradable = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverSettings: async ({}, provide) => {
    const webRoot = mkdtempSync(join(tmpdir(), 'robot-parts-web-'));
    cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/service-worker\.js\./.test(path) });
    await provide({ webRoot });
    rmSync(webRoot, { recursive: true });
  },
});

upgradable('an installed app picks up a new version', async ({ serverSettings, open }) => {
  const page = await open();
  await installed(page);
  const edit = (file, from, to) => {
    const path = join(serverSettings.webRoot, file);
    writeFileSync(path, readFileSync(path, 'utf8').replaceAll(from, to));
  };
  edit('index.html', '<html', '<html data-release="next"');
  edit('service-worker.js', /\b[0-9a-f]{64}\b/g, 'next');

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
});

test('a device that installed release 0.1.0, for /app/ alone, ends up with one worker for the whole site', async ({
  open,
}) => {
  const page = await open({ path: '/health' });
  await page.evaluate(() => navigator.serviceWorker.register('/app/service-worker.js'));
  await page.goto('/app/');
  const scopesAfterReturning = () =>
    page.evaluate(async () => {
      document.dispatchEvent(new Event('visibilitychange'));
      return (await navigator.serviceWorker.getRegistrations()).map(({ scope }) => new URL(scope).pathname);
    });
  await expect.poll(scopesAfterReturning).toEqual(['/']);

  await page.context().setOffline(true);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
