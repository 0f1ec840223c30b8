const MAX_TOKEN_LENGTH = 15;
// Kana, CJK ideographs and Hangul syllables: scripts that are searched inside words.
const CJK_RANGES = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const CJK_RUN_PATTERN = new RegExp(`[${CJK_RANGES}]+`, 'g');
// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Removes case, accents and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøđłıς]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(CJK_RUN_PATTERN, ' $& ')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function buildWordTokens(word: string): string[] {
  const characters = Array.from(word);
  if (CJK_PATTERN.test(word)) {
    return characters.flatMap((character, index) => [character, word.slice(index, index + 2)]);
  }
  return characters
    .slice(0, MAX_TOKEN_LENGTH)
    .map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns every word prefix, and the unigrams and bigrams of CJK text. */
export function buildSearchTokens(text: string): string[] {
  return [...new Set(splitWords(text).flatMap(buildWordTokens))];
}

/** Returns the longest token of `query`, for one `array-contains` filter; null if it has none. */
export function getQueryToken(query: string): string | null {
  const tokens = buildSearchTokens(query).sort((first, second) => second.length - first.length);
  return tokens[0] ?? null;
}

export function matchesQuery(text: string, query: string): boolean {
  const words = splitWords(text);
  return splitWords(query).every(term =>
    words.some(word => (CJK_PATTERN.test(term) ? word.includes(term) : word.startsWith(term))),
  );
}
