import { buildSearchTokens, getQueryToken } from './search';

const STEM_LENGTH = 3;

/** A search pauses after it has read this many listings that it does not show. */
export const MAX_SKIPPED_LISTING_COUNT = 100;

/** Returns the distinct three-letter word prefixes, in the order of their words. */
function getStems(text: string): string[] {
  return buildSearchTokens(text).filter(token => Array.from(token).length === STEM_LENGTH);
}

function buildPairToken(firstStem: string, secondStem: string): string {
  return [firstStem, secondStem].sort().join(' ');
}

/**
 * Adds a token for each pair of words to the word prefixes. A query has one `array-contains`
 * filter, so without pairs "red chair" would read every chair to find the red one.
 */
export function buildListingTokens(title: string): string[] {
  const stems = getStems(title);
  const pairTokens = stems.flatMap((stem, index) =>
    stems.slice(index + 1).map(laterStem => buildPairToken(stem, laterStem)),
  );
  return [...buildSearchTokens(title), ...pairTokens];
}

/** Returns a token that every title matching `query` has; null if `query` has no word. */
export function getListingQueryToken(query: string): string | null {
  const [firstStem, secondStem] = getStems(query);
  return firstStem && secondStem ? buildPairToken(firstStem, secondStem) : getQueryToken(query);
}
