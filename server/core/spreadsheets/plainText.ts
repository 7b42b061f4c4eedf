/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_LEFT_AS_TEXT = new RegExp(
  `^'*(?:${[
    /[=+\-@＝＋－＠]/,
    // 0012, 1.10, 12E3, and more digits than a number holds
    /(?:0\d+|\d*\.\d*0|\d+e\+?\d+|\d{12,})$/,
    // 10-32, 1/2, 3:1, 2027-01
    /(?:\d{1,2}|\d{4})[-/:]\d{1,2}(?:[-/:]\d{1,4})?$/,
    /(?:true|false)$/,
  ]
    .map(({ source }) => source)
    .join('|')})`,
  'i',
);

/** Puts an apostrophe before text that a spreadsheet wouldn't leave as text. */
export const guarded = (text: string): string => (NOT_LEFT_AS_TEXT.test(text) ? `'${text}` : text);

export const unguarded = (text: string): string =>
  text.startsWith("'") && NOT_LEFT_AS_TEXT.test(text) ? text.slice(1) : text;

/** Undoes a spreadsheet's scientific format (1.1E+00) and a keyboard's full-width digits. */
export function plainDigits(text: string): string {
  const narrow = text.normalize('NFKC');
  return /^\d(\.\d+)?e[+-]\d+$/i.test(narrow) ? String(Number(narrow)) : narrow;
}
