import { z } from 'zod';
import { classificationSchema } from '../parts/parts';
import { bomReadingSchema } from './bomFile';

/** One difference in a part, in words. */
const fieldChangeSchema = z.object({
  field: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const namedPartSchema = z.object({ name: z.string(), partNumber: z.string(), quantity: z.number() });
export type NamedPart = z.infer<typeof namedPartSchema>;

/** The parts that a sync adds (or brings back), changes, and flags as removed. */
export const partChangesSchema = z.object({
  added: z.array(namedPartSchema),
  changed: z.array(namedPartSchema.extend({ changes: z.array(fieldChangeSchema) })),
  removed: z.array(namedPartSchema),
});
export type PartChanges = z.infer<typeof partChangesSchema>;

/** What an import would do. */
export const bomPreviewSchema = bomReadingSchema.extend({
  /** `index` is the part's place in the BOM, by which it can be paired. */
  added: z.array(namedPartSchema.extend({ index: z.number() })),
  changed: partChangesSchema.shape.changed,
  /** `likelyIndex` is the added part that this one probably became. */
  removed: z.array(
    namedPartSchema.extend({ id: z.string(), hasWork: z.boolean(), likelyIndex: z.number().nullable() }),
  ),
  totals: z.array(
    z.object({ classification: classificationSchema.catch('custom'), parts: z.number(), pieces: z.number() }),
  ),
  /** The link whose BOM this one would replace, or null for a new link. */
  replaces: z.object({ name: z.string(), partCount: z.number() }).nullable(),
  /** Set when a new BOM mostly matches a link, so that importing needs `ifMatching`. Unanswered, it shows the likelier answer. */
  match: z.object({ name: z.string(), message: z.string() }).nullable(),
});
export type BomPreview = z.infer<typeof bomPreviewSchema>;

/** A sync that takes most of a link's parts is more likely a wrong source than a redesign. */
export const isMostOf = (removed: number, partCount: number): boolean => removed > partCount / 2;

/** For each removed part's id, the index of the added part that it became. */
export type Pairs = Record<string, number>;

/** They travel in the address, which proxies limit. */
export const MOST_PAIRS = 150;

export const pairsAsText = (pairs: Pairs): string | undefined =>
  Object.entries(pairs)
    .map(([id, index]) => `${id}:${index}`)
    .join() || undefined;

export const pairsField = z
  .string()
  .regex(
    new RegExp(`^[\\w-]+:\\d+(,[\\w-]+:\\d+){0,${MOST_PAIRS - 1}}$`),
    `pairs must be up to ${MOST_PAIRS} of ID:INDEX, with commas between.`,
  )
  .transform((text): Pairs =>
    Object.fromEntries(
      text
        .split(',')
        .map((pair) => pair.split(':'))
        .map(([id, index]) => [id, Number(index)]),
    ),
  );

/** The preview with each pair as one changed part, as the import will have it. */
export function withPairs(preview: BomPreview, pairs: Pairs): BomPreview {
  const taken = new Set(Object.values(pairs));
  const renamed = preview.removed.flatMap((old) => {
    const part = old.id in pairs && preview.added.find(({ index }) => index === pairs[old.id]);
    return part ? { ...part, changes: [{ field: 'Name', from: old.name, to: part.name }] } : [];
  });
  return {
    ...preview,
    added: preview.added.filter(({ index }) => !taken.has(index)),
    changed: [...renamed, ...preview.changed],
    removed: preview.removed.filter(({ id }) => !(id in pairs)),
  };
}

/** The answer to its `match` that a preview shows the result of. */
export const answerShownIn = ({ replaces }: BomPreview): 'replace' | 'add' => (replaces ? 'replace' : 'add');
