import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { SPACING } from '../theme/layout';

export const PageDots = ({ pageIndex, pageCount }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityLabel={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.progressTrack,
  },
  activeDot: { width: 24, backgroundColor: colors.accent },
}));
