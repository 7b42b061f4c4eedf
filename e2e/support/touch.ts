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

export async function centreOf(target) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on one spot. The second comes the moment that the first has made `selector` appear or go. */
export async function doubleTap(page, point, selector) {
  const change = await page.evaluateHandle((selector) => {
    const isThere = () => document.querySelector(selector) !== null;
    const wasThere = isThere();
    const seen = new Promise((resolve) =>
      new MutationObserver(() => isThere() !== wasThere && resolve(null)).observe(document, {
        subtree: true,
        childList: true,
      }),
    );
    return { seen };
  }, selector);
  await touch(page, [point]);
  await change.evaluate(({ seen }) => seen);
  await touch(page, [point]);
}
