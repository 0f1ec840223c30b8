import { readdirSync } from 'node:fs';
import {
  castRow,
  defineDocument,
  defineRequiredText,
  field,
  idSchema,
} from '../../src/domain/schema';

const KEYS = { id: 'row', complexId: 'complex' };

describe('castRow', () => {
  it('fills in a field that an older document lacks', () => {
    const schema = defineDocument({ isPinned: field.flag });

    expect(castRow(schema, KEYS)).toEqual({ ...KEYS, isPinned: false });
  });

  it('drops an unknown field', () => {
    expect(castRow(defineDocument({}), { ...KEYS, extra: 1 })).toEqual(KEYS);
  });

  it.each([
    ['a missing text', field.text, undefined],
    ['a pending time', field.time, null],
    ['a time that is not a number', field.time, 'yesterday'],
    ['an object in a list of texts', field.textList, [{}]],
    ['a value outside the choices', field.oneOf(['open']), 'archived'],
    ['a text outside the pattern', field.matching(/^[A-Z]{3}$/), 'dollars'],
  ])('returns null for %s', (_description, fieldSchema, value) => {
    expect(castRow(defineDocument({ value: fieldSchema }), { ...KEYS, value })).toBeNull();
  });

  it.each([null, undefined, 'text', []])('returns null for the row %p', row => {
    expect(castRow(defineDocument({}), row)).toBeNull();
  });
});

describe('the document schemas', () => {
  const documentSchemas = readdirSync('src/domain')
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => Object.entries(require(`../../src/domain/${fileName}`)))
    .filter(([, exported]) => exported?.fields?.id);

  function listSkippedChecks({ tests, oneOf, fields = {}, innerType }) {
    const children = [...Object.values(fields), ...(innerType ? [innerType] : [])];
    return [...tests, ...oneOf, ...children.flatMap(listSkippedChecks)];
  }

  it.each(documentSchemas)('%s has no check that castRow would skip', (_name, schema) => {
    expect(listSkippedChecks(schema.describe())).toEqual([]);
  });
});

describe('defineRequiredText', () => {
  const schema = defineRequiredText('Enter a title.', 80, 3);

  it('accepts text of exactly the minimum length', () => {
    expect(schema.validateSync('Bed')).toBe('Bed');
  });

  it('refuses text that is under the minimum length once trimmed', () => {
    expect(() => schema.validateSync(' TV ')).toThrow('Use at least 3 characters.');
  });
});

it('refuses an id that contains a path separator', () => {
  expect(idSchema.isValidSync('post/replies/reply')).toBe(false);
});
