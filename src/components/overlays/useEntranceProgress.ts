import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

const ENTRANCE_DURATION_MS = 180;

/** Rises from 0 to 1 after mounting, or jumps to 1 when the user has asked for reduced motion. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : ENTRANCE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [progress]);
  return progress;
}
