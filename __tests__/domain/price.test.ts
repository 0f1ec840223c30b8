import fc from 'fast-check';
import {
  formatPrice,
  formatPriceInput,
  getPriceError,
  MAX_PRICE_MINOR,
  parsePrice,
} from '../../src/domain/price';

const SEEDED = { seed: 4 };
const anyPrice = fc.integer({ min: 0, max: MAX_PRICE_MINOR });
const anyCurrency = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'CAD', 'CHF', 'INR', 'XOF', 'XCG');

describe('parsePrice', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['$19.99', 'USD', 1999],
    [' 19.99 ', 'USD', 1999],
    ['19.99 usd', 'USD', 1999],
    ['19,99', 'USD', 1999],
    ['1.1', 'USD', 110],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['0', 'USD', 0],
    ['1,200', 'USD', 120000],
    ['1,200.50', 'USD', 120050],
    ['100000', 'USD', MAX_PRICE_MINOR],
    ['$5', 'CAD', 500],
    ['12,50', 'EUR', 1250],
    ['1.200', 'EUR', 120000],
    ['1.200,50', 'EUR', 120050],
    ['1 200,50 €', 'EUR', 120050],
    ['1,00,000', 'INR', MAX_PRICE_MINOR],
    ['3000', 'JPY', 3000],
    ['￥３，０００', 'JPY', 3000],
    ['1.250', 'KWD', 1250],
  ])('reads %j in %s as %i', (text, currency, expected) => {
    expect(parsePrice(text, currency)).toBe(expected);
  });

  it.each(['', '.', 'abc', '-5', '1e3', '€5', '19.999', '1,2,3', '1,200,50', '100000.01'])(
    'refuses %j in USD',
    text => {
      expect(parsePrice(text, 'USD')).toBeNull();
    },
  );

  it('reads back every displayed price', () => {
    const property = fc.property(anyPrice, anyCurrency, (priceMinor, currency) => {
      expect(parsePrice(formatPrice(priceMinor, currency), currency)).toBe(priceMinor);
    });
    fc.assert(property, SEEDED);
  });

  it('reads back every price that fills the edit form', () => {
    const property = fc.property(anyPrice, anyCurrency, (priceMinor, currency) => {
      expect(parsePrice(formatPriceInput(priceMinor, currency), currency)).toBe(priceMinor);
    });
    fc.assert(property, SEEDED);
  });

  it('returns null or an integer within the limits for any text', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...'0123456789.,- $e') });
    const property = fc.property(anyText, anyCurrency, (text, currency) => {
      const priceMinor = parsePrice(text, currency) ?? 0;
      return Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= MAX_PRICE_MINOR;
    });
    fc.assert(property, SEEDED);
  });
});

describe('getPriceError', () => {
  it.each([
    [' ', 'USD', 'Enter a price, or choose Free.'],
    ['abc', 'USD', 'Enter the price as a number, such as 25.'],
    ['-5', 'USD', "A price can't be negative."],
    ['100000.01', 'USD', 'The highest price is $100,000.'],
    ['19.999', 'USD', 'Use up to 2 decimal places.'],
    ['30.5', 'JPY', 'Use a whole number.'],
    ['19.99', 'USD', null],
  ])('answers %j in %s with %j', (text, currency, expected) => {
    expect(getPriceError(text, currency)).toBe(expected);
  });
});

describe('formatPriceInput', () => {
  it.each([
    [8500, 'USD', '85'],
    [120050, 'EUR', '1200.50'],
    // The symbol, "Cg.", has a period of its own.
    [8500, 'XCG', '85'],
  ])('fills the field for %i in %s with %s', (priceMinor, currency, expected) => {
    expect(formatPriceInput(priceMinor, currency)).toBe(expected);
  });
});

describe('formatPrice', () => {
  it.each([
    [8500, 'USD', '$85'],
    [1990, 'USD', '$19.90'],
    [120050, 'EUR', '€1,200.50'],
    [3000, 'JPY', '¥3,000'],
  ])('shows %i in %s as %s', (priceMinor, currency, expected) => {
    expect(formatPrice(priceMinor, currency)).toBe(expected);
  });
});
