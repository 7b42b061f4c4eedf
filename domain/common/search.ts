type Texts = readonly (string | null | undefined)[];

/** Texts made ready for `searchFor`. A long list keeps these, so that a keystroke folds only the search. */
export interface Searchable {
  folded: string;
}

export const searchable = (...texts: Texts): Searchable => ({ folded: fold(texts.join(' ')) });

/** A test for texts that together hold every word of the search, in any order, whatever its case or accents. */
export function searchFor(search: string): (...texts: Texts | [Searchable]) => boolean {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const [first] = texts;
    const { folded } = first && typeof first === 'object' ? first : searchable(...(texts as Texts));
    return words.every((word) => folded.includes(word));
  };
}

/** Drops case and accents. Phone keyboards type an inch mark as a curly quote. */
const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[“”″]/g, '"')
    .replace(/[‘’]/g, "'");
