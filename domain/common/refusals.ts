import { z } from 'zod';

const paramsSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
type Params = z.infer<typeof paramsSchema>;

/** Why a write was refused. It holds people's ids and exact times, since names change and readers' zones differ. */
export const causeSchema = z.object({ code: z.string(), params: paramsSchema });
export type Cause = z.infer<typeof causeSchema>;

export type RefusalStatus = 403 | 404 | 409 | 422;

export interface WriteRefusal extends Cause {
  status: RefusalStatus;
}

/** Whoever a refusal is worded for. */
export interface Reader {
  nameOf: (userId: string | null) => string;
  timeZone?: string;
  /** They have just pressed a button on the part, so it needs no naming. */
  onTheSpot?: boolean;
}

const WORDINGS = new Map<string, (params: Params, reader: Reader) => string>();

/** Declares a refusal and its words. Codes are stored: keep each one, and only ever add to its parameters. */
export function defineRefusal<Given extends Params | void = void>(
  code: string,
  status: RefusalStatus,
  word: (params: Given, reader: Reader) => string,
): (params: Given) => WriteRefusal {
  WORDINGS.set(code, (params, reader) => word(params as Given, reader));
  return (params) => ({ status, code, params: params ?? {} });
}

/** False for a code from a newer server. */
export const canWord = ({ code }: Cause): boolean => WORDINGS.has(code);

export const wordRefusal = ({ code, params }: Cause, reader: Reader = { nameOf: () => 'someone' }): string =>
  WORDINGS.get(code)?.(params, reader) ?? 'The server turned this down.';
