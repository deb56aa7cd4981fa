import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { DURATIONS_MS } from '../theme/layout';

const MOVEMENTS = {
  rise: progress => {
    'worklet';
    return [{ translateY: (1 - progress) * 16 }];
  },
  slide: progress => {
    'worklet';
    return [{ translateX: (1 - progress) * 24 }];
  },
  pop: progress => {
    'worklet';
    return [
      { scale: interpolate(progress, [0, 0.8, 1], [0.3, 1.15, 1]) },
      { rotate: `${(progress - 1) * 25}deg` },
    ];
  },
};

/** Fades in on mount, with `movement` unless the learner prefers reduced motion. */
export const EntranceView = ({
  movement = 'rise',
  delayMs = 0,
  durationMs = DURATIONS_MS.transition,
  style,
  ...viewProps
}) => {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedProgress(1, durationMs, {
    delayMs,
    canFade: true,
  });
  const getTransform = MOVEMENTS[movement];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: getTransform(isMotionReduced ? 1 : progress.get()),
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};
