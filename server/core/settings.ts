import { isIP } from 'node:net';
import { z } from 'zod';

export const secretKeySchema = z
  .string()
  .trim()
  .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits, as `openssl rand -hex 32` prints')
  .transform((digits) => Buffer.from(digits, 'hex'));

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address such as https://parts.example.org',
});

const isProxyAddress = (text: string): boolean =>
  /^(loopback|linklocal|uniquelocal)$/.test(text) || isIP(text.replace(/\/\d+$/, '')) !== 0;

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
    SECRET_KEY: secretKeySchema,
    PUBLIC_URL: webAddress,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@mail.example.org' }),
    MAIL_FROM: z.string(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((entry) => isProxyAddress(entry.trim())),
        'must list the proxy’s addresses, such as 127.0.0.1,10.0.0.0/8',
      ),
    LOG_REQUESTS: z.stringbool({ error: 'must be true or false' }),
    BACKUP_DIR: z.string(),
    BACKUPS_KEPT: z
      .string()
      .regex(/^\d+$/, 'must be a number of daily backups, or 0 for none')
      .transform(Number),
    ONSHAPE_STAND_IN_URL: webAddress,
  })
  .partial();

export type Environment = Record<string, string | undefined>;

export interface BackupSettings {
  /** By default `backups`, beside the database. */
  folder?: string;
  /** How many daily ones. */
  kept: number;
}

export interface Settings {
  databaseUrl?: string;
  /** Left out where the server takes none of its own. */
  backups?: BackupSettings;
  /** Where users reach this server. Sign-in links are built from it. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Answers in place of the cloud CAD service, for trials and tests. */
  onshapeStandInUrl?: string;
  /** 32 bytes that encrypt teams' CAD keys at rest. */
  secretKey: Buffer;
  /** scrypt's work factor, as a power of two. */
  passwordCost: number;
  /** The web build's folder. */
  webRoot?: string;
  logRequests: boolean;
  /** Where the log goes in place of standard output. */
  logStream?: { write(line: string): void };
}

/** `savedKey` is asked for only when SECRET_KEY isn't set. Errors never repeat a value: it may hold a password. */
export function readSettings(environment: Environment, savedKey: () => Buffer): Settings {
  // Service managers and containers pass an unset variable as an empty one.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: values, error } = environmentSchema.safeParse(given);
  if (!values)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
  const { BACKUP_DIR: folder, BACKUPS_KEPT: kept = 7 } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    backups: kept > 0 ? { folder, kept } : undefined,
    publicUrl: values.PUBLIC_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    trustProxy: values.TRUST_PROXY,
    onshapeStandInUrl: values.ONSHAPE_STAND_IN_URL,
    secretKey: values.SECRET_KEY ?? savedKey(),
    passwordCost: 15,
    logRequests: values.LOG_REQUESTS ?? false,
  };
}
