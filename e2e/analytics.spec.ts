import { CHICAGO, playWorkedCase } from '@/server/features/analytics/testing/workedCase';
import { mark } from '@/server/testing/shop';
import { accessibilityViolations, expect, shownText, test } from './support/fixtures';

const path = '/app/admin/analytics';
const lines = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

async function chooseDates(page, from, to) {
  await page.getByRole('button', { name: /^Dates:/ }).click();
  await page.getByRole('radio', { name: 'Choose dates…' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill(from);
  await page.getByRole('textbox', { name: 'To' }).fill(to);
  await page.getByRole('button', { name: 'Show these dates' }).click();
}

test('shows the case worked by hand, in the viewer’s own days', async ({ server, shop, open }) => {
  await playWorkedCase(server, shop);
  const page = await open({ person: shop.mentor, team: shop.team, path, timezoneId: CHICAGO });
  await expect(shownText(page, 'No steps were done on these dates')).toBeVisible();

  await chooseDates(page, '2024-01-08', '2024-01-11');
  await expect(shownText(page, '1 step left on Jan 11')).toBeVisible();
  await page.getByRole('button', { name: 'Show each day' }).click();
  await expect(lines(page, 'Each day')).toHaveText([
    /Jan 11.*1 done.*1 left/,
    /Jan 10.*2 done.*1 left/,
    /Jan 9.*1 done.*3 left/,
    /Jan 8.*1 done.*4 left/,
  ]);
  await expect(lines(page, 'Median cycle time')).toHaveText([
    /No machine · 1 step.*2 d/,
    /Lathe · 2 steps.*1 d 2 h/,
    /Router · 2 steps.*1 h 30 min/,
  ]);
  await expect(lines(page, 'Steps per member')).toHaveText([/Sam Student.*3/, /Tia Teammate.*2/]);
  await expect(lines(page, 'Steps per machine')).toHaveText([
    /Big router.*2/,
    /Old lathe.*2/,
    /No machine.*1/,
  ]);
  await expect(page.getByTestId('plot').first()).toContainText('Jan 11');
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('shows the wait for vendors apart from shop work', async ({ shop, open }) => {
  const { id } = await shop.addPart([]);
  const motor = await shop.admin.patch(`/parts/${id}`, { classification: 'cots' });
  await shop.send(shop.mentor, mark(motor.steps[0]));
  const page = await open({ person: shop.mentor, team: shop.team, path });
  await expect(shownText(page, '1 part marked Received')).toBeVisible();
  await expect(lines(page, 'Median cycle time')).toHaveCount(0);
});

test('refuses too long a range, and keeps what was typed', async ({ shop, open }) => {
  const page = await open({ person: shop.mentor, team: shop.team, path });
  await chooseDates(page, '2024-01-01', '2025-06-01');
  await expect(page.getByRole('alert').filter({ hasText: 'A range can be up to 366 days.' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'From' })).toHaveValue('2024-01-01');
});

test('catches up on each visit, and says when it can’t', async ({ shop, open }) => {
  const part = await shop.addPart();
  const page = await open({ person: shop.mentor, team: shop.team, path });
  const revisit = async () => {
    await page.getByRole('tab', { name: 'My Parts' }).click();
    await page.getByRole('tab', { name: 'Admin' }).click();
  };
  await expect(shownText(page, '3 steps left')).toBeVisible();
  await shop.send(shop.member, mark(part.steps[0]));
  await revisit();
  await expect(shownText(page, '2 steps left')).toBeVisible();

  await page.context().setOffline(true);
  await revisit();
  await expect(shownText(page, 'These figures may be out of date.')).toBeVisible();
  await page.getByRole('button', { name: 'Dates: Last 14 days' }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await expect(shownText(page, 'Couldn’t load this')).toBeVisible();
});
