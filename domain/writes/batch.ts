import { z } from 'zod';
import { changesSchema } from '../api/changes';
import { idField, timeField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { causeSchema } from '../common/refusals';
import { DAY_MS } from '../common/time';
import type { Stamp } from './kind';

/** What a server that doesn't list its `writeTypes` knows. */
export const FIRST_WRITE_TYPES = ['completeStep', 'undoStep', 'adjustStock'];

/** How long a device keeps an accepted write, to send it again if the server is restored from a backup. */
export const RESEND_WINDOW_MS = 14 * DAY_MS;

export const writeBatchSchema = z.object({
  sentAt: timeField,
  since: z.string().nullish(),
  /** Asks for a reply without `changes` where they would be long, as a whole copy is. */
  brief: z.boolean().optional(),
  /** An IANA name, for the times in messages. */
  timeZone: z.string().max(100).optional(),
  /** Writes that this server has accepted before. If it has forgotten any, nothing is applied. */
  answered: z.array(idField).max(LIMITS.writesPerRequest).optional(),
  // Each write is validated on its own, so that a bad one doesn't hold up the rest.
  writes: z
    .array(z.unknown())
    .max(LIMITS.writesPerRequest, `Send up to ${LIMITS.writesPerRequest} writes per request.`),
});
export type WriteBatch = z.infer<typeof writeBatchSchema>;

const writeResultSchema = z.object({
  clientId: z.string(),
  /** 200, or for a refusal 403, 404, 409 or 422. */
  status: z.number(),
  message: z.string().optional(),
  cause: causeSchema.optional().catch(undefined),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

export const writeReplySchema = z.object({
  results: z.array(writeResultSchema),
  /** Those of `answered` that a restore took away. They must be sent again first. */
  forgotten: z.array(z.string()).optional(),
  /** Comes with `forgotten`. Writes answered before this time are forgotten anyway, and need no resending. */
  remembersFrom: z.string().optional(),
  changes: changesSchema.optional(),
  /** The kinds of write that this server knows. */
  writeTypes: z.array(z.string()).default(FIRST_WRITE_TYPES),
});
export type WriteReply = z.infer<typeof writeReplySchema>;

/** Device clocks are wrong, but the gap between a tap and its sending is right. */
export function dateWrite({ tappedAt, firstDatedAt }: Stamp, sentAt: string, now: number): string {
  const waitedMs = firstDatedAt ? now - Date.parse(firstDatedAt) : Date.parse(sentAt) - Date.parse(tappedAt);
  return new Date(Math.max(0, now - Math.max(0, waitedMs))).toISOString();
}
