import { RELEASE } from '@/domain/common/release';
import type { Role } from '@/domain/teams/roles';

export interface Position {
  version: number;
  tag: string;
}

/** Another role sees another copy, and another release may have changed records without a commit. */
export const formatCursor = ({ version, tag }: Position, role: Role): string =>
  `${version}.${tag}.${role}.${RELEASE}`;

/** Null for a cursor that isn't ours, or was made for another role or release. */
export function parseCursor(cursor: string | null | undefined, role: Role): Position | null {
  const [, version, tag, madeFor] = /^(\d{1,9})\.([\w-]{1,16})\.(.+)$/.exec(cursor ?? '') ?? [];
  return tag && madeFor === `${role}.${RELEASE}` ? { version: Number(version), tag } : null;
}
