const ORDER_DIGITS = 15;

/** A key that sorts by its number. The id separates ties between tabs. */
export const orderedKey = (prefix: string, order: number, clientId: string): string =>
  `${prefix}${String(order).padStart(ORDER_DIGITS, '0')}_${clientId}`;

export function readKey(key: string): { order: number; clientId: string } {
  const [order, clientId = ''] = key.slice(key.lastIndexOf('/') + 1).split('_');
  return { order: Number(order) || 0, clientId };
}
