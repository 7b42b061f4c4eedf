import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  ONSHAPE_STAND_IN_URL: z.url().optional(),
});

export interface Settings {
  databaseUrl?: string;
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

export function readSettings(environment: NodeJS.ProcessEnv, secretKey: Buffer): Settings {
  const values = environmentSchema.parse(environment);
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    trustProxy: values.TRUST_PROXY,
    onshapeStandInUrl: values.ONSHAPE_STAND_IN_URL,
    secretKey,
    passwordCost: 15,
    logRequests: false,
  };
}
