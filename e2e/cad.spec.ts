import { readFileSync } from 'node:fs';
import { item, shaft, tabId, tabUrl, twelveParts } from '@/server/features/cad/testing/assemblies';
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
  await page.getByLabel('Material', { exact: true }).fill('Polycarbonate');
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
  const page = await open({ person: shop.member, team: shop.team, path: '/app/bom' });
  await expect(shownText(page, 'Intake').first()).toBeVisible();
  expect(standIn.calls).toHaveLength(1);

  await page.goto(`/app/bom/part/${plate.id}`);
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  expect(standIn.calls).toHaveLength(2);
  await shop.admin.put(`/parts/${plate.id}/drawing-url`, { url: tabUrl(5) });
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

  await chooseFile(page, 'Upload BOM for Alpha', 'arm.json', '{"rows": [');
  await expect(shownText(page, /arm.json wasn’t imported. That JSON is damaged/)).toBeVisible();
  await press(page, 'Close');
  await chooseFile(page, 'Upload BOM for Alpha', 'arm.csv', 'Name,Qty\nPlate,2\nTube,1');
  await expect(shownText(page, '2 parts, 3 pieces')).toBeVisible();
  await press(page, 'Import');
  await expect(shownText(page, '2 added, 0 changed, 0 removed')).toBeVisible();
  await chooseFile(page, 'Replace file: arm.csv', 'arm.csv', 'Name,Qty\nPlate,3\nTube,1');
  await press(page, 'Import');
  await expect(shownText(page, '0 added, 1 changed, 0 removed')).toBeVisible();
  await press(page, 'See which parts changed: arm.csv');
  await expect(shownText(page, 'Quantity: 2 → 3')).toBeVisible();
  await press(page, 'Close');

  await chooseFile(page, 'Upload BOM for Alpha', 'arm-v2.csv', 'Name,Qty\nPlate,3\nTube,1\nGusset,4');
  await expect(shownText(page, /“arm.csv” already has 2 of these parts/)).toBeVisible();
  await press(page, 'Import');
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

async function choose(page, select, option) {
  await page.getByRole('button', { name: new RegExp(`^${select}:`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('an unrelated file names what it would remove, and can be cancelled', async ({
  cadPage: page,
  robot,
}) => {
  await robot.upload('Name,Qty\nPlate,2\nTube,1\nGusset,4', 'arm.csv');
  const before = await robot.parts();
  await chooseFile(page, 'Replace file: arm.csv', 'drive.csv', 'Name,Qty\nRail,2');
  await expect(shownText(page, /Most of the parts in arm.csv would be removed/)).toBeVisible();
  await expect(shownText(page, /^(Gusset|Plate|Tube|Rail)$/)).toHaveText(['Gusset', 'Plate', 'Tube', 'Rail']);
  await expect(page.getByRole('button', { name: 'Import and remove 3 parts' })).toBeEnabled();
  expect(await accessibilityViolations(page)).toEqual([]);
  await press(page, 'Close');
  expect(await robot.parts()).toEqual(before);
});

test('columns are chosen and odd rows confirmed in the preview, and the link remembers the columns', async ({
  cadPage: page,
  robot,
}) => {
  const file = (plates) => `Widget,Bunch,Colour\nPlate,${plates},Red\nTube,1,Blue\nCord,2.5,Grey`;
  await chooseFile(page, 'Upload BOM for Test Robot', 'arm.csv', file(2));
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await choose(page, 'Name column', 'Widget');
  await choose(page, 'Quantity column', 'Bunch');
  await expect(shownText(page, 'Not used: Colour')).toBeVisible();
  await expect(shownText(page, /^Row 4.*Cord/)).toBeVisible();
  await press(page, 'Import and leave out 1 row');

  await chooseFile(page, 'Replace file: arm.csv', 'arm.csv', file(5));
  await press(page, 'Import and leave out 1 row');
  await expect(shownText(page, '0 added, 1 changed, 0 removed')).toBeVisible();
  expect(await robot.parts()).toMatchObject([{ name: 'Plate', quantity: 5 }, { name: 'Tube' }]);
});

test('a renamed part is paired in the preview, and keeps its work', async ({
  cadPage: page,
  robot,
  shop,
}) => {
  await robot.upload('Name,Qty\nMotor plate,1\nFork,2', 'swerve.csv');
  const { id, steps } = await shop.admin.patch(`/parts/${(await robot.part('Motor plate')).id}`, {
    steps: [{ name: 'Cut' }],
  });
  await shop.send(shop.member, mark(steps[0]));
  await chooseFile(page, 'Replace file: swerve.csv', 'swerve.csv', 'Name,Qty\nFork,2\nTop motor plate,1');
  await press(page, 'Pair Motor plate with Top motor plate');
  await press(page, 'Import');
  await expect(shownText(page, '0 added, 1 changed, 0 removed')).toBeVisible();
  expect(await robot.parts()).toMatchObject([
    { name: 'Fork' },
    { id, name: 'Top motor plate', status: 'done' },
  ]);
});

test('a hanging sync is cancelled, and one that removes most parts asks first', async ({
  plate: _plate,
  cadPage: page,
  standIn,
}) => {
  const { arrived } = standIn.holdNext();
  await press(page, 'Sync: Main assembly');
  await arrived;
  await press(page, 'Cancel sync: Main assembly');
  await expect(shownText(page, /It was cancelled/)).toBeVisible();

  standIn.setAssembly(1, twelveParts().slice(0, 1), 'Main assembly');
  await press(page, 'Sync: Main assembly');
  await expect(shownText(page, /would remove 8 of the 12 parts/)).toBeVisible();
  await press(page, 'Remove 8 parts: Main assembly');
  await expect(shownText(page, '0 added, 0 changed, 8 removed')).toBeVisible();
});

test('a synced part shows its real length, beside an item with no model', async ({
  cadPage: page,
  robot,
  standIn,
}) => {
  standIn.setAssembly(2, [shaft([1.9375]), item('Grease', 0.5)]);
  await robot.saveKey();
  expect(await robot.linkTab(2)).toMatchObject({ lastSyncStatus: 'ok', partCount: 2 });
  await page.goto(`/app/bom/part/${(await robot.part('1/2" Hex (1.938" L)')).id}`);
  await expect(shownText(page, /1\.938 in/)).toBeVisible();
});
