import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { fileForm, PASSWORD } from '@/server/testing/people';
import { chromiumLaunchOptions } from './support/chromium';
import { accessibilityViolations, expect, shownText, test as base } from './support/fixtures';
import { button, choose, input } from './support/forms';

const DOCUMENT = 'd0'.repeat(12);
const PANEL_PATH = `/app/panel?documentId=${DOCUMENT}&elementId=${'e1'.repeat(12)}`;
const NARROW = { width: 300, height: 700 };

/** Never contacted: the test answers for it. */
const CLOUD_CAD = 'https://stand-in.onshape.com';

const pageFraming = (url) => `<!doctype html><iframe src="${url}" width="300" height="700"></iframe>`;

/** Playwright's usual contexts are private windows, which deny a frame storage. This one allows it. */
const test = base.extend<any>({
  ordinaryProfile: async ({ playwright: { chromium } }, provide, testInfo) => {
    const folder = testInfo.outputPath('profile');
    mkdirSync(`${folder}/Default`, { recursive: true });
    writeFileSync(`${folder}/Default/Preferences`, JSON.stringify({ profile: { cookie_controls_mode: 0 } }));
    const profile = await chromium.launchPersistentContext(folder, chromiumLaunchOptions());
    await provide(profile);
    await profile.close();
  },
});

async function framePanel(page, server) {
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${CLOUD_CAD}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: pageFraming(server.url + PANEL_PATH) }),
  );
  await page.goto(`${CLOUD_CAD}/documents`);
  return page.mainFrame().childFrames()[0];
}

/** An older robot than the one that the app would open on, with one part, linked to the document. */
async function addLinkedRobot(server, { admin }, team) {
  const robot = await admin.post(`/teams/${team.id}/robots`, { name: 'Linked', season: 2020 });
  const bom = fileForm('Arm.csv', 'Name,Part number,Quantity\nWrist plate,ARM-1,2\n');
  const { id } = await admin.post(`/robots/${robot.id}/cad-links`, bom);
  await writeTeam(server.context, team.id, (tx) =>
    tx.db.updateTable('cadLinks').set({ documentId: DOCUMENT }).where('id', '=', id).execute(),
  );
  const [part] = (await admin.get(`/robots/${robot.id}/parts`)).parts;
  return admin.patch(`/parts/${part.id}`, { steps: [{ name: 'Route' }] });
}

test('framed by cloud CAD, a member signs in, lands on the linked robot and marks a step, across reloads', async ({
  server,
  shop,
  ordinaryProfile,
}) => {
  const part = await addLinkedRobot(server, shop, shop.team);
  const panel = await framePanel(await ordinaryProfile.newPage(), server);
  const reloadPanel = () => Promise.all([panel.waitForNavigation(), panel.evaluate(() => location.reload())]);

  await expect(input(panel, 'Email')).toBeVisible();
  await reloadPanel();
  await input(panel, 'Email').fill(shop.member.email);
  await panel.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(panel, 'Sign in').click();
  await expect(button(panel, 'Robot: Linked (2020)')).toBeVisible();
  await expect(panel.getByRole('tab')).toHaveCount(0);

  await panel.getByTestId('bom-ARM-1').click();
  await expect.poll(() => panel.url()).toContain(`/app/panel/part/${part.id}?documentId=${DOCUMENT}`);
  await reloadPanel();
  await panel.getByRole('button', { name: /done.*Route/i }).click();
  await expect.poll(async () => (await shop.admin.get(`/parts/${part.id}`)).status).toBe('done');
  await panel.getByLabel(/back$/i).filter({ visible: true }).click();
  await expect(panel.getByTestId('bom-ARM-1')).toContainText('Done');
});

test('where the browser denies the frame storage, the panel says so and opens in a tab', async ({
  server,
  open,
}) => {
  const page = await open({ path: '/health' });
  const panel = await framePanel(page, server);
  await expect(panel.getByText(/Allow third-party cookies/)).toBeVisible();
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(panel, 'Open in a tab').click(),
  ]);
  await expect(input(tab, 'Email')).toBeVisible();
  expect(tab.url()).toContain(DOCUMENT);
});

test('only the panel’s pages may be framed, and only by cloud CAD', async ({ server, open }) => {
  const framingOf = async (path) => {
    const { headers } = await fetch(server.url + path);
    return [
      /frame-ancestors ([^;]*)/.exec(headers.get('content-security-policy'))[1],
      headers.get('x-frame-options'),
    ];
  };
  for (const path of [PANEL_PATH, '/app/panel/', '/app/panel/part/1/edit']) {
    expect(await framingOf(path)).toEqual(['https://*.onshape.com', null]);
  }
  for (const path of ['/app/', '/app/bom', '/app/panels', '/app/bom?next=/app/panel', '/health']) {
    expect(await framingOf(path)).toEqual(["'self'", 'SAMEORIGIN']);
  }

  const otherSite = createServer((_, response) => response.end(pageFraming(server.url + PANEL_PATH)));
  await new Promise<void>((resolve) => otherSite.listen(0, '127.0.0.1', resolve));
  const page = await open({ path: '/health' });
  const refusal = page.waitForEvent('console', (message) => message.text().includes('frame-ancestors'));
  await page.goto(`http://127.0.0.1:${(otherSite.address() as any).port}/`).finally(() => otherSite.close());
  expect((await refusal).type()).toBe('error');
});

test('a document linked in another of the person’s teams opens that team', async ({ server, shop, open }) => {
  await addLinkedRobot(server, shop, await shop.admin.post('/teams', { name: 'Second Team', number: 42 }));
  const page = await open({ person: shop.admin, team: shop.team, path: PANEL_PATH, viewport: NARROW });
  await expect(page.getByTestId('bom-ARM-1')).toBeVisible();
});

test('an unlinked document opens the usual robot, and nothing spills out of 300 px', async ({
  server,
  shop,
  open,
}) => {
  await addLinkedRobot(server, shop, shop.team);
  const page = await open({
    person: shop.mentor,
    team: shop.team,
    path: '/app/panel?documentId=other',
    viewport: NARROW,
  });
  const expectUsable = async () => {
    const rightEdges = await page
      .locator('[role], input')
      .filter({ visible: true })
      .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().right));
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(NARROW.width);
    expect(await accessibilityViolations(page)).toEqual([]);
  };

  await expect(button(page, 'Robot: Test Robot (2027)')).toBeVisible();
  await choose(page, 'Robot', 'Linked (2020)');
  await expectUsable();
  await page.getByTestId('bom-ARM-1').click();
  await expect(shownText(page, 'Route').first()).toBeVisible();
  await expectUsable();
  await button(page, 'Edit').click();
  await expect(input(page, 'Name')).toBeVisible();
  await expectUsable();
});
