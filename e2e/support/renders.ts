/** Returns a function that counts the matching elements that React has rendered since, by their new props. */
export async function watchRenders(page, selector) {
  const counter = await page.evaluateHandle((selector) => {
    const propsOf = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
    const elements = [...document.querySelectorAll(selector)];
    const before = elements.map(propsOf);
    return () => elements.filter((element, index) => propsOf(element) !== before[index]).length;
  }, selector);
  return () => counter.evaluate((count) => count());
}
