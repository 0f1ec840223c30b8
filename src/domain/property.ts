import { object, string, type InferType } from 'yup';
import { defineDocument, defineRequiredText, field } from './schema';
import { foldText } from './search';
import { collapseWhitespace } from './text';

export const PROPERTY_LIMITS = { maxNameLength: 40 };

export const complexSchema = defineDocument({
  name: field.text,
  timezone: field.text,
  currency: field.text,
  countryCode: field.text,
  officePhone: field.optionalText,
  emergencyPhone: field.optionalText,
  officeHours: field.optionalText,
});
export type Complex = InferType<typeof complexSchema>;

export const towerSchema = defineDocument({ name: field.text, sort: field.integer });
export type Tower = InferType<typeof towerSchema>;

export const areaSchema = defineDocument({
  name: field.text,
  towerId: field.optionalText,
  active: field.flag,
  sort: field.integer,
});
export type Area = InferType<typeof areaSchema>;

function defineUniqueName(existingNames: string[]) {
  const foldedNames = existingNames.map(foldText);
  return defineRequiredText('Enter a name.', PROPERTY_LIMITS.maxNameLength)
    .transform(collapseWhitespace)
    .test('unique', 'That name is already in use.', name => !foldedNames.includes(foldText(name)));
}

export function defineTowerInput(existingNames: string[]) {
  return object({ name: defineUniqueName(existingNames) });
}

export function defineAreaInput(existingNames: string[]) {
  return object({
    name: defineUniqueName(existingNames),
    towerId: string().nullable().default(null),
  });
}

export function getNextSort(rows: { sort: number }[]): number {
  return Math.max(-1, ...rows.map(row => row.sort)) + 1;
}

/** Returns the ids of `rows` after moving the row at `fromIndex` to `toIndex`. */
export function reorderIds(rows: { id: string }[], fromIndex: number, toIndex: number): string[] {
  const ids = rows.map(row => row.id);
  ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
  return ids;
}
