export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const press = (within, name) => button(within, name).click();

export const input = (within, name) => within.getByRole('textbox', { name, exact: true });

/** Opens the select with this label, in `within` or anywhere on the page, and picks an option. */
export async function choose(page, label, option, within = page) {
  await within.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
