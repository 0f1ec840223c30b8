import fc from 'fast-check';
import { createContactMask } from '../../functions/src/accountDeletion/contactMask';

const USER = { displayName: 'María García', email: 'm.g+1@example.com', phone: '+12025550143' };

function maskText(text, overrides = {}) {
  return createContactMask({ ...USER, ...overrides }, 'US')(text);
}

it.each([
  'María García',
  'MARÍA GARCÍA',
  'M.G+1@example.com',
  '+12025550143',
  '(202) 555-0143',
  '202.555.0143',
])('masks %j', detail => {
  expect(maskText(`Ask ${detail}, thanks`)).toBe(`Ask ${'•'.repeat(detail.length)}, thanks`);
});

it("keeps someone else's phone", () => {
  expect(maskText('Call 202-555-0100')).toBe('Call 202-555-0100');
});

it('keeps a one-word name that is in lowercase or part of a word', () => {
  const text = 'Will says William will come';

  expect(maskText(text, { displayName: 'Will' })).toBe('•••• says William will come');
});

it('masks a name in a script without spaces', () => {
  expect(maskText('请联系李伟谢谢', { displayName: '李伟' })).toBe('请联系••谢谢');
});

it('preserves the length of any text, for any name', () => {
  const text = fc.string({ unit: 'grapheme' });
  const name = fc.string({ unit: 'grapheme', minLength: 2 });
  const property = fc.property(text, name, (prefix, displayName) => {
    const original = `${prefix} ${displayName} ${USER.phone}`;
    return maskText(original, { displayName }).length === original.length;
  });

  fc.assert(property, { seed: 1 });
});
