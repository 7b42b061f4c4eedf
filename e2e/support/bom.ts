import { input } from './forms';

export const rows = (page) => page.getByTestId(/^bom-/);

export const search = (page, text) => input(page, 'Search name, number or material').fill(text);

export const openBom = (open, shop, person, options = {}) =>
  open({ person, team: shop.team, path: '/app/bom', ...options });

export const partsOf = async (shop) => (await shop.admin.get(`/robots/${shop.robot.id}/parts`)).parts;
