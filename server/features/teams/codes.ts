import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L: codes are read off a whiteboard.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
