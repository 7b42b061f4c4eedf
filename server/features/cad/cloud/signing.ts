import { createHmac, randomBytes } from 'node:crypto';
import type { CadKey } from '@/domain/cad/cadLinks';

const CONTENT_TYPE = 'application/json';

/** The headers that prove one call to be this key's, without sending its secret. */
export function signedHeaders(key: CadKey, method: string, url: URL): Record<string, string> {
  const nonce = randomBytes(16).toString('hex');
  const date = new Date().toUTCString();
  const text = [method, nonce, date, CONTENT_TYPE, url.pathname, url.search.slice(1), ''].join('\n');
  const signature = createHmac('sha256', key.secretKey).update(text.toLowerCase()).digest('base64');
  return {
    Date: date,
    'On-Nonce': nonce,
    'Content-Type': CONTENT_TYPE,
    Authorization: `On ${key.accessKey}:HmacSHA256:${signature}`,
  };
}
