import { z } from 'zod';
import { idField, optionalTextField, textField, wholeNumberField } from '../common/fields';
import { readPrice } from './money';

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

/** The code of the 409 that `onlyIfNew` gives. Its message says what saving would replace. */
export const ALREADY_LISTED = 'already_listed';

/** What is left out stays, and null clears a price or link. `expected` is what the author saw. */
export const catalogEditSchema = catalogEntrySchema
  .extend({ sku: catalogEntrySchema.shape.sku.unwrap() })
  .partial()
  .extend({ expected: catalogItemSchema.omit({ id: true, builtIn: true }).partial().optional() });
export type CatalogEdit = z.infer<typeof catalogEditSchema>;

const isBlank = (text: string): boolean => /^(n\/a|none|null|[-–—]*)$/i.test(text);
const typedText = z
  .string()
  .trim()
  .transform((text) => (isBlank(text) ? '' : text));

/** "10" or "10.0". "1.000" could be one or a thousand. */
const typedWholeNumber = typedText
  .pipe(
    z
      .string()
      .regex(/^(\d+([.,]0{1,2})?)?$/, 'Write a whole number in plain digits, with no separators or units.'),
  )
  .transform((text) => (text ? parseInt(text, 10) : null));

const typedPrice = z.string().transform((text, context) => {
  const price = readPrice(text);
  if ('cents' in price) return price.cents;
  context.addIssue(price.problem);
  return z.NEVER;
});

const entryFields = catalogEntrySchema.shape;

/** An entry as a person writes it, in the form or in a file's row: all text, with the price in dollars. */
export const typedEntrySchema = catalogEntrySchema.extend({
  sku: typedText.pipe(entryFields.sku.unwrap()),
  packSize: typedWholeNumber.pipe(entryFields.packSize.unwrap()),
  priceCents: typedPrice.pipe(entryFields.priceCents.unwrap()),
  priceYear: typedWholeNumber.pipe(entryFields.priceYear.unwrap()),
  url: typedText
    .transform((url): string | null => url.replace(/^www\./i, 'https://$&'))
    .pipe(entryFields.url.unwrap()),
});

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
  linkType: z.enum(['auto', 'manual']).catch('manual'),
  confirmed: z.boolean(),
});
export type CatalogLink = z.infer<typeof catalogLinkSchema>;

/** The part is a different thing from what it was matched to, so the stock of that stays where it is. */
const leaveStock = z.boolean().optional();

/** Naming the item that a part is already linked to confirms the match. */
export const linkChoiceSchema = z.object({ catalogItemId: idField, leaveStock });

export const itemChoiceSchema = z.object({ inventoryItemId: idField, leaveStock });
