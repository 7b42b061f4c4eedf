import { z } from 'zod';

/** Set on the web, where the app's server is the one that served it. A phone has to be told. */
export const FIXED_SERVER_URL: string | null =
  process.env.EXPO_OS === 'web' ? globalThis.location.origin : null;

const LOCAL_HOST = /^(localhost|[\d.]+|[^./:]+|[^/:]+\.local)(:\d+)?(\/|$)/i;

/** Takes an address as people type or paste it. With no scheme, only a shop-network name gets plain HTTP. */
export const serverAddressField = z
  .string()
  .trim()
  .min(1, 'Enter the address of your team’s server.')
  .transform((typed) =>
    typed.includes('://') ? typed : `${LOCAL_HOST.test(typed) ? 'http' : 'https'}://${typed}`,
  )
  .pipe(
    z.url({ protocol: /^https?$/, error: 'Enter an address, like parts.myteam.org or 192.168.1.20:8080.' }),
  )
  .transform((url) => new URL(url).origin);
