import { readFileSync } from 'node:fs';
import { tabId, tabUrl, twelveParts } from '@/server/features/cad/testing/assemblies';
import { robotOf } from '@/server/features/cad/testing/robot';
import { KEY, startStandIn } from '@/server/features/cad/testing/standIn';
import { signUp } from '@/server/testing/people';
import { mark } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test as base } from './support/fixtures';

const CAD_LINK = '/app/admin/cad-link';

const test = base.extend<any>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  standIn: async ({}, provide) => {
    const standIn = await startStandIn();
    standIn.setAssembly(1, twelveParts(), 'Main assembly');
    await provide(standIn);
    await standIn.stop();
  },
  serverSettings: ({ standIn }, provide) => provide({ onshapeStandInUrl: standIn.url }),
  robot: ({ shop }, provide) => provide(robotOf(shop)),
  cadPage: async ({ shop, open }, provide) =>
    provide(await open({ person: shop.admin, team: shop.team, path: CAD_LINK })),
  /** The part "Intake plate", on a robot that is synced with the stand-in. */
  plate: async ({ robot }, provide) => {
    await robot.saveKey();
    await robot.linkTab(1);
    await provide(await robot.part('Intake plate'));
  },
});

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function chooseFile(page, button, name, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function pasteLink(page, url) {
  await page.getByLabel('Assembly link').fill(url);
  await press(page, 'Link and sync');
}

test('check 3: syncing a linked document gives its 12 parts in subsystems', async ({
  cadPage: page,
  standIn,
  robot,
}) => {
  await press(page, 'Link Onshape to Test Robot');
  await page.getByLabel('Access key').fill(KEY.accessKey);
  await page.getByLabel('Secret key').fill(KEY.secretKey);
  await press(page, 'Save key');
  await pasteLink(page, 'our robot');
  await expect(shownText(page, /copy the whole address/)).toBeVisible();

  const { release } = standIn.holdNext();
  await pasteLink(page, tabUrl(1));
  await expect(shownText(page, 'Syncing…')).toBeVisible();
  release();
  await expect(shownText(page, '12 added, 0 changed, 0 removed')).toBeVisible();
  await expect(shownText(page, '1 call in the last year')).toBeVisible();
  expect(await accessibilityViolations(page)).toEqual([]);

  expect(await robot.links()).toMatchObject([{ lastSyncStatus: 'ok' }]);
  const parts = await robot.parts();
  const sizes = (await robot.subsystems()).map(({ id, name }) => [
    name,
    parts.filter((part) => part.subsystemId === id).length,
  ]);
  expect(Object.fromEntries(sizes)).toEqual({ Intake: 4, Shooter: 4, Climber: 4 });
});

test('check 4: a resync keeps a material that was edited in the app', async ({
  plate,
  cadPage: page,
  robot,
}) => {
  await page.goto(`/app/bom/part/${plate.id}/edit`);
  await page.getByLabel('Material').fill('Polycarbonate');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(async () => (await robot.part(plate.name)).material).toBe('Polycarbonate');

  await page.goto(CAD_LINK);
  await press(page, 'Sync: Main assembly');
  await expect(shownText(page, 'Nothing changed')).toBeVisible();

  await page.goto(`/app/bom/part/${plate.id}`);
  await expect(shownText(page, /^Polycarbonate$/)).toBeVisible();
  await expect(shownText(page, /CAD.*Aluminum 6061/)).toBeVisible();
});

test('check 5: a part deleted in CAD is flagged, and keeps its history', async ({
  plate,
  cadPage: page,
  shop,
  standIn,
}) => {
  const { steps } = await shop.admin.patch(`/parts/${plate.id}`, {
    steps: [{ name: 'Cut' }, { name: 'Deburr' }],
  });
  await shop.send(shop.member, mark(steps[0]));
  standIn.setAssembly(1, twelveParts('Intake plate'), 'Main assembly');
  await press(page, 'Sync: Main assembly');
  await expect(shownText(page, '0 added, 0 changed, 1 removed')).toBeVisible();

  await page.goto(`/app/bom/part/${plate.id}`);
  await expect(shownText(page, /removed from CAD/i).first()).toBeVisible();
  await expect(shownText(page, /1 of 2 done/)).toBeVisible();
  await expect(shownText(page, /Sam Student/)).toBeVisible();
});

test('a failed sync says what to do', async ({ plate: _plate, cadPage: page, standIn }) => {
  standIn.interceptNext((response) => response.writeHead(402).end());
  await press(page, 'Sync: Main assembly');
  await expect(shownText(page, /Sync failed.*upload the file instead/)).toBeVisible();
});

test('opening a part fetches its thumbnail, and its files when asked; a list fetches nothing', async ({
  plate,
  shop,
  open,
  standIn,
}) => {
  await shop.admin.put(`/parts/${plate.id}/drawing-url`, { url: tabUrl(5) });
  const page = await open({ person: shop.member, team: shop.team, path: '/app/bom' });
  await expect(shownText(page, 'Intake').first()).toBeVisible();
  expect(standIn.calls).toHaveLength(1);

  await page.goto(`/app/bom/part/${plate.id}`);
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  expect(standIn.calls).toHaveLength(2);
  for (const [button, name, contents] of [
    ['Download CAD file', '27-INT-001.step', 'ISO-10303-21; Intake plate'],
    ['Download Drawing', '27-INT-001.pdf', `%PDF-1.7 ${tabId(5)}`],
  ]) {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
    expect(download.suggestedFilename()).toBe(name);
    expect(readFileSync(await download.path(), 'utf8')).toContain(contents);
  }
});

test('a new team adds a robot, uploads its BOM, replaces it, renames the robot and unlinks', async ({
  server,
  open,
}) => {
  const person = await signUp(server, 'Nia New');
  const team = await person.post('/teams', { name: 'Rookies', number: 9998 });
  const page = await open({ person, team, path: CAD_LINK });
  await press(page, 'Add a robot');
  await page.getByLabel('Robot name').fill('Alpha');
  await press(page, 'Add robot');

  await chooseFile(page, 'Upload BOM for Alpha', 'arm.csv', 'Name,Qty\nPlate,2\nTube,lots');
  await expect(shownText(page, /arm.csv wasn’t imported. Row 3, column “Qty”/)).toBeVisible();
  await chooseFile(page, 'Upload BOM for Alpha', 'arm.csv', 'Name,Qty\nPlate,2\nTube,1');
  await expect(shownText(page, '2 added, 0 changed, 0 removed')).toBeVisible();
  await chooseFile(page, 'Replace file: arm.csv', 'arm.csv', 'Name,Qty\nPlate,3\nTube,1');
  await expect(shownText(page, '0 added, 1 changed, 0 removed')).toBeVisible();

  await chooseFile(page, 'Upload BOM for Alpha', 'arm-v2.csv', 'Name,Qty\nPlate,3\nTube,1\nGusset,4');
  await expect(shownText(page, /“arm.csv” already has 2 of these parts/)).toBeVisible();
  await press(page, 'Replace it');
  await expect(shownText(page, 'File · 3 parts')).toBeVisible();
  await expect(shownText(page, /^arm/)).toHaveText(['arm-v2.csv']);

  await press(page, 'Edit Alpha');
  await page.getByLabel('Robot name').fill('Practice bot');
  await page.getByRole('switch', { name: 'Active' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Practice bot' })).toBeVisible();
  await expect(shownText(page, /Not active/)).toBeVisible();

  await press(page, 'Unlink arm-v2.csv');
  await press(page, 'Unlink');
  await expect(shownText(page, /No CAD yet/)).toBeVisible();
});

test('a cloud link that matches an uploaded file asks, and replacing doubles nothing', async ({
  cadPage: page,
  robot,
}) => {
  await robot.saveKey();
  const names = twelveParts().flatMap(({ children }) => children.map(({ name }) => `${name},1`));
  await robot.upload(['Name,Qty', ...names].join('\n'), 'robot.csv');
  await expect(shownText(page, 'API key saved')).toBeVisible();
  await press(page, 'Link Onshape to Test Robot');
  await pasteLink(page, tabUrl(1));
  await expect(shownText(page, /“robot.csv” already has 12 of these parts/)).toBeVisible();
  await press(page, 'Replace it');
  await expect(shownText(page, 'Onshape · 12 parts')).toBeVisible();
  await expect(shownText(page, 'robot.csv')).toHaveCount(0);
  expect(await robot.parts()).toHaveLength(12);
});
