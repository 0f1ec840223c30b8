import { number, object, string, type InferType } from 'yup';
import { getPriceError, MAX_PRICE_MINOR, parsePrice } from './price';
import {
  defineDocument,
  defineImageList,
  defineOptionalText,
  defineRequiredText,
  field,
} from './schema';

export const LISTING_LIMITS = {
  minTitleLength: 3,
  maxTitleLength: 80,
  maxDescriptionLength: 1000,
  maxTradeWishLength: 120,
  maxPhotoCount: 6,
};

export const LISTING_TYPES = ['sell', 'trade', 'free'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const LISTING_CONDITIONS = ['new', 'good', 'fair'] as const;
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];

export const LISTING_STATUSES = ['open', 'reserved', 'sold', 'withdrawn'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

/** The statuses in which a neighbor can start a conversation. */
export const ACTIVE_LISTING_STATUSES: ListingStatus[] = ['open', 'reserved'];

export const NEXT_LISTING_STATUSES: Record<ListingStatus, ListingStatus[]> = {
  open: ['reserved', 'sold', 'withdrawn'],
  reserved: ['open', 'sold', 'withdrawn'],
  sold: ['open'],
  withdrawn: ['open'],
};

/** Stored with `searchTokens`. */
export const listingSchema = defineDocument({
  sellerId: field.text,
  title: field.text,
  description: field.text,
  type: field.oneOf(LISTING_TYPES),
  priceMinor: number().nullable().default(null),
  currency: field.matching(/^[A-Z]{3}$/),
  tradeWish: field.optionalText,
  condition: field.oneOf(LISTING_CONDITIONS),
  /** The first is the cover. */
  photoUrls: field.textList,
  status: field.oneOf(LISTING_STATUSES),
  hidden: field.flag,
  isRemoved: field.flag,
  createdAt: field.time,
});
export type Listing = InferType<typeof listingSchema>;

export function isListingActive({ status, hidden }: Listing): boolean {
  return ACTIVE_LISTING_STATUSES.includes(status) && !hidden;
}

const itemSchema = object({
  title: defineRequiredText(
    'Enter a title.',
    LISTING_LIMITS.maxTitleLength,
    LISTING_LIMITS.minTitleLength,
  ),
  description: defineOptionalText(LISTING_LIMITS.maxDescriptionLength),
  type: field.oneOf(LISTING_TYPES),
  condition: field.oneOf(LISTING_CONDITIONS),
});
const photosSchema = defineImageList(LISTING_LIMITS.maxPhotoCount).min(
  1,
  'Add at least one photo.',
);
const tradeWishSchema = defineRequiredText(
  "Say what you'd like in return.",
  LISTING_LIMITS.maxTradeWishLength,
);

/** The fields that a seller writes. Only a sale has a price, and only a trade has a wish. */
export const listingContentSchema = itemSchema.shape({
  photoUrls: photosSchema,
  priceMinor: number()
    .nullable()
    .default(null)
    .when('type', {
      is: 'sell',
      then: price => price.strict().required().integer().min(0).max(MAX_PRICE_MINOR),
      otherwise: price => price.oneOf([null]),
    }),
  tradeWish: field.optionalText.when('type', {
    is: 'trade',
    then: () => tradeWishSchema,
    otherwise: wish => wish.oneOf([null]),
  }),
});
export type ListingContent = InferType<typeof listingContentSchema>;

/** The form keeps what was typed for the other types, and validates only the chosen type's field. */
export function defineListingInput(currency: string) {
  const priceSchema = field.text.test('price', (text, { createError }) => {
    const message = getPriceError(text, currency);
    return message === null || createError({ message });
  });
  return itemSchema.shape({
    photoUris: photosSchema,
    price: field.text.when('type', { is: 'sell', then: () => priceSchema }),
    tradeWish: string()
      .default('')
      .when('type', { is: 'trade', then: () => tradeWishSchema }),
  });
}
export type ListingInput = InferType<ReturnType<typeof defineListingInput>>;

export function buildListingContent(
  { title, description, type, condition, price, tradeWish }: ListingInput,
  currency: string,
  photoUrls: string[],
): ListingContent {
  return {
    title,
    description,
    type,
    condition,
    photoUrls,
    priceMinor: type === 'sell' ? parsePrice(price, currency) : null,
    tradeWish: type === 'trade' ? tradeWish : null,
  };
}
