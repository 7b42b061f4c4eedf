import { z } from 'zod';
import type { Lookup } from '../common/collections';
import { idField, textField, wholeNumberField } from '../common/fields';
import { heldRoleSchema, roleSchema } from './roles';

export const FORMER_MEMBER = 'Former member';

export const newTeamSchema = z.object({
  name: textField('Team name'),
  number: wholeNumberField('Team number', 1, 99999),
});

/** Counting the teams that an account has asked to join. */
export const TEAMS_PER_ACCOUNT = 20;

export const teamEditSchema = newTeamSchema.partial().extend({
  /** The values that the editor saw. The edit is refused if one that it changes is no longer that. */
  expected: z.object({ name: z.string(), number: z.number() }).partial().optional(),
});
export type TeamEdit = z.infer<typeof teamEditSchema>;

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

const namedSchema = z.object({ id: z.string(), displayName: z.string() });

/** A teammate as everyone on the team may see them. `id` is the user's. */
export const memberSchema = namedSchema.extend({
  role: heldRoleSchema,
  /**
   * Those who have left the team, on each admin's record, since a team always has one. Apps from 0.1.0 would
   * list them as teammates if they were records of their own, and can't take another collection.
   */
  formerMembers: z.array(namedSchema).optional(),
});
export type Member = z.infer<typeof memberSchema>;

/** Someone who has left the team keeps their name. Only a deleted account loses it. */
export function nameOf(members: Lookup<Member>, userId: string | null): string {
  if (!userId) return FORMER_MEMBER;
  const person =
    members.get(userId) ??
    [...members.values()].flatMap(({ formerMembers = [] }) => formerMembers).find(({ id }) => id === userId);
  return person?.displayName ?? FORMER_MEMBER;
}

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

/** Where a join code or an invite opens in the web app. */
export const joinPath = (code: string): string => `/app/join?code=${code}`;

/** The address that the caller reaches the server at, for building a link where `PUBLIC_URL` isn't set. */
export const linkOriginSchema = z.object({
  origin: z
    .url({ protocol: /^https?$/ })
    .max(200)
    .optional(),
});

/** `qrCode` is a PNG of the link, as a `data:` URL. */
export const scannableLinkSchema = z.object({ url: z.string(), qrCode: z.string() });
export type ScannableLink = z.infer<typeof scannableLinkSchema>;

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

export const roleChangeSchema = z.object({
  role: roleSchema,
  /** The role that the admin saw. The change is refused if it is no longer that. */
  expected: z.object({ role: roleSchema }).optional(),
});

export const decisionSchema = z.object({
  status: z.enum(['approved', 'denied'], 'The status must be approved or denied.'),
});
export type Decision = z.infer<typeof decisionSchema>['status'];

const DECIDED_AT_ONCE = 500;

export const decisionsSchema = decisionSchema.extend({
  requestIds: z
    .array(idField)
    .min(1, 'Choose at least one person.')
    .max(DECIDED_AT_ONCE, `Up to ${DECIDED_AT_ONCE} requests can be decided at once.`),
});

/** Only its maker gets the code: anyone else could note it down, and use it once removed or demoted. */
const listedInviteSchema = inviteSchema.partial({ code: true }).extend({ makerName: z.string() });
export type ListedInvite = z.infer<typeof listedInviteSchema>;

const personSchema = z.object({ teamId: z.string(), displayName: z.string(), email: z.string() });

/** The team's people as mentors and admins see them. */
export const rosterSchema = z.object({
  joinCode: z.string(),
  members: z.array(personSchema.extend({ id: z.string(), role: heldRoleSchema, joinedAt: z.string() })),
  joinRequests: z.array(personSchema.extend({ id: z.string(), userId: z.string(), createdAt: z.string() })),
  invites: z.array(listedInviteSchema),
});
export type Roster = z.infer<typeof rosterSchema>;
