import { expect } from '@playwright/test';

export const rowOf = (page, part) => page.getByTestId(`part-${part.partNumber}`);

export const expectRowToSay = (row, words) =>
  expect(row.getByRole('link')).toHaveAccessibleName(new RegExp(words));

export const doneButton = (scope) => scope.getByRole('button', { name: /^Done next step/ });

export const clockIn = (scope) => scope.getByRole('img', { name: 'Waiting to send' });

export const partPath = (part) => `/app/my-parts/part/${part.id}`;

export const stepStatuses = async (shop, part) =>
  (await shop.admin.get(`/parts/${part.id}`)).steps.map(({ status }) => status);

export const ownPart = (shop, steps?, fields?) =>
  shop.addPart(steps, { fabricatorId: shop.member.id, ...fields });

export const piecesMade = async (shop, part) =>
  (await shop.admin.get(`/parts/${part.id}`)).steps.map(({ made }) => made);

/** Longer than a button rests, and than a tap takes to reach the server. */
export const QUIET_MS = 1000;
