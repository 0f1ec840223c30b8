import type { InferType } from 'yup';
import { ROLES } from './membership';
import { defineDocument, field } from './schema';
import { foldText } from './search';
import { collapseWhitespace } from './text';

export const FORMER_RESIDENT_NAME = 'Former resident';

/** What neighbors may read about an approved member. Stored with `searchTokens` and `foldedName`. */
export const residentProfileSchema = defineDocument({
  displayName: field.text,
  towerId: field.text,
  role: field.oneOf(ROLES),
  phone: field.optionalText,
});
export type ResidentProfile = InferType<typeof residentProfileSchema>;

export function foldName(name: string): string {
  return foldText(collapseWhitespace(name));
}
