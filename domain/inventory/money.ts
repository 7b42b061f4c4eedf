const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatCents = (cents: number): string => dollars.format(cents / 100);

/** `cents` is null for a price that is left unknown. */
export type PriceReading = { cents: number | null } | { problem: string };

const UNKNOWN = /^(|[-–—?]+|n\/?a|tbd|unknown|none|null)$/i;
const CURRENCY = /^(us ?\$|usd|\$)|(usd|\$)$/gi;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Whole dollars, grouped in threes or not, then cents after a mark that isn't the grouping one. */
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2\d)[.,](\d{1,2})0*)?$/;

/** Reads "12.99", "$1,249.99" or "12,99". "1,249" could be two amounts, so it is a problem. */
export function readPrice(text: string): PriceReading {
  const amount = text.normalize('NFKC').trim().replace(CURRENCY, '').trim();
  if (UNKNOWN.test(amount)) return { cents: null };
  if (AMBIGUOUS.test(amount)) {
    const whole = amount.replace(/\D/, '');
    return {
      problem: `“${text}” could mean ${whole} dollars or ${amount.replace(',', '.')}. Write it with two decimals, like ${whole}.00.`,
    };
  }
  const [matched, whole = '', , cents = ''] = AMOUNT.exec(amount) ?? [];
  if (!matched) return { problem: `“${text}” is not a price in US dollars and cents. Write it like 12.99.` };
  return { cents: Number(whole.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0')) };
}
