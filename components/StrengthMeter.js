import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';

const FILLED_BAR_COUNTS = { new: 0, weak: 1, learning: 2, mastered: 3 };
const BAR_HEIGHTS = [8, 12, 16];

export const StrengthMeter = ({ strength }) => {
  const styles = useStyles();
  const filledStyle = strength === 'weak' ? styles.weakBar : styles.filledBar;
  return (
    <View style={styles.meter}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height },
            index < FILLED_BAR_COUNTS[strength] && filledStyle,
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2, backgroundColor: colors.progressTrack },
  filledBar: { backgroundColor: colors.accent },
  weakBar: { backgroundColor: colors.streak },
}));
