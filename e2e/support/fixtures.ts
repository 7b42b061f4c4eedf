import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { openDevice } from './device';

export const WEB_ROOT = resolve('dist/web');

/** Each test gets the real server, serving the web build, with a database of its own. */
export const test = base.extend<any>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, provide) => {
    const server = await startServer({ webRoot: WEB_ROOT, ...serverSettings });
    await provide(server);
    await server.stop();
  },

  shop: async ({ server }, provide) => provide(await openShop(server)),

  /** `open({ person, team, path, url, colorScheme, viewport })` gives a page on a new device. */
  open: async ({ browser, server }, provide) => {
    const pages = [];
    const crashes = [];
    await provide(async ({ url = server.url, ...options } = {}) => {
      const page = await openDevice(browser, url, options);
      page.on('pageerror', (error) => crashes.push(error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };

/** Screens under the top one stay in the page, hidden: look only at what shows. */
export const shownText = (page, text) => page.getByText(text).filter({ visible: true });

export async function accessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => (window as any).axe.run());
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`,
  );
}
