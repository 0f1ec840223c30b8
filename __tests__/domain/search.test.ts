import fc from 'fast-check';
import { buildSearchTokens, getQueryToken, matchesQuery } from '../../src/domain/search';

const MATCHES = [
  ["Kids' Bike", 'bike'],
  ['Kids’ Bike', "kids' bi"],
  ['Café table', 'CAFE'],
  ['儿童自行车', '自行车'],
  ['어린이자전거', '자전거'],
  ['Renée Dubois', 'ren'],
  ['Große Lampe', 'grosse'],
  ['Oak dining table', 'table oak'],
];

it.each(MATCHES)('matches %s with the query %s', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it.each(MATCHES)('indexes %s under the token of the query %s', (text, query) => {
  expect(buildSearchTokens(text)).toContain(getQueryToken(query));
});

it('does not match the middle of a word', () => {
  expect(matchesQuery('Motorbike', 'bike')).toBe(false);
});

it('requires every word of the query', () => {
  expect(matchesQuery('Oak table', 'oak chair')).toBe(false);
});

it('has no token for a query of punctuation', () => {
  expect(getQueryToken(' ?! ')).toBeNull();
});

it('finds any text through the index by its own words', () => {
  const isFoundBySelf = text => {
    const token = getQueryToken(text);
    return matchesQuery(text, text) && (token === null || buildSearchTokens(text).includes(token));
  };

  const result = fc.check(fc.property(fc.string({ unit: 'grapheme' }), isFoundBySelf), { seed: 1 });

  expect(result.counterexample).toBeNull();
});
