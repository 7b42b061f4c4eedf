import { seedRobot } from '@/server/testing/seed';
import { expect, shownText, test } from './support/fixtures';
import { doneButton, ownPart, partPath, stepStatuses } from './support/myParts';

test('a new device works before past seasons arrive, and says what is still to come', async ({
  server,
  shop,
  open,
}) => {
  const part = await ownPart(shop);
  const past = await seedRobot(server, shop, { parts: 600, season: 2026 });
  const { parts } = server.context.features.collections;
  const { load } = parts;
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  server.context.features.collections.parts = {
    ...parts,
    load: (db, scope) =>
      scope.ids.includes(past.parts[0].id) ? held.then(() => load(db, scope)) : load(db, scope),
  };

  const page = await open({ person: shop.member, team: shop.team });
  await expect(shownText(page, 'Older robots still to download')).toBeVisible();
  await doneButton(page).click();
  await expect.poll(() => stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);

  await page.goto(partPath(past.parts[0]));
  await expect(shownText(page, 'That part isn’t on this device yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await shownText(page, 'Test Robot (2027)').click();
  await shownText(page, 'Bench Robot (2026)').click();
  await expect(shownText(page, 'This robot is still downloading')).toBeVisible();

  letThrough();
  await expect(page.getByRole('progressbar', { name: 'Robot completion' })).toBeVisible();
  await expect(shownText(page, 'Older robots still to download')).toBeHidden();
});
