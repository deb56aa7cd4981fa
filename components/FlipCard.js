import { ScrollView, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { createStyleHook } from '../hooks/useTheme';
import { DURATIONS_MS, RADII, SPACING } from '../theme/layout';
import { EdgeFade } from './EdgeFade';

// Opacity hides the turned face: backfaceVisibility is unreliable on Android.
const useFaceStyle = (progress, visibleAt) => {
  const isMotionReduced = useReducedMotion();
  return useAnimatedStyle(() => {
    const offset = progress.get() - visibleAt;
    if (isMotionReduced) {
      return { opacity: 1 - Math.abs(offset) };
    }
    return {
      opacity: Math.abs(offset) < 0.5 ? 1 : 0,
      transform: [{ perspective: 1400 }, { rotateY: `${offset * 180}deg` }],
    };
  });
};

/** `back` is mounted only once flipped, so nothing can see or speak it earlier. */
export const FlipCard = ({
  front,
  back,
  accessibilityLabel,
  isFlipped,
  onFlip,
}) => {
  const styles = useStyles();
  const progress = useAnimatedProgress(isFlipped ? 1 : 0, DURATIONS_MS.flip, {
    canFade: true,
  });
  const frontStyle = useFaceStyle(progress, 0);
  const backStyle = useFaceStyle(progress, 1);
  return (
    // Not collapsable: on iOS a rotating layer cuts through its siblings.
    <View collapsable={false} style={styles.card}>
      <Animated.View aria-hidden={isFlipped} style={[styles.face, frontStyle]}>
        <ScrollView contentContainerStyle={styles.frontScroll}>
          <Pressable
            accessible
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            accessibilityHint="Shows the definition"
            disabled={isFlipped}
            onPress={onFlip}
            style={styles.content}
          >
            {front}
          </Pressable>
        </ScrollView>
      </Animated.View>
      <Animated.View
        style={[styles.face, !isFlipped && styles.inactiveFace, backStyle]}
      >
        {isFlipped && (
          <View style={styles.card}>
            <ScrollView
              persistentScrollbar
              contentContainerStyle={styles.content}
            >
              {back}
            </ScrollView>
            <EdgeFade edge="bottom" color="surface" />
          </View>
        )}
      </Animated.View>
    </View>
  );
};

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: { flex: 1 },
  face: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.largeCard,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
    padding: SPACING.sm,
  },
  inactiveFace: { pointerEvents: 'none' },
  frontScroll: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
}));
