import { z } from 'zod';

/** Set on the web, where the app's server is the one that served it. A phone has to be told. */
export const FIXED_SERVER_URL: string | null =
  process.env.EXPO_OS === 'web' ? globalThis.location.origin : null;

const IP_ADDRESS = /^[\d.]+$|^\[/;
/** Loopback, private, link-local and shared ranges, none of which is routed on the internet. */
const PRIVATE_IPV4 =
  /^(10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
const LOCAL_NAME = /^[^.]+$|\.local$/;

const NOT_AN_ADDRESS = 'Enter an address, like parts.myteam.org or 192.168.1.20:8080.';
const IOS_NEEDS_HTTPS =
  'An iPhone or iPad won’t use plain HTTP with that name. Enter the server’s IP address or its .local name, or set up HTTPS.';

const isOnShopNetwork = (host: string): boolean =>
  IP_ADDRESS.test(host) ? PRIVATE_IPV4.test(host) || PRIVATE_IPV6.test(host) : LOCAL_NAME.test(host);

/** The exception that app.json makes to App Transport Security covers only these. */
const iosAllows = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || IP_ADDRESS.test(hostname) || LOCAL_NAME.test(hostname);

function withScheme(typed: string): string {
  const plain = `http://${typed}`;
  if (typed.includes('://') || !z.url().safeParse(plain).success) return typed;
  return isOnShopNetwork(new URL(plain).hostname) ? plain : `https://${typed}`;
}

/**
 * Takes an address as people type or paste it. With no scheme, only one on the shop's own network gets
 * plain HTTP, so that no password crosses the internet in the clear.
 */
export const serverAddressField = z
  .string()
  .trim()
  .min(1, 'Enter the address of your team’s server.')
  .transform(withScheme)
  .pipe(z.url({ protocol: /^https?$/, error: NOT_AN_ADDRESS }))
  .transform((url) => new URL(url).origin)
  .pipe(
    z.string().refine((url) => process.env.EXPO_OS !== 'ios' || iosAllows(new URL(url)), IOS_NEEDS_HTTPS),
  );

/** A phone isn't told why a call failed, so this names the causes that the address leaves open. */
export function adviceOnUnreachable(serverUrl: string): string {
  const check = `If you are online, check the server address: nothing answered at ${serverUrl}.`;
  if (serverUrl.startsWith('https:')) return `${check} For a server without HTTPS, start it with http://.`;
  return process.env.EXPO_OS === 'ios'
    ? `${check} In Settings, Robot Parts also needs Local Network turned on.`
    : check;
}
