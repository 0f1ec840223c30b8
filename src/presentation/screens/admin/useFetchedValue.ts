import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsForeground } from '../../hooks/useIsForeground';

interface FetchedValue<Value> {
  /** The last result, which stays while the next one loads. */
  value: Value | null;
  hasFailed: boolean;
  refresh(): void;
}

/**
 * For a value that has no listener. Fetches it whenever `key` changes, and whenever the screen, the
 * app or the connection returns. A null `key` suspends fetching.
 */
export function useFetchedValue<Value>(
  fetchValue: () => Promise<Value>,
  key: string | null,
): FetchedValue<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const requestValue = useEffectEvent(fetchValue);

  useEffect(() => {
    if (key === null || !isFocused || !isForeground || isOffline) {
      return;
    }
    let isCurrent = true;
    setHasFailed(false);
    requestValue().then(
      result => isCurrent && setValue(result),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, refreshCount, isFocused, isForeground, isOffline]);

  return { value, hasFailed, refresh };
}
