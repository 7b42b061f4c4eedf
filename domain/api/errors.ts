import { z } from 'zod';

/** `field` names the input at fault, so that a form can show the message beside it. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

// The app acts on these two codes, so a bare 401 or 404 from a Wi-Fi login page can't be mistaken for them.
export const SIGNED_OUT = 'signed_out';
export const TEAM_NOT_FOUND = 'team_not_found';
