import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

export const TRANSITION_DURATION_MS = 200;

/** Returns a value that moves to 1 while `isActive` and back to 0, at once under reduced motion. */
export function useTransition(isActive: boolean, startsActive = isActive): Animated.Value {
  const [progress] = useState(() => new Animated.Value(Number(startsActive)));
  const isReduced = useReducedMotion();
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: Number(isActive),
      duration: isReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress, isActive, isReduced]);
  return progress;
}
