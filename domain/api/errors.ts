import { z } from 'zod';

/** `field` names the input at fault, so that a form can show the message beside it. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** What a program needs to act on the refusal. Its shape goes with the `code`. */
  details: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

// The app acts on these two codes, so a bare 401 or 404 from a Wi-Fi login page can't be mistaken for them.
export const SIGNED_OUT = 'signed_out';
export const TEAM_NOT_FOUND = 'team_not_found';

/** Nothing is wrong with the request: it can be sent again once the server has room. */
export const DISK_FULL = 'disk_full';

/** The message of the 404 for an address that the server has no route for, as when it is older than the app. */
export const NO_SUCH_CALL = 'There is nothing at this address.';

/** On every reply, and on the app's requests: the sender's release. */
export const RELEASE_HEADER = 'robot-parts-release';
