import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/layout';

/** One slice of a card whose rows are separate cells of a recycling list. */
export const CardSegment = ({
  isFirst,
  isLast,
  hasDivider,
  style,
  children,
}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
      {hasDivider && <View style={styles.divider} />}
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  // The spread covers the sub-pixel gaps between cells.
  segment: {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.surface}`,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {
    height: 1,
    marginBottom: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceRaised,
  },
}));
