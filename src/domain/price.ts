export const MAX_PRICE_MINOR = 10_000_000;

// ISO 4217. `Intl` is not the source: its digits differ between OS versions, and prices are stored.
const ZERO_DIGIT_CURRENCIES = /BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const THREE_DIGIT_CURRENCIES = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;
/** In these, a period never groups thousands: "19.999" is a typo, not 19,999. */
const DECIMAL_POINT_CURRENCIES = /AED|AUD|CAD|CHF|CNY|GBP|HKD|INR|JPY|KRW|MXN|NZD|PHP|SGD|USD/;

/** "1,200", "1.200", "1 200", "1'200" or "1,20,000", with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2}\1|(?:\d{3}\1)*)\d{3}$/;

const formatters = new Map<string, Intl.NumberFormat>();

export function getMinorDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.test(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.test(currency) ? 3 : 2;
}

/** Cached, because creating a formatter is slow on Hermes and each card formats a price. */
function getFormatter(currency: string, digitCount: number): Intl.NumberFormat {
  const key = `${currency} ${digitCount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      // Hermes on Android has thrown on a maximum below the currency's default minimum.
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Returns major units, and the fraction digits to show: none for a whole amount. */
function getDisplayAmount(priceMinor: number, currency: string) {
  const minorDigitCount = getMinorDigitCount(currency);
  const amount = priceMinor / 10 ** minorDigitCount;
  return { amount, digitCount: Number.isInteger(amount) ? 0 : minorDigitCount };
}

/** Formats as "$85", "$19.99" or "¥3,000". */
export function formatPrice(priceMinor: number, currency: string): string {
  const { amount, digitCount } = getDisplayAmount(priceMinor, currency);
  return getFormatter(currency, digitCount).format(amount);
}

/** Hermes on iOS has no `NumberFormat.formatToParts`. */
export function getCurrencySymbol(currency: string): string {
  return formatPrice(0, currency).replace('0', '').trim();
}

/** Formats as "85" or "19.99", for a text field. */
export function formatPriceInput(priceMinor: number, currency: string): string {
  const { amount, digitCount } = getDisplayAmount(priceMinor, currency);
  return amount.toFixed(digitCount);
}

/** Also converts full-width digits and no-break spaces. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toUpperCase();
}

/** Removes the code ("CAD"), symbol ("CA$") or sign ("$") of `currency` from either end. */
function stripCurrency(text: string, currency: string): string {
  const symbol = normalizeText(getCurrencySymbol(currency));
  const normalized = normalizeText(text);
  for (const affix of [currency, symbol, symbol.replace(/[A-Z]/g, '')].filter(Boolean)) {
    if (normalized.startsWith(affix)) {
      return normalized.slice(affix.length).trim();
    }
    if (normalized.endsWith(affix)) {
      return normalized.slice(0, -affix.length).trim();
    }
  }
  return normalized;
}

/** Splits off a final separator and the digits after it, if `digitCount` has room for them. */
function splitAmount(amount: string, digitCount: number) {
  const [, integer = '', separator = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const hasFraction = separator && fraction.length <= digitCount && !integer.includes(separator);
  return hasFraction ? { integer, fraction } : { integer: amount, fraction: '' };
}

/** Returns minor units of any size, or null if `amount` is not an unsigned number. */
function parseAmount(amount: string, currency: string): number | null {
  const digitCount = getMinorDigitCount(currency);
  const { integer, fraction } = splitAmount(amount, digitCount);
  const allowsGrouping = !(integer.includes('.') && DECIMAL_POINT_CURRENCIES.test(currency));
  const isInteger =
    /^\d*$/.test(integer) || (allowsGrouping && GROUPED_INTEGER_PATTERN.test(integer));
  if (!isInteger || integer + fraction === '') {
    return null;
  }
  return Number(integer.replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
}

/** Returns minor units, or null unless `text` is a price from 0 to `MAX_PRICE_MINOR`. */
export function parsePrice(text: string, currency: string): number | null {
  const priceMinor = parseAmount(stripCurrency(text, currency), currency);
  return priceMinor !== null && priceMinor <= MAX_PRICE_MINOR ? priceMinor : null;
}

/** Says why `parsePrice` refuses `text`. Returns null if it does not. */
export function getPriceError(text: string, currency: string): string | null {
  const amount = stripCurrency(text, currency);
  const digitCount = getMinorDigitCount(currency);
  if (parsePrice(text, currency) !== null) {
    return null;
  }
  if (amount === '') {
    return 'Enter a price, or choose Free.';
  }
  if (/^[-−–]/.test(amount)) {
    return "A price can't be negative.";
  }
  if (parseAmount(amount, currency) !== null) {
    return `The highest price is ${formatPrice(MAX_PRICE_MINOR, currency)}.`;
  }
  if (/^\d*[.,]\d+$/.test(amount)) {
    return digitCount === 0 ? 'Use a whole number.' : `Use up to ${digitCount} decimal places.`;
  }
  return 'Enter the price as a number, such as 25.';
}
