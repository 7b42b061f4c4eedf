/** A test for texts that together hold every word of the search, in any order, whatever its case or accents. */
export function searchFor(search: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const searched = fold(texts.join(' '));
    return words.every((word) => searched.includes(word));
  };
}

/** Drops case and accents. Phone keyboards type an inch mark as a curly quote. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[“”″]/g, '"')
    .replace(/[‘’]/g, "'");
