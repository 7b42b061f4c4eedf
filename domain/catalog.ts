import { z } from 'zod';
import { idField, optionalTextField, textField, wholeNumberField } from './fields';

const MAX_PRICE_CENTS = 100_000_000;
const MAX_PACK_SIZE = 100_000;
const MAX_URL_LENGTH = 2000;

/** How many items a catalog search returns. */
export const CATALOG_PAGE = 50;

export const catalogItemSchema = z.object({
  id: z.string(),
  vendor: z.string(),
  /** Empty for vendors that use none. */
  sku: z.string(),
  name: z.string(),
  packSize: z.number(),
  /** For one pack, in US cents. Null when unknown. */
  priceCents: z.number().nullable(),
  priceYear: z.number().nullable(),
  url: z.string().nullable(),
  /** From the starter list, rather than the team's own. */
  builtIn: z.boolean(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

/** What is left out stays as the catalog has it. */
export const catalogEntrySchema = z.object({
  vendor: textField('Vendor'),
  sku: optionalTextField('SKU').default(''),
  name: textField('Item name'),
  packSize: wholeNumberField('Pack size', 1, MAX_PACK_SIZE).nullish(),
  priceCents: z
    .number('Write the price like 12.99.')
    .int('The price must be in whole cents.')
    .min(0, 'The price can’t be negative.')
    .max(MAX_PRICE_CENTS, 'The price can be up to $1,000,000.')
    .nullish(),
  priceYear: wholeNumberField('The price’s year', 1992, 2100).nullish(),
  url: optionalTextField('Link', MAX_URL_LENGTH)
    .regex(/^(https?:\/\/\S+)?$/i, 'The link must be a web address that starts with https://.')
    .nullish(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const catalogSearchSchema = z.object({ items: z.array(catalogItemSchema), total: z.number() });
export type CatalogSearch = z.infer<typeof catalogSearchSchema>;

export const catalogImportSchema = z.object({
  added: z.number(),
  updated: z.number(),
  unchanged: z.number(),
});
export type CatalogImport = z.infer<typeof catalogImportSchema>;

/** `id` is the part's: a part has at most one link. */
export const catalogLinkSchema = z.object({
  id: z.string(),
  catalogItemId: z.string(),
  linkType: z.enum(['auto', 'manual']),
  confirmed: z.boolean(),
});
export type CatalogLink = z.infer<typeof catalogLinkSchema>;

/** Naming the item that a part is already linked to confirms the match. */
export const linkChoiceSchema = z.object({ catalogItemId: idField });
