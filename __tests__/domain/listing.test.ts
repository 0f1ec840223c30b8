import { buildListingContent, isListingActive } from '../../src/domain/listing';

it.each([
  [false, true],
  [true, false],
])('an open listing with hidden=%s has isListingActive=%s', (hidden, expected) => {
  expect(isListingActive({ status: 'open', hidden })).toBe(expected);
});

it('drops a typed trade wish from a sale', () => {
  const input = { type: 'sell', price: '85', tradeWish: 'A kettle' };

  expect(buildListingContent(input, 'USD', []).tradeWish).toBeNull();
});
