import { z } from 'zod';

/** In order of rank. */
export const ROLES_BY_RANK = ['member', 'mentor', 'admin'] as const;
export const roleSchema = z.enum(ROLES_BY_RANK, 'The role must be member, mentor or admin.');
export type Role = z.infer<typeof roleSchema>;

/** In a reply. A role that this app doesn't know gets the fewest buttons. */
export const heldRoleSchema = roleSchema.catch('member');

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', mentor: 'Mentor', admin: 'Admin' };

/** A person as the rules see them. */
export interface Viewer {
  userId: string;
  role: Role;
}

export const ranksAtLeast = (role: Role, needed: Role): boolean =>
  ROLES_BY_RANK.indexOf(role) >= ROLES_BY_RANK.indexOf(needed);

/** Mentors and admins edit everything. */
export const isManager = (role: Role): boolean => ranksAtLeast(role, 'mentor');

/** The roles that someone may invite or remove: any for an admin, members for a mentor. */
export function rolesManagedBy(role: Role): readonly Role[] {
  if (role === 'admin') return ROLES_BY_RANK;
  return isManager(role) ? ['member'] : [];
}
