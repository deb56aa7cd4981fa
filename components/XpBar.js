import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { useTheme } from '../hooks/useTheme';
import { DURATIONS_MS } from '../theme/layout';

const BAR_HEIGHT = 10;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** A decorative bar: the text beside it states the value. */
export const XpBar = ({
  fraction,
  color = 'accent',
  trackColor = 'progressTrack',
}) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const progress = useAnimatedProgress(
    Math.min(1, fraction),
    DURATIONS_MS.progress,
  );
  const animatedProps = useAnimatedProps(() => ({
    width: progress.get() * width,
  }));
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <AnimatedRect
          animatedProps={animatedProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
