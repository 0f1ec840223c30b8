import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { ThreadMessage } from './useThreadMessages';

/** Within this distance of the end, the member is reading the newest message. */
const END_THRESHOLD = 80;

/**
 * Returns the list props that scroll to the end when the member sends a message, and when the
 * list is resized while at its end. FlashList follows new rows, but not a keyboard that opens.
 */
export function useScrollToNewest(newestMessage: ThreadMessage | undefined) {
  const ref = useRef<FlashListRef<ThreadMessage>>(null);
  const isAtEnd = useRef(true);
  const isReduced = useReducedMotion();
  const sendingId = newestMessage?.status === 'pending' ? newestMessage.id : null;

  useEffect(() => {
    if (sendingId) {
      ref.current?.scrollToEnd({ animated: !isReduced });
    }
  }, [sendingId, isReduced]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = distanceToEnd <= END_THRESHOLD;
  }

  function handleLayout(): void {
    if (isAtEnd.current) {
      ref.current?.scrollToEnd({ animated: false });
    }
  }

  return { ref, onScroll: handleScroll, onLayout: handleLayout };
}
