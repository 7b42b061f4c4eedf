import { LAN_HOST } from './support/chromium';
import { expect, test } from './support/fixtures';
import { clockIn, doneButton, expectRowToSay, ownPart, rowOf, stepStatuses } from './support/myParts';

/** The long polls that the server is holding. */
function heldPolls(server) {
  const held = new Set();
  server.app.server.prependListener('request', (request, response) => {
    if (!/wait=[1-9]/.test(request.url)) return;
    held.add(request);
    response.on('close', () => held.delete(request));
  });
  return held;
}

test('seven windows over plain HTTP share one poll, stay online, and all see a mark', async ({
  server,
  shop,
  open,
}) => {
  test.slow();
  const part = await ownPart(shop);
  const held = heldPolls(server);
  const first = await open({
    person: shop.member,
    team: shop.team,
    url: server.url.replace('127.0.0.1', LAN_HOST),
  });
  const windows = [first];
  const sent = new Set();
  const context = first.context();
  context.on('request', (request) => /wait=[1-9]/.test(request.url()) && sent.add(request));
  for (const ending of ['requestfinished', 'requestfailed'])
    context.on(ending, (request) => sent.delete(request));
  while (windows.length < 7) {
    await expect(doneButton(windows.at(-1))).toBeVisible();
    windows.push(await context.newPage());
    await windows.at(-1).goto('/app/');
  }
  await expect(doneButton(windows.at(-1))).toBeVisible();
  // Nor does any wait behind the browser's cache lock, where the server wouldn't see it.
  await expect.poll(() => [held.size, sent.size]).toEqual([1, 1]);

  await doneButton(first).click();
  await expect.poll(() => stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);
  await expect(clockIn(first)).toBeHidden();
  for (const window of windows) await expectRowToSay(rowOf(window, part), 'Deburr');

  await Promise.all(windows.slice(1).map((window) => window.close()));
  await shop.admin.patch(`/parts/${part.id}`, { name: 'Renamed plate' });
  await expect(rowOf(first, part).getByText('Renamed plate')).toBeVisible({ timeout: 30_000 });
  await expect(first.getByText('Offline')).toBeHidden();
});
