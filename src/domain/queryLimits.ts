/** Firestore refuses an `in` filter with more values. */
export const MAX_IN_FILTER_SIZE = 30;
