export const TOUCH_SCREEN = { hasTouch: true, isMobile: true };

const sessions = new WeakMap();

/** Lands a finger on the first point, drags it through the rest, and lifts it after `holdMs`. */
export async function touch(page, [first, ...rest], holdMs = 0) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  const send = (type, touchPoints) =>
    sessions.get(page).send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [first]);
  for (const point of rest) await send('touchMove', [point]);
  await page.waitForTimeout(holdMs);
  await send('touchEnd', []);
}
