import { object, type InferType } from 'yup';
import {
  defineDocument,
  defineImageList,
  defineOptionalText,
  defineRequiredText,
  field,
} from './schema';

export const LOST_FOUND_LIMITS = {
  maxTitleLength: 80,
  maxDescriptionLength: 1000,
  maxLocationLength: 120,
  maxPhotoCount: 3,
};

export const LOST_FOUND_KINDS = ['lost', 'found'] as const;
export type LostFoundKind = (typeof LOST_FOUND_KINDS)[number];

export const LOST_FOUND_STATUSES = ['open', 'resolved'] as const;
export type LostFoundStatus = (typeof LOST_FOUND_STATUSES)[number];

/** `YYYY-MM-DD`. It is not an instant, so no time zone can move it to another day. */
const calendarDateSchema = field.matching(/^\d{4}-\d{2}-\d{2}$/).typeError('Choose a date.');

export const lostFoundItemSchema = defineDocument({
  posterId: field.text,
  kind: field.oneOf(LOST_FOUND_KINDS),
  title: field.text,
  description: field.text,
  locationText: field.text,
  date: calendarDateSchema,
  photoUrls: field.textList,
  status: field.oneOf(LOST_FOUND_STATUSES),
  hidden: field.flag,
  isRemoved: field.flag,
  createdAt: field.time,
});
export type LostFoundItem = InferType<typeof lostFoundItemSchema>;

/** `today` is the calendar date in the complex's time zone. */
export function defineLostFoundInput(today: string) {
  return object({
    kind: field.oneOf(LOST_FOUND_KINDS),
    title: defineRequiredText('Say what it is.', LOST_FOUND_LIMITS.maxTitleLength),
    locationText: defineRequiredText(
      'Say where, even roughly.',
      LOST_FOUND_LIMITS.maxLocationLength,
    ),
    date: calendarDateSchema.test('past', 'Choose today or an earlier day.', date => date <= today),
    description: defineOptionalText(LOST_FOUND_LIMITS.maxDescriptionLength),
    photoUris: defineImageList(LOST_FOUND_LIMITS.maxPhotoCount),
  });
}
export type LostFoundInput = InferType<ReturnType<typeof defineLostFoundInput>>;
