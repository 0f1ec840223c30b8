import isEqual from 'react-fast-compare';
import type { StorageBucket } from '../../data/storage/storageBucket';
import { createId } from '../../domain/ids';

interface StoredDraft<Values> {
  values: Values;
  /** The document id and the values of the last attempt to send. */
  attempt: { id: string; values: Values } | null;
}

export interface Draft<Values> {
  /** Null unless a draft was stored. */
  restoredValues: Values | null;
  /** Resolves to whether a draft is now stored on the device. */
  saveValues(values: Values): Promise<boolean>;
  /**
   * Returns the document id for sending `values`. A retry gets the same id and so creates no
   * duplicate. Changed values get a new one: the earlier attempt may have committed without them.
   */
  beginAttempt(values: Values): string;
  clearDraft(): void;
}

function hasSameType(stored: unknown, initial: unknown): boolean {
  if (Array.isArray(initial)) {
    return Array.isArray(stored);
  }
  return initial === null ? stored !== undefined : typeof stored === typeof initial;
}

/** Takes each stored field that still has its type, so that a draft outlives a changed form. */
function restoreValues<Values extends object>(stored: object, initialValues: Values): Values {
  const storedFields = new Map(Object.entries(stored));
  const entries = Object.entries(initialValues).map(([name, initial]) => {
    const value = storedFields.get(name);
    return [name, hasSameType(value, initial) ? value : initial];
  });
  return Object.fromEntries(entries);
}

/** Without a `location`, the draft is kept in memory only. */
export function openDraft<Values extends object>(
  location: { bucket: StorageBucket; key: string } | null,
  initialValues: Values,
): Draft<Values> {
  const stored = location?.bucket.read(location.key) as Partial<StoredDraft<Values>> | undefined;
  let attempt = stored?.attempt ?? null;

  async function writeDraft(values: Values): Promise<boolean> {
    return location?.bucket.write(location.key, { values, attempt }) ?? false;
  }

  function clearDraft(): void {
    attempt = null;
    location?.bucket.remove(location.key);
  }

  return {
    restoredValues: stored?.values ? restoreValues(stored.values, initialValues) : null,
    clearDraft,
    saveValues: async values => {
      if (isEqual(values, initialValues)) {
        clearDraft();
        return false;
      }
      return writeDraft(values);
    },
    beginAttempt: values => {
      if (!attempt || !isEqual(attempt.values, values)) {
        attempt = { id: createId(), values };
      }
      writeDraft(values);
      return attempt.id;
    },
  };
}
