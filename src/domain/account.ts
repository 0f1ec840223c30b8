import { object, string, type InferType } from 'yup';
import { definePhoneInput } from './phoneNumber';
import { defineDocument, defineRequiredText, field } from './schema';
import { collapseWhitespace } from './text';

export const ACCOUNT_LIMITS = { minNameLength: 2, maxNameLength: 40, minPasswordLength: 8 };

export const userSchema = defineDocument({
  displayName: field.text,
  email: field.text,
  phone: field.optionalText,
  showPhone: field.flag,
  createdAt: field.time,
});
export type User = InferType<typeof userSchema>;

export const emailInputSchema = string()
  .trim()
  .lowercase()
  .required('Enter your e-mail.')
  .email('Check the e-mail address.');

export const displayNameInputSchema = defineRequiredText(
  'Enter your name.',
  ACCOUNT_LIMITS.maxNameLength,
  ACCOUNT_LIMITS.minNameLength,
).transform(collapseWhitespace);

export const signInInputSchema = object({
  email: emailInputSchema,
  password: string().required('Enter your password.'),
});
export type Credentials = InferType<typeof signInInputSchema>;

const PASSWORD_LENGTH_MESSAGE = `Use at least ${ACCOUNT_LIMITS.minPasswordLength} characters.`;

export const signUpInputSchema = object({
  email: emailInputSchema,
  password: string()
    .required(PASSWORD_LENGTH_MESSAGE)
    .min(ACCOUNT_LIMITS.minPasswordLength, PASSWORD_LENGTH_MESSAGE),
});

export const passwordResetInputSchema = object({ email: emailInputSchema });

export function defineProfileInput(countryCode: string) {
  return object({ displayName: displayNameInputSchema, phone: definePhoneInput(countryCode) });
}
export type ProfileInput = InferType<ReturnType<typeof defineProfileInput>>;
