import { object, string, type InferType } from 'yup';
import { definePhoneInput, parsePhoneNumber } from './phoneNumber';
import { defineOptionalText } from './schema';

export const OFFICE_LIMITS = { maxHoursLength: 200, minShortCodeLength: 2, maxShortCodeLength: 6 };

const SHORT_CODE_PATTERN = new RegExp(
  `^\\d{${OFFICE_LIMITS.minShortCodeLength},${OFFICE_LIMITS.maxShortCodeLength}}$`,
);

/** Returns E.164, a short code such as `911`, or null if `text` is neither. */
export function parseEmergencyNumber(text: string, countryCode: string): string | null {
  const digits = text.replace(/[\s.-]/g, '');
  return SHORT_CODE_PATTERN.test(digits) ? digits : parsePhoneNumber(text, countryCode);
}

function defineEmergencyNumberInput(countryCode: string) {
  return string()
    .trim()
    .default('')
    .transform((text?: string) => text && (parseEmergencyNumber(text, countryCode) ?? text))
    .test(
      'emergencyNumber',
      'Enter a full number with its area code, or a short one such as 911.',
      text => text === '' || parseEmergencyNumber(text, countryCode) !== null,
    );
}

/** Every field is optional, and validates to an empty string when left blank. */
export function defineOfficeInput(countryCode: string) {
  return object({
    officePhone: definePhoneInput(countryCode),
    emergencyPhone: defineEmergencyNumberInput(countryCode),
    officeHours: defineOptionalText(OFFICE_LIMITS.maxHoursLength),
  });
}
export type OfficeInput = InferType<ReturnType<typeof defineOfficeInput>>;
