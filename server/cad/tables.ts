import type { CadLink } from '@/domain/cadLinks';

export interface CadTables {
  cadLinks: CadLink & { teamId: string };
}
