/** "(100-Pack)", "- 4 Pack", "2PK", "(Set of 2)", "QTY 10 -" and a SKU's "-PK4". "QTY 10 FT" is a length. */
const PACK_WORDINGS = [
  /\(?(?<![\w./])(\d{1,5})[- ]?(?:pack|pk)\b\)?/i,
  /\(?\b(?:pack|set|bag|box) of (\d{1,5})\b\)?/i,
  /\bqty:? ?(\d{1,5})\b(?! ?(?:ft|feet|foot)\b)(?::| -)?/i,
  /-pk(\d{1,5})$/i,
];

/** The pack size that a listing's name or SKU states. */
export function statedPackSize(...texts: string[]): number | undefined {
  const sizes = texts.flatMap((text) => PACK_WORDINGS.map((wording) => Number(wording.exec(text)?.[1])));
  return sizes.find((size) => size > 0);
}

/** A listing's name without its pack size, because stock is counted in pieces. */
export function pieceName(listing: string): string {
  const bare = PACK_WORDINGS.reduce((name, wording) => name.replace(wording, ' '), listing);
  return bare.replace(/\s+/g, ' ').replace(/^[ -]+|[ -]+$/g, '') || listing;
}

export const packsFor = (pieces: number, packSize: number): number => Math.ceil(pieces / packSize);
