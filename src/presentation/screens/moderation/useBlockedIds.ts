const NO_IDS: ReadonlySet<string> = new Set();

/** The neighbors whom the member has blocked. The set keeps its identity until it changes. */
export function useBlockedIds(): ReadonlySet<string> {
  return NO_IDS;
}
