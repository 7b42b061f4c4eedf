import { z } from 'zod';
import { textField, wholeNumberField } from './fields';
import { roleSchema } from './roles';

export const FORMER_MEMBER = 'Former member';

export const newTeamSchema = z.object({
  name: textField('Team name'),
  number: wholeNumberField('Team number', 1, 99999),
});

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  number: z.number(),
  createdAt: z.string(),
  role: roleSchema,
  /** Never sent to members. */
  joinCode: z.string().optional(),
});
export type Team = z.infer<typeof teamSchema>;

/** A teammate as everyone on the team may see them. `id` is the user's. */
export const memberSchema = z.object({ id: z.string(), displayName: z.string(), role: roleSchema });
export type Member = z.infer<typeof memberSchema>;
