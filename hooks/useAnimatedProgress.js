import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/**
 * A shared value that eases from 0 to `target`. With reduced motion it jumps,
 * unless `canFade` says that the caller then animates opacity only.
 */
export const useAnimatedProgress = (
  target,
  durationMs,
  { delayMs = 0, canFade = false } = {},
) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    const reduceMotion = canFade ? ReduceMotion.Never : ReduceMotion.System;
    const animation = withTiming(target, {
      duration: durationMs,
      easing: Easing.out(Easing.quad),
      reduceMotion,
    });
    progress.set(withDelay(delayMs, animation, reduceMotion));
  }, [progress, target, durationMs, delayMs, canFade]);
  return progress;
};
