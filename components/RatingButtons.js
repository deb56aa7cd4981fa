import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { CENTERED, RADII, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { formatCount } from '../utils/numbers';
import { AppText } from './AppText';
import { BUTTON_VARIANTS } from './PillButton';
import { TapTarget } from './TapTarget';

const RATINGS = [
  { rating: 'again', label: 'Again', ...BUTTON_VARIANTS.danger },
  { rating: 'hard', label: 'Hard', ...BUTTON_VARIANTS.secondary },
  { rating: 'good', label: 'Good', ...BUTTON_VARIANTS.primary },
];

const formatInterval = intervalDays => {
  if (intervalDays === null) {
    return null;
  }
  return intervalDays === 0 ? 'today' : formatCount(intervalDays, 'day');
};

/** `intervals` maps each rating to its interval in days, or null for none. */
export const RatingButtons = ({ intervals, onRate }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {RATINGS.map(({ rating, label, background, text }) => {
        const intervalText = formatInterval(intervals[rating]);
        return (
          <TapTarget
            key={rating}
            accessibilityLabel={
              intervalText ? `${label}, ${intervalText}` : label
            }
            onPress={() => onRate(rating)}
            style={[styles.button, { backgroundColor: colors[background] }]}
          >
            <AppText variant="bodyBold" color={text}>
              {label}
            </AppText>
            {intervalText && (
              <AppText variant="small" color={text} isCentered>
                {intervalText}
              </AppText>
            )}
          </TapTarget>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    ...CENTERED,
    flex: 1,
    minHeight: scaleSize(54),
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
