import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CENTERED, CONTENT_COLUMN, RADII, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

/** `options` is an array of { value, label }. */
const RadioPills = ({ options, selectedValue, onSelect, targetStyle }) => {
  const styles = useStyles();
  return options.map(({ value, label }) => {
    const isSelected = value === selectedValue;
    return (
      <TapTarget
        key={value}
        accessibilityRole="radio"
        accessibilityLabel={label}
        aria-checked={isSelected}
        onPress={() => onSelect(value)}
        style={[styles.target, targetStyle]}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <AppText
            variant="captionBold"
            color={isSelected ? 'onPrimary' : 'textMuted'}
          >
            {label}
          </AppText>
        </View>
      </TapTarget>
    );
  });
};

export const SegmentedPicker = ({ accessibilityLabel, ...pillProps }) => {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.segments}
    >
      <RadioPills {...pillProps} targetStyle={styles.segment} />
    </View>
  );
};

export const FilterRow = ({ accessibilityLabel, ...pillProps }) => {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.filterRow}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        <RadioPills {...pillProps} />
      </ScrollView>
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    ...CENTERED,
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedPill: { backgroundColor: colors.primary },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.largeCard,
    backgroundColor: colors.surfaceRaised,
  },
  segment: { flexGrow: 1 },
  filterRow: {
    ...CONTENT_COLUMN,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  filters: { gap: 6, paddingHorizontal: SPACING.screen },
}));
