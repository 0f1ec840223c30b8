import { array, boolean, number, object, string, type ObjectShape } from 'yup';

/** Field types of stored documents. They check the shape only; input schemas check the limits. */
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
    string<Value>().oneOf(values).defined(),
};

export function defineDocument<Shape extends ObjectShape>(shape: Shape) {
  return object({ id: field.text, complexId: field.text, ...shape });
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
