import { array, boolean, mixed, number, object, string, type ObjectShape, type Schema } from 'yup';

/** Field types of stored documents. They check the type only; input schemas check the limits. */
export const field = {
  text: string().defined(),
  optionalText: string().nullable().default(null),
  textList: array(string().defined()).default([]),
  flag: boolean().default(false),
  integer: number().defined(),
  /** Milliseconds since the epoch. Firestore stores it as a timestamp. */
  time: number().defined(),
  optionalTime: number().nullable().default(null),
  oneOf: <Value extends string>(values: readonly Value[]) =>
    mixed((value): value is Value => values.includes(value)).defined(),
  matching: (pattern: RegExp) =>
    mixed((value): value is string => typeof value === 'string' && pattern.test(value)).defined(),
};

export function defineDocument<Shape extends ObjectShape>(shape: Shape) {
  return object({ id: field.text, complexId: field.text, ...shape });
}

/**
 * Returns null for a malformed row. `cast` checks types and applies defaults at a fraction of the
 * cost of `validateSync`, but runs no tests, so a document's schema must not depend on any.
 */
export function castRow<Row>(schema: Schema<Row>, value: unknown): Row | null {
  try {
    return schema.cast(value, { stripUnknown: true });
  } catch {
    return null;
  }
}

export const idSchema = string()
  .required()
  .matches(/^[\w-]{1,128}$/);

/** Trimmed text, measured in UTF-16 code units as in `firestore.rules`. */
export function defineOptionalText(maxLength: number) {
  return string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`).default('');
}

export function defineRequiredText(emptyMessage: string, maxLength: number, minLength = 1) {
  return defineOptionalText(maxLength)
    .required(emptyMessage)
    .test(
      'minLength',
      `Use at least ${minLength} characters.`,
      text => !text || text.length >= minLength,
    );
}

export function defineImageList(maxCount: number) {
  return array(string().required()).max(maxCount, `Add up to ${maxCount} photos.`).default([]);
}
