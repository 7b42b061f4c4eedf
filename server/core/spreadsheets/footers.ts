const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

const SUM = anyOf('totals? sub-?totals? sum');
const SUMMED = anyOf(`
  all of number no unique parts? pieces? pcs items? count qty quantity costs? price amount weight mass
  estimated est order robot project bom usd with without incl including excl before after and tax shipping
`);
const CHARGE = anyOf(`
  shipping freight delivery postage handling s&h tax taxes vat gst hst duty duties customs tariffs?
  discounts? coupons? vouchers? budget contingency
`);
const OF_A_CHARGE = anyOf('and & sales import estimated est approx remaining costs? fees? charges? rate');

const FOOTER = new RegExp(
  [
    // "Grand total", "Intake subtotal", "Total pieces", "Total for the intake"
    `^(?:.+ )?(?:totals?|sub-?totals?)$`,
    `^(?:grand total|sub-?total) `,
    `^(?:(?:grand|sub|estimated|overall) )?${SUM}(?: ${SUMMED})*(?: for .+)?$`,
    // "Sales tax", "Shipping & handling"
    `^(?:${OF_A_CHARGE} )*${CHARGE}(?: (?:${CHARGE}|${OF_A_CHARGE}))*$`,
  ].join('|'),
);

/** Whether a cell labels a sum or a charge, as the rows under a list do. Remarks such as "(8%)" don't count. */
export function isFooterLabel(text: string): boolean {
  const words = text
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*\)/, '')
    .match(/[\p{L}&]+(-\p{L}+)*/gu);
  return FOOTER.test(words?.join(' ') ?? '');
}
