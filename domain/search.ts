/** A test for texts that together hold every word of the search, in any order and letter case. */
export function searchFor(search: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const searched = fold(texts.join(' '));
    return words.every((word) => searched.includes(word));
  };
}

/** Phone keyboards type an inch mark as a curly quote. */
const fold = (text: string): string => text.toLowerCase().replace(/[“”″]/g, '"').replace(/[‘’]/g, "'");
