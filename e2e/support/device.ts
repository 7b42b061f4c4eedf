import { PHONE } from './chromium';

/** A browser profile of its own. Given a person it starts signed in, and given a team, on that team. */
export async function openDevice(browser, url, { person, team, path = '/app/', ...options }: any = {}) {
  const localStorage = [
    person && {
      name: 'session',
      value: JSON.stringify({ serverUrl: url, token: person.token, user: person.user }),
    },
    team && { name: 'preferences', value: JSON.stringify({ lastTeam: { ...team, userId: person.user.id } }) },
  ].filter(Boolean);
  const context = await browser.newContext({
    baseURL: url,
    viewport: PHONE,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Resolves once the app can reopen with no network. */
export const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
