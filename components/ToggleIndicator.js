import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';

/** Shows the state of a row that is itself the switch. */
export const ToggleIndicator = ({ isOn }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <View style={[styles.thumb, isOn && styles.onThumb]} />
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.progressTrack,
  },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.textMuted,
  },
  onThumb: { backgroundColor: colors.surface },
}));
