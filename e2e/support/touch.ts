export const TOUCH_SCREEN = { hasTouch: true, isMobile: true };

const sessions = new WeakMap();

async function send(page, type, touchPoints) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page).send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Lands a finger on the first point, drags it through the rest, and lifts it after `holdMs`. */
export async function touch(page, [first, ...rest], holdMs = 0) {
  await send(page, 'touchStart', [first]);
  for (const point of rest) await send(page, 'touchMove', [point]);
  await page.waitForTimeout(holdMs);
  await send(page, 'touchEnd', []);
}

/** A second finger lands and lifts while the first is down. */
export async function touchWithTwo(page, ...points) {
  const [first, second] = points.map((point, id) => ({ ...point, id }));
  await send(page, 'touchStart', [first]);
  await send(page, 'touchStart', [first, second]);
  await send(page, 'touchEnd', [second]);
  await send(page, 'touchEnd', []);
}
