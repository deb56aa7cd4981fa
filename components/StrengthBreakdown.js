import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { STRENGTH_COLORS } from '../theme/colors';
import { ROW, SPACING } from '../theme/layout';
import { STRENGTH_LABELS } from '../utils/labels';
import { formatNumber } from '../utils/numbers';
import { AppText } from './AppText';

const STRENGTHS = ['mastered', 'learning', 'weak', 'new'];

/** `counts` maps each strength to its number of terms. */
export const StrengthBreakdown = ({ counts }) => {
  const { colors } = useTheme();
  const getFill = strength => ({
    backgroundColor: colors[STRENGTH_COLORS[strength]],
  });
  return (
    <>
      <View style={styles.bar}>
        {STRENGTHS.filter(strength => counts[strength] > 0).map(strength => (
          <View
            key={strength}
            style={[
              styles.segment,
              getFill(strength),
              { flex: counts[strength] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {STRENGTHS.map(strength => (
          <View
            key={strength}
            accessible
            accessibilityLabel={`${counts[strength]} ${strength}`}
          >
            <View style={styles.count}>
              <View style={[styles.dot, getFill(strength)]} />
              <AppText variant="prompt">
                {formatNumber(counts[strength])}
              </AppText>
            </View>
            <AppText variant="caption" color="textMuted">
              {STRENGTH_LABELS[strength]}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
  },
  segment: { minWidth: 5 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  count: { ...ROW, gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
