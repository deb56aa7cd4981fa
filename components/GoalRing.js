import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { useTheme } from '../hooks/useTheme';
import { CENTERED, DURATIONS_MS } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppText, FontScaleLimit } from './AppText';

const RING_SIZE = scaleSize(92);
const RADIUS = 45;
const STROKE_WIDTH = 9;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// A full circle that starts at the top and runs clockwise.
const ARC_PATH = `M50 5a${RADIUS} ${RADIUS} 0 0 1 0 90a${RADIUS} ${RADIUS} 0 0 1 0-90`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PALETTES = {
  surface: {
    arc: 'accent',
    track: 'progressTrack',
    value: 'text',
    caption: 'textMuted',
  },
  primary: {
    arc: 'onPrimary',
    track: 'primaryTrack',
    value: 'onPrimary',
    caption: 'onPrimaryMuted',
  },
};

export const GoalRing = ({
  fraction,
  value,
  caption,
  accessibilityLabel,
  background = 'surface',
}) => {
  const { colors } = useTheme();
  const palette = PALETTES[background];
  const filledFraction = Math.min(1, fraction);
  const progress = useAnimatedProgress(filledFraction, DURATIONS_MS.progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledFraction * 100)}
      style={styles.ring}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          cx={50}
          cy={50}
          r={RADIUS}
          fill="none"
          stroke={colors[palette.track]}
          strokeWidth={STROKE_WIDTH}
        />
        {fraction > 0 && (
          <AnimatedPath
            animatedProps={animatedProps}
            d={ARC_PATH}
            fill="none"
            stroke={colors[palette.arc]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <FontScaleLimit>
        <AppText variant="prompt" color={palette.value}>
          {value}
        </AppText>
        <AppText variant="small" color={palette.caption} style={styles.caption}>
          {caption}
        </AppText>
      </FontScaleLimit>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { ...CENTERED, width: RING_SIZE, height: RING_SIZE },
  caption: { marginTop: -3, marginBottom: 3 },
});
