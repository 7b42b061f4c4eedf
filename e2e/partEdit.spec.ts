import { LIMITS } from '@/domain/common/limits';
import { mark } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';
import { button, choose, input } from './support/forms';

const step = (page, number) => page.getByRole('group', { name: `Step ${number}` });
const reload = (shop, part) => shop.admin.get(`/parts/${part.id}`);
const namesOf = (part) => part.steps.map(({ name }) => name);

async function openEditor(open, shop, part) {
  const page = await open({ person: shop.mentor, team: shop.team, path: `/app/bom/part/${part.id}` });
  await button(page, 'Edit').click();
  await expect(input(page, 'Name')).toHaveValue(part.name);
  return page;
}

async function save(page, label = 'Save') {
  await button(page, label).click();
  await expect(button(page, 'Edit')).toBeVisible();
}

test('a mentor edits every field and reorders the steps', async ({ shop, open }) => {
  const mill = await shop.admin.post(`/teams/${shop.team.id}/machines`, { name: 'Mill', type: 'mill' });
  const part = await shop.addPart(['Cut', 'Deburr', 'Tap']);
  const page = await openEditor(open, shop, part);
  expect(await accessibilityViolations(page)).toEqual([]);
  await input(page, 'Name').fill('Gusset');
  await input(page, 'Part number').fill('27-GUS-1');
  await input(page, 'Quantity per robot').fill('4');
  await input(page, 'Material').fill('6061');
  await choose(page, 'Classification', 'Hardware');
  await choose(page, 'Priority', '1 · Urgent');
  await choose(page, 'Designer', 'Tia Teammate');
  await choose(page, 'Fabricator', 'Sam Student');
  await page.getByRole('switch', { name: 'Blocked' }).click();
  await button(page, 'Remove step 2').click();
  await button(page, 'Add step').click();
  await input(step(page, 3), 'Process').fill('Drill');
  await choose(page, 'Machine', 'Mill', step(page, 3));
  await choose(page, 'Step designer', 'Sam Student', step(page, 3));
  await choose(page, 'Step fabricator', 'Tia Teammate', step(page, 3));
  await button(page, 'Move step 3 up').click();
  await save(page);

  await expect(page.getByRole('heading', { name: 'Gusset' })).toBeVisible();
  expect(await reload(shop, part)).toMatchObject({
    partNumber: '27-GUS-1',
    quantity: 4,
    material: '6061',
    classification: 'hardware',
    priority: 1,
    blocked: true,
    designerId: shop.teammate.id,
    fabricatorId: shop.member.id,
    steps: [
      { id: part.steps[0].id },
      { name: 'Drill', machineId: mill.id, designerId: shop.member.id, assigneeId: shop.teammate.id },
      { id: part.steps[2].id },
    ],
  });
});

test('errors sit beside their fields', async ({ shop, open }) => {
  const [part, other] = [await shop.addPart(), await shop.addPart()];
  const page = await openEditor(open, shop, part);
  await input(page, 'Quantity per robot').fill('1000');
  await input(step(page, 2), 'Process').fill(' ');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Quantity must be a whole number from 1 to 999.')).toBeVisible();
  await expect(step(page, 2).getByRole('alert')).toHaveText('Step name is required.');

  await input(page, 'Quantity per robot').fill('2');
  await input(step(page, 2), 'Process').fill('File');
  await input(page, 'Part number').fill(other.partNumber);
  await button(page, 'Save').click();
  await expect(shownText(page, /is already the number of Plate 2/)).toBeVisible();
  await expect(input(page, 'Part number')).toHaveAttribute('aria-invalid', 'true');
  expect(await reload(shop, part)).toEqual(part);
});

test('another mentor’s edit and a student’s mark, made while the form is open, both stay', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart();
  const page = await openEditor(open, shop, part);
  await input(page, 'Material').fill('Delrin');
  await input(step(page, 3), 'Process').fill('Tap 10-32');
  await shop.admin.patch(`/parts/${part.id}`, { quantity: 8 });
  await shop.send(shop.member, mark(part.steps[0]));
  await expect(step(page, 1).getByText('Done')).toBeVisible();
  await save(page);
  expect(await reload(shop, part)).toMatchObject({
    material: 'Delrin',
    quantity: 8,
    steps: [{ status: 'done' }, { name: 'Deburr' }, { name: 'Tap 10-32' }],
  });
});

for (const [answer, names] of [
  ['Use the newer steps', ['Cut', 'Print']],
  ['Keep my steps', ['Cut', 'Sand']],
] as const) {
  test(`steps saved by someone else are offered, and “${answer}” keeps the other fields`, async ({
    shop,
    open,
  }) => {
    const part = await shop.addPart(['Cut', 'Deburr']);
    const page = await openEditor(open, shop, part);
    await input(page, 'Material').fill('PETG');
    await input(step(page, 2), 'Process').fill('Sand');
    await shop.admin.patch(`/parts/${part.id}`, {
      steps: [{ id: part.steps[0].id, name: 'Cut' }, { name: 'Print' }],
    });
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog').getByText('2. Print')).toBeVisible();
    await button(page, answer).click();
    await expect(input(step(page, 2), 'Process')).toHaveValue(names[1]);
    await save(page);
    const saved = await reload(shop, part);
    expect([saved.material, namesOf(saved), saved.steps[0].id]).toEqual(['PETG', names, part.steps[0].id]);
  });
}

test('removing a finished step asks first', async ({ shop, open }) => {
  const part = await shop.addPart();
  await shop.send(shop.member, mark(part.steps[0]));
  const page = await openEditor(open, shop, part);
  await button(page, 'Remove step 1').click();
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();
  expect((await reload(shop, part)).steps).toHaveLength(3);
  await button(page, 'Save').click();
  await save(page, 'Remove and save');
  expect(namesOf(await reload(shop, part))).toEqual(['Deburr', 'Tap']);
});

test('a part made COTS has only Received, which can be handed to someone', async ({ shop, open }) => {
  const part = await shop.addPart();
  const page = await openEditor(open, shop, part);
  await choose(page, 'Classification', 'COTS');
  await expect(button(page, 'Add step')).toHaveCount(0);
  await save(page);
  await button(page, 'Edit').click();
  await choose(page, 'Step fabricator', 'Sam Student');
  await save(page);
  expect((await reload(shop, part)).steps).toMatchObject([{ name: 'Received', assigneeId: shop.member.id }]);
});

test('offline, saving says that it needs a connection and keeps the form', async ({ shop, open }) => {
  const part = await shop.addPart();
  const page = await openEditor(open, shop, part);
  await page.context().setOffline(true);
  await input(page, 'Material').fill('7075');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');
  await page.context().setOffline(false);
  await save(page);
  expect((await reload(shop, part)).material).toBe('7075');
});

test('leaving with unsaved changes asks first, by the app’s back button or the browser’s', async ({
  shop,
  open,
}) => {
  const part = await shop.addPart();
  const page = await openEditor(open, shop, part);
  await input(page, 'Material').fill('7075');
  await page.evaluate(() => history.back());
  await button(page, 'Cancel').click();
  await expect(input(page, 'Material')).toHaveValue('7075');
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await save(page, 'Discard');
  expect((await reload(shop, part)).material).toBeNull();
});

test('files are uploaded and removed, and a wrong or oversized one is refused', async ({ shop, open }) => {
  const part = await shop.addPart([]);
  const page = await openEditor(open, shop, part);
  const uploads = [];
  page.on('request', (request) => request.method() === 'POST' && uploads.push(request.url()));
  const upload = async (label, name, buffer) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  };

  await upload('Upload Drawing', 'huge.pdf', Buffer.alloc(LIMITS.mediaBytes + 1));
  await expect(shownText(page, 'huge.pdf is over the limit of 25 MB.')).toBeVisible();
  expect(uploads).toEqual([]);
  await upload('Upload Drawing', 'notes.pdf', Buffer.from('notes'));
  await expect(shownText(page, 'A drawing must be a PDF.')).toBeVisible();

  await upload('Upload Thumbnail', 'plate.png', await page.screenshot());
  await upload('Upload Drawing', 'plate.pdf', Buffer.from('%PDF-1.7'));
  await upload('Upload CAD file', 'plate.step', Buffer.from('ISO-10303-21;'));
  await expect(page.getByRole('button', { name: /^Replace / })).toHaveCount(3);
  await button(page, 'Remove Drawing').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Upload Drawing')).toBeVisible();
  const key = expect.any(String);
  expect(await reload(shop, part)).toMatchObject({ thumbnailKey: key, drawingKey: null, cadFileKey: key });
});

test('the drawing’s CAD link is checked, saved and cleared', async ({ shop, open }) => {
  const part = await shop.addPart([]);
  const id = 'a1'.repeat(12);
  const drawingUrl = `https://cad.onshape.com/documents/${id}/w/${id}/e/${id}`;
  const page = await openEditor(open, shop, part);
  const saveLink = async (url) => {
    await input(page, 'Link').fill(url);
    await button(page, 'Save link').click();
  };

  await button(page, 'Add Drawing’s CAD link').click();
  await saveLink('plate drawing');
  await expect(page.getByRole('alert')).toContainText('copy the whole address');
  await saveLink(` ${drawingUrl} `);
  await button(page, 'Change Drawing’s CAD link').click();
  expect((await reload(shop, part)).drawingUrl).toBe(drawingUrl);
  await saveLink('');
  await expect(button(page, 'Add Drawing’s CAD link')).toBeVisible();
  expect((await reload(shop, part)).drawingUrl).toBeNull();
});

test('a machine is created, renamed and deleted, and its steps stay', async ({ shop, open }) => {
  const page = await open({ person: shop.mentor, team: shop.team, path: '/app/admin/machines' });
  await button(page, 'Add machine').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Machine name is required.', 'Choose a machine type.']);
  await input(page, 'Name').fill('Prusa');
  await choose(page, 'Type', '3D printer');
  await button(page, 'Save').click();
  await button(page, 'Prusa 3D printer').click();
  await input(page, 'Name').fill('Bambu');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await accessibilityViolations(page)).toEqual([]);

  const { machines } = await shop.admin.get(`/teams/${shop.team.id}/changes`);
  const part = await shop.addPart([{ name: 'Print', machineId: machines[0].id }]);
  await button(page, 'Bambu 3D printer').click();
  await button(page, 'Delete machine').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'No machines yet')).toBeVisible();
  expect((await reload(shop, part)).steps).toMatchObject([{ name: 'Print', machineId: null }]);
});
