import { z } from 'zod';
import type { Lookup } from '../common/collections';
import { textField, wholeNumberField } from '../common/fields';
import { heldRoleSchema, roleSchema } from './roles';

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
  role: heldRoleSchema,
  /** Never sent to members. */
  joinCode: z.string().optional(),
});
export type Team = z.infer<typeof teamSchema>;

/** Enough of a team to name it and open it. */
export const teamLabelSchema = teamSchema.pick({ id: true, name: true, number: true });
export type TeamLabel = z.infer<typeof teamLabelSchema>;

/** A teammate as everyone on the team may see them. `id` is the user's. */
export const memberSchema = z.object({ id: z.string(), displayName: z.string(), role: heldRoleSchema });
export type Member = z.infer<typeof memberSchema>;

export const nameOf = (members: Pick<Lookup<Member>, 'get'>, userId: string | null): string =>
  members.get(userId ?? '')?.displayName ?? FORMER_MEMBER;

/** "Circuit Breakers (9999)" */
export const describeTeam = ({ name, number }: Pick<Team, 'name' | 'number'>): string =>
  `${name} (${number})`;

/** A pending request, as the person who sent it sees it. */
const ownJoinRequestSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  teamNumber: z.number(),
  status: z.literal('pending').catch('pending'),
  createdAt: z.string(),
});

export const myTeamsSchema = z.object({
  teams: z.array(teamSchema),
  joinRequests: z.array(ownJoinRequestSchema),
});
export type MyTeams = z.infer<typeof myTeamsSchema>;

// The lengths differ, so that no code can be of both kinds.
export const JOIN_CODE_LENGTH = 8;
export const INVITE_CODE_LENGTH = 12;

/** "ABCD-2345", for reading aloud. */
export const formatCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

export const joinSchema = z.object({
  code: z
    .string('Code is required.')
    .overwrite((typed) => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
    .min(1, 'Code is required.')
    .regex(
      new RegExp(`^([A-Z0-9]{${JOIN_CODE_LENGTH}}|[A-Z0-9]{${INVITE_CODE_LENGTH}})$`),
      `A join code has ${JOIN_CODE_LENGTH} letters and digits, and an invite has ${INVITE_CODE_LENGTH}.`,
    ),
});

export const joinResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('joined'), team: teamSchema }),
  z.object({ status: z.literal('pending'), joinRequest: ownJoinRequestSchema }),
]);
export type JoinResult = z.infer<typeof joinResultSchema>;

export const newInviteSchema = z.object({
  role: roleSchema,
  days: wholeNumberField('Days until it expires', 1, 30),
});

export const inviteSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  code: z.string(),
  role: heldRoleSchema,
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const roleChangeSchema = z.object({ role: roleSchema });

export const decisionSchema = z.object({
  status: z.enum(['approved', 'denied'], 'The status must be approved or denied.'),
});
export type Decision = z.infer<typeof decisionSchema>['status'];

/** Only its maker gets the code: anyone else could note it down, and use it once removed or demoted. */
const listedInviteSchema = inviteSchema.partial({ code: true }).extend({ makerName: z.string() });
export type ListedInvite = z.infer<typeof listedInviteSchema>;

const personSchema = z.object({ teamId: z.string(), displayName: z.string(), email: z.string() });

/** The team's people as mentors and admins see them. */
export const rosterSchema = z.object({
  joinCode: z.string(),
  members: z.array(personSchema.extend({ ...memberSchema.shape, joinedAt: z.string() })),
  joinRequests: z.array(personSchema.extend({ id: z.string(), userId: z.string(), createdAt: z.string() })),
  invites: z.array(listedInviteSchema),
});
export type Roster = z.infer<typeof rosterSchema>;
