import { BYTES, type Call } from './call';

/** A robot's BOM as a CSV file, which imports back to the same parts and steps. */
export const exportBom = {
  method: 'GET',
  path: '/robots/:id/parts.csv',
  slow: true,
  reply: BYTES,
} as const satisfies Call;
