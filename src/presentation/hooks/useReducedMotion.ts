import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting is read asynchronously. Without its last value, an animation would start on each mount.
let lastIsReduced = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastIsReduced);
  useEffect(() => {
    function updateSetting(isEnabled: boolean): void {
      lastIsReduced = isEnabled;
      setIsReduced(isEnabled);
    }
    AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
