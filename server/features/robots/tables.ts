import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
    robots: {
      id: string;
      teamId: string;
      name: string;
      season: number;
      active: Flag;
      createdAt: string;
      /** Set while a deleted robot's rows are being cleared away. */
      deletedAt: string | null;
    };
    subsystems: { id: string; teamId: string; robotId: string; name: string; cadElementId: string | null };
  }
}
