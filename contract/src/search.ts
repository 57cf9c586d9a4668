// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

/** Text as a search compares it: no case, accents or apostrophes. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ʼ]/g, '')
    .replace(/[æđðıłøœßþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Folds the items once, and returns a search that finds those holding every word typed, in any order. */
export function searchIn<Item>(items: Item[], textOf: (item: Item) => string): (query: string) => Item[] {
  const folded = items.map((item) => ({ item, text: foldForSearch(textOf(item)) }));
  return (query) => {
    const words = foldForSearch(query).split(/[\s,-]+/);
    return folded.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  };
}
