import { z } from 'zod';

export const cadLinkSchema = z.object({
  id: z.string(),
  robotId: z.string(),
  name: z.string(),
  /** The three ids are null for an uploaded table. */
  documentId: z.string().nullable(),
  workspaceId: z.string().nullable(),
  elementId: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
  lastSyncStatus: z.enum(['ok', 'error', 'running']),
  lastSyncError: z.string().nullable(),
});
export type CadLink = z.infer<typeof cadLinkSchema>;
