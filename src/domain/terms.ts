import { number, string, type InferType } from 'yup';
import { defineProfileInput } from './account';
import { MEMBERSHIP_LIMITS } from './membership';
import { defineRequiredText } from './schema';

/** Covers the community rules and the privacy notice. Increment it when either changes. */
export const TERMS_VERSION = 1;
export const NO_TERMS_VERSION = 0;

const ACCEPTANCE_MESSAGE = 'To join, agree to the community rules and the privacy notice.';

export function defineApplicationInput(countryCode: string) {
  return defineProfileInput(countryCode).shape({
    towerId: string().required('Choose your tower.'),
    unit: defineRequiredText('Enter your unit.', MEMBERSHIP_LIMITS.maxUnitLength),
    // An earlier version is valid, because an app that is not updated still displays its own.
    acceptedTermsVersion: number()
      .required(ACCEPTANCE_MESSAGE)
      .integer()
      .moreThan(NO_TERMS_VERSION, ACCEPTANCE_MESSAGE)
      .max(TERMS_VERSION),
  });
}
export type ApplicationInput = InferType<ReturnType<typeof defineApplicationInput>>;
