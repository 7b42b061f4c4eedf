import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { Turns } from '@/server/core/turns';

// With a cost of 15, one of OWASP's scrypt settings: 32 MB a hash.
const BLOCK_SIZE = 8;
const PARALLELISM = 3;

// Hashes share Node's four threads with file reads and compression, which must not wait behind a class signing in.
const hashing = new Turns(2);

const derive = (password: string, salt: Buffer, cost: number): Promise<Buffer> =>
  hashing.take('', () => deriveNow(password, salt, cost));

function deriveNow(password: string, salt: Buffer, cost: number): Promise<Buffer> {
  const options = { N: 2 ** cost, r: BLOCK_SIZE, p: PARALLELISM, maxmem: 256 * 1024 * 1024 };
  return new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, 32, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(16);
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt.toString('base64'), key.toString('base64')].join('$');
}

/** With no hash to compare it does the same work, so that timing doesn't tell who has an account. */
export async function passwordMatches(
  password: string,
  hash: string | null | undefined,
  usualCost: number,
): Promise<boolean> {
  if (!hash) return hashPassword(password, usualCost).then(() => false);
  const [, cost, salt = '', key = ''] = hash.split('$');
  const derived = await derive(password, Buffer.from(salt, 'base64'), Number(cost));
  return timingSafeEqual(derived, Buffer.from(key, 'base64'));
}
