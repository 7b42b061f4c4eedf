import type { MachineType } from '@/domain/parts/machines';

declare module '@/server/core/db/tables' {
  interface Tables {
    machines: {
      id: string;
      teamId: string;
      name: string;
      type: MachineType;
      /** A deleted machine's row stays, so that history can still name it. */
      removedAt: string | null;
    };
  }
}
