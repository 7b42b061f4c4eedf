import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
    robots: { id: string; teamId: string; name: string; season: number; active: Flag; createdAt: string };
    subsystems: { id: string; teamId: string; robotId: string; name: string; cadElementId: string | null };
  }
}
