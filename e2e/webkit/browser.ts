import { PHONE } from '../support/chromium';
import { expect, test as base } from '../support/fixtures';
import { withWebKit } from './driver';

/** Runs in the page. Screens under the top one stay in it, hidden, so this takes only what can be used. */
function findShown(selector, name) {
  return (
    [...document.querySelectorAll(selector)].find(
      (element) =>
        (element.getAttribute('aria-label') ?? element.getAttribute('alt') ?? element.textContent).includes(
          name,
        ) &&
        element.getClientRects().length > 0 &&
        !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    ) ?? null
  );
}

function browserOn(send) {
  const evaluate = (script, ...args) =>
    send('/execute/sync', { script: `return (${script})(...arguments)`, args });
  const find = (selector, name = '') => evaluate(findShown, selector, name);

  async function shown(selector, name = '') {
    let element;
    await expect
      .poll(async () => (element = await find(selector, name)), `${selector} “${name}”`)
      .toBeTruthy();
    return element;
  }
  const act = async (selector, name, action, body) =>
    send(`/element/${Object.values(await shown(selector, name))[0]}/${action}`, body);

  return {
    evaluate,
    shown,
    gone: (selector, name = '') =>
      expect.poll(() => find(selector, name), `${selector} “${name}”`).toBeNull(),
    goto: (url) => send('/url', { url }),
    reload: () => send('/refresh', {}),
    click: (selector, name) => act(selector, name, 'click', {}),
    type: (label, text) => act('input', label, 'value', { text }),
  };
}

export const test = base.extend<any>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  webKit: ({}, provide) =>
    withWebKit(async (send) => {
      await send('/window/rect', PHONE);
      await provide(browserOn(send));
    }),
});

export { expect };
