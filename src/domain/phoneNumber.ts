import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { string } from 'yup';

/** Returns E.164, or null if invalid. `countryCode` (ISO 3166) applies to national formats. */
export function parsePhoneNumber(text: string, countryCode: string): string | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164: string, countryCode: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) {
    return e164;
  }
  const isDomestic = phoneNumber.country === countryCode;
  return isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

/** Optional phone input. Validation yields E.164, or an empty string. */
export function definePhoneInput(countryCode: string) {
  return string()
    .trim()
    .default('')
    .transform((text: string | undefined) => text && (parsePhoneNumber(text, countryCode) ?? text))
    .test(
      'phoneNumber',
      'Check the number, and include the area code.',
      text => text === '' || parsePhoneNumber(text, countryCode) !== null,
    );
}
