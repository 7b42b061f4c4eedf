import { once } from 'node:events';
import { choresDone } from '@/server/features/media/testing/chores';
import { pdfOf, platePage } from '@/server/features/media/testing/pdf';
import { fileForm, PASSWORD } from '@/server/testing/people';
import { ownPart, stepStatuses } from '../support/myParts';
import { expect, test } from './browser';

const BUTTON = 'button, [role=button]';
const CLOCK = ['[role=img]', 'Waiting to send'];

/** Resolves to the way to bring it back. */
async function takeAway({ app: { server }, url }) {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
  return () => once(server.listen(Number(new URL(url).port), '127.0.0.1'), 'listening');
}

async function signIn(webKit, server, shop) {
  await webKit.goto(server.url);
  await webKit.type('Email', shop.member.email);
  await webKit.type('Password', PASSWORD);
  await webKit.click(BUTTON, 'Sign in');
  await webKit.click(BUTTON, shop.team.name);
  await expect.poll(() => webKit.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

test('in WebKit, a mark made with the server away survives a reload and is sent on its return', async ({
  server,
  shop,
  webKit,
}) => {
  const part = await ownPart(shop);
  await signIn(webKit, server, shop);
  await webKit.click(BUTTON, 'Done next step');
  await expect.poll(() => stepStatuses(shop, part)).toEqual(['done', 'todo', 'todo']);
  await webKit.gone(...CLOCK);

  const bringBack = await takeAway(server);
  await webKit.click(BUTTON, 'Done next step');
  await webKit.shown(...CLOCK);
  await webKit.reload();
  await webKit.shown(...CLOCK);
  await webKit.goto(server.url);
  await webKit.shown(...CLOCK);

  await bringBack();
  await webKit.gone(...CLOCK);
  expect(await stepStatuses(shop, part)).toEqual(['done', 'done', 'todo']);
});

test('in WebKit, my part’s drawing shows, and again after a reload with the server away', async ({
  server,
  shop,
  webKit,
}) => {
  const part = await ownPart(shop);
  await shop.admin.post(`/parts/${part.id}/media/drawing`, fileForm('plate.pdf', pdfOf([platePage()])));
  await choresDone(server);
  const pictureWidth = async () =>
    webKit.evaluate(
      (page) => (page.querySelector('img') ?? page).naturalWidth ?? 0,
      await webKit.shown('img, [role=img]', 'Drawing, page 1'),
    );

  await signIn(webKit, server, shop);
  await webKit.click('a, [role=link]', part.name);
  await webKit.click(BUTTON, 'Open the drawing');
  await expect.poll(pictureWidth).toBeGreaterThan(1000);

  await takeAway(server);
  await webKit.reload();
  await expect.poll(pictureWidth).toBeGreaterThan(1000);
});
