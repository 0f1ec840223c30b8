import fc from 'fast-check';
import { formatPhoneNumber, parsePhoneNumber } from '../../src/domain/phoneNumber';

it.each(['+1 (202) 555-0143', '202.555.0143', ' 2025550143 ', '1-202-555-0143'])(
  'parses %s in a US complex',
  text => {
    expect(parsePhoneNumber(text, 'US')).toBe('+12025550143');
  },
);

it('keeps the country of an international number', () => {
  expect(parsePhoneNumber('+44 20 7946 0958', 'US')).toBe('+442079460958');
});

it.each(['', 'abc', '555-0143'])('rejects "%s"', text => {
  expect(parsePhoneNumber(text, 'US')).toBeNull();
});

it('parses a formatted number back to itself', () => {
  const phoneNumbers = fc.integer({ min: 2_000_000, max: 9_999_999 }).map(line => `+1202${line}`);
  const countryCodes = fc.constantFrom('US', 'DE', 'KR');

  fc.assert(
    fc.property(phoneNumbers, countryCodes, (e164, countryCode) => {
      expect(parsePhoneNumber(formatPhoneNumber(e164, countryCode), countryCode)).toBe(e164);
    }),
    { seed: 1 },
  );
});
