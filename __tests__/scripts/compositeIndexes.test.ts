import { findMissingIndexes } from '../../scripts/lib/compositeIndexes';

/** A leading "-" marks a descending field. */
function buildIndex(...fieldNames) {
  const fields = fieldNames.map(name => ({
    fieldPath: name.replace('-', ''),
    order: name.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  }));
  return { collectionGroup: 'posts', fields };
}

it.each([
  ['an undeclared sort', ['complexId', 'createdAt'], ['complexId', 'sort']],
  ['a sort in the other direction', ['complexId', 'createdAt'], ['complexId', '-createdAt']],
  ['sort fields in another order', ['-pinned', '-createdAt'], ['-createdAt', '-pinned']],
  ['an extra filter', ['complexId', 'hidden', '-createdAt'], ['complexId', '-createdAt']],
])('reports %s', (_description, usedFields, declaredFields) => {
  const used = [buildIndex(...usedFields)];

  expect(findMissingIndexes(used, [buildIndex(...declaredFields)])).toEqual(used);
});

it('accepts equality filters in another order', () => {
  const used = buildIndex('complexId', 'read', '-createdAt');

  expect(findMissingIndexes([used], [buildIndex('read', 'complexId', '-createdAt')])).toEqual([]);
});

it('needs no index for equality filters alone', () => {
  expect(findMissingIndexes([buildIndex('complexId', 'userId')], [])).toEqual([]);
});
