import { z } from 'zod';
import { textField } from '../common/fields';
import { partChangesSchema } from './bomPreview';

/** How many parts a sync added (or brought back), changed, and flagged as removed. */
export const syncResultSchema = z.object({ added: z.number(), changed: z.number(), removed: z.number() });
export type SyncResult = z.infer<typeof syncResultSchema>;

export const cadLinkSchema = z.object({
  id: z.string(),
  robotId: z.string(),
  kind: z.enum(['file', 'cloud']).catch('file'),
  name: z.string(),
  /** The three ids are null for an uploaded table. */
  documentId: z.string().nullable(),
  workspaceId: z.string().nullable(),
  elementId: z.string().nullable(),
  partCount: z.number(),
  lastSyncAt: z.string().nullable(),
  lastSyncStatus: z.enum(['ok', 'error', 'running']).catch('running'),
  lastSyncError: z.string().nullable(),
  lastSyncResult: syncResultSchema.nullable(),
  /** The first few of the parts that `lastSyncResult` counts. */
  lastSyncParts: partChangesSchema.nullable().default(null),
  /** Set when a cloud sync stopped to ask before removing this many parts, most of the link's. */
  wouldRemove: z.number().nullable().default(null),
  /** Set when a cloud link's first sync stopped to ask whether it replaces this other link. */
  matchesLinkId: z.string().nullable(),
});
export type CadLink = z.infer<typeof cadLinkSchema>;

/** The code of the refusal for a new link whose parts mostly match an existing link's. */
export const MATCHES_EXISTING_LINK = 'matches_existing_link';

/** The answer to that refusal, sent in the query. */
export const ifMatchingSchema = z.enum(['replace', 'add'], 'ifMatching must be replace or add.');
export type IfMatching = z.infer<typeof ifMatchingSchema>;

/** A tab of a cloud CAD document: in a workspace (w), a version (v) or a microversion (m). */
export interface CadAddress {
  host: string;
  documentId: string;
  wvmType: string;
  wvmId: string;
  elementId: string;
  configuration: string | null;
}

export const isOnshapeUrl = ({ protocol, host }: URL): boolean =>
  protocol === 'https:' && /^([a-z0-9-]+\.)+onshape\.com$/.test(host);

const TAB_PATH = /^\/documents\/([0-9a-f]{24})\/([wvm])\/([0-9a-f]{24})\/e\/([0-9a-f]{24})\/?$/;

/** The address in a link copied from the browser, or null if it isn't one. */
export function parseCadUrl(text: string): CadAddress | null {
  if (!z.url().safeParse(text).success) return null;
  const url = new URL(text);
  const [, documentId, wvmType, wvmId, elementId] = TAB_PATH.exec(url.pathname.toLowerCase()) ?? [];
  if (!isOnshapeUrl(url) || !documentId || !wvmType || !wvmId || !elementId) return null;
  const configuration = url.searchParams.get('configuration') || null;
  return { host: url.host, documentId, wvmType, wvmId, elementId, configuration };
}

const cadUrlField = (tab: string): z.ZodString =>
  textField('The link', 4000).refine(
    (text) => parseCadUrl(text) !== null,
    `Open the ${tab} in Onshape and copy the whole address, like https://cad.onshape.com/documents/…/w/…/e/….`,
  );

export const assemblyUrlSchema = z.object({ url: cadUrlField('assembly') });
export const drawingUrlSchema = z.object({ url: cadUrlField('drawing').nullable() });

const keyField = (label: string): z.ZodString =>
  textField(label).regex(/^[!-9;-~]*$/, `${label} has a space or a stray character. Copy it again.`);

export const cadKeySchema = z.object({
  accessKey: keyField('Access key'),
  secretKey: keyField('Secret key'),
});
export type CadKey = z.infer<typeof cadKeySchema>;

/** A free or education plan's calls in a year, and the counts at which media stops so that syncs never starve. */
export const CALL_BUDGET = { yearly: 2500, thumbnail: 1500, files: 2250 } as const;

/** Onshape answers no call past an account's allowance, so a count beyond it has run into a new year or a larger plan. */
export const callsTowardBudget = (calls: number): number => ((calls - 1) % CALL_BUDGET.yearly) + 1;

/** A team's standing with cloud CAD. The key itself never leaves the server. */
export const cadAccountSchema = z.object({ keySavedAt: z.string().nullable(), callsThisYear: z.number() });
export type CadAccount = z.infer<typeof cadAccountSchema>;
