import { use, useState } from 'react';
import { AccountContext } from '../providers/contexts';
import { openDraft, type Draft } from '../store/draft';

/** Reads `key` once: a component whose key can change needs it as its React `key` too. */
export function useDraft<Values extends object>(
  key: string | undefined,
  initialValues: Values,
): Draft<Values> {
  const bucket = use(AccountContext)?.storage.drafts;
  const [draft] = useState(() => openDraft(bucket && key ? { bucket, key } : null, initialValues));
  return draft;
}
