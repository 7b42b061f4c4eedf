import type { Role } from '@/domain/roles';

export interface Position {
  version: number;
  tag: string;
}

/** The role is part of a cursor because another role sees another copy. */
export const formatCursor = ({ version, tag }: Position, role: Role): string => `${version}.${tag}.${role}`;

/** Null for a cursor that isn't ours, or was made for another role. */
export function parseCursor(cursor: string | null | undefined, role: Role): Position | null {
  const [, version, tag, madeFor] = /^(\d{1,9})\.([\w-]{1,16})\.(\w+)$/.exec(cursor ?? '') ?? [];
  return tag && madeFor === role ? { version: Number(version), tag } : null;
}
