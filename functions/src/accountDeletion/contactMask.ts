import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import type { User } from '../../../src/domain/account';

export type TextMask = (text: string) => string;

const MASK_CHARACTER = '•';

/** Scripts that separate words with spaces, where a name inside a longer word is not a match. */
const WORD_CHARACTER = '[\\p{Script=Latin}\\p{Script=Cyrillic}\\p{Script=Greek}\\p{N}]';

function maskCharacters(text: string): string {
  return MASK_CHARACTER.repeat(text.length);
}

function maskPhrase(text: string, phrase: string, isCaseSensitive: boolean): string {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = `(?<!${WORD_CHARACTER})${escapedPhrase}(?!${WORD_CHARACTER})`;
  return text.replace(new RegExp(pattern, isCaseSensitive ? 'gu' : 'giu'), maskCharacters);
}

function maskPhoneNumber(text: string, e164: string, countryCode: string): string {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  let masked = text;
  for (const { number, startsAt, endsAt } of findPhoneNumbersInText(text, { defaultCountry })) {
    if (number.number === e164) {
      const replacement = maskCharacters(text.slice(startsAt, endsAt));
      masked = masked.slice(0, startsAt) + replacement + masked.slice(endsAt);
    }
  }
  return masked;
}

/**
 * Returns a function that masks the user's name, e-mail and phone in free text. It preserves the
 * length of the text, so mention ranges and length limits still hold.
 */
export function createContactMask(
  { displayName, email, phone }: Pick<User, 'displayName' | 'email' | 'phone'>,
  countryCode: string,
): TextMask {
  // In lowercase, a one-word name such as "Will" can be an ordinary word.
  const isNameCaseSensitive = !displayName.includes(' ');
  return text => {
    const withoutEmail = email ? maskPhrase(text, email, false) : text;
    const withoutName = maskPhrase(withoutEmail, displayName, isNameCaseSensitive);
    return phone ? maskPhoneNumber(withoutName, phone, countryCode) : withoutName;
  };
}
