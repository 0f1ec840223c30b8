function hasToMillis(value: object): value is { toMillis(): number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Replaces each top-level Firestore timestamp with epoch milliseconds, the domain's time type. */
export function convertTimestamps(data: Record<string, unknown>): Record<string, unknown> {
  const entries = Object.entries(data).map(([key, value]) => {
    const isTimestamp = typeof value === 'object' && value !== null && hasToMillis(value);
    return [key, isTimestamp ? value.toMillis() : value];
  });
  return Object.fromEntries(entries);
}
