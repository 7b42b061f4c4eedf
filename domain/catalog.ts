import { z } from 'zod';

/** `id` is the part's: a part has at most one link. */
export const catalogLinkSchema = z.object({
  id: z.string(),
  catalogItemId: z.string(),
  linkType: z.enum(['auto', 'manual']),
  confirmed: z.boolean(),
});
export type CatalogLink = z.infer<typeof catalogLinkSchema>;
