/** The next write to this address reaches the server, and its reply never comes back. */
export async function loseNextReply(page, url) {
  let lost = false;
  await page.context().route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
