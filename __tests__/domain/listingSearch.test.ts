import fc from 'fast-check';
import { buildListingTokens, getListingQueryToken } from '../../src/domain/listingSearch';
import { matchesQuery } from '../../src/domain/search';

function isIndexedFor(title, query) {
  return buildListingTokens(title).includes(getListingQueryToken(query));
}

it.each([
  ['bike', "Kids' Bike"],
  ['CAFE', 'Café table'],
  ['自行车', '儿童自行车'],
  ['chair red', 'Red oak chair'],
  ['tv sta', 'Stand for two TVs'],
])('finds %j in %j', (query, title) => {
  expect(isIndexedFor(title, query) && matchesQuery(title, query)).toBe(true);
});

it('does not index a title for a query that shares only one of its two words', () => {
  expect(isIndexedFor('Blue chair', 'red chair')).toBe(false);
});

it('has no token for a query without a word', () => {
  expect(getListingQueryToken(' ?! ')).toBeNull();
});

it('indexes a title for prefixes of any of its words, in any order', () => {
  const anyWord = fc.string({ unit: fc.constantFrom(...'abcé1自行'), minLength: 1, maxLength: 18 });
  const anyCase = fc
    .array(anyWord, { minLength: 1, maxLength: 6 })
    .chain(words => fc.tuple(fc.constant(words), fc.shuffledSubarray(words, { minLength: 1 })));
  const anyLength = fc.integer({ min: 1, max: 18 });
  const property = fc.property(anyCase, anyLength, ([words, queryWords], prefixLength) =>
    isIndexedFor(words.join(' '), queryWords.map(word => word.slice(0, prefixLength)).join(' ')),
  );
  fc.assert(property, { seed: 4 });
});
