import { expect, test } from './support/fixtures';
import { doneButton, ownPart } from './support/myParts';

test('a failed tap is in the diagnostics after a reload, with no name or token', async ({ shop, open }) => {
  await ownPart(shop);
  const page = await open({ person: shop.member, team: shop.team, permissions: ['clipboard-read'] });
  await expect(doneButton(page)).toBeEnabled();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Sam Student’s disk', 'UnknownError');
    };
  });
  await doneButton(page).click();
  await expect(page.getByText(/storage isn’t answering/)).toBeVisible();

  await page.goto('/app/account');
  await page.getByRole('button', { name: /^Copy diagnostics/ }).click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/^Robot Parts \d/);
  expect(copied).toContain('Saving completeStep: Storage · failed · UnknownError');
  for (const secret of ['Sam', shop.member.token]) expect(copied).not.toContain(secret);
});
