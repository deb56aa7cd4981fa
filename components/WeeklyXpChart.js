import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/layout';
import { formatWeekday } from '../utils/dates';
import { scaleSize } from '../utils/dimensions';
import { AppText, FontScaleLimit } from './AppText';

const BAR_WIDTH = scaleSize(28);
const MAX_BAR_HEIGHT = scaleSize(76);
const MIN_BAR_HEIGHT = 5;
const MIN_CHECKED_BAR_HEIGHT = 18;

const getBarColor = ({ xp, isGoalMet }) => {
  if (isGoalMet) {
    return 'accent';
  }
  return xp > 0 ? 'accentMuted' : 'progressTrack';
};

const DayColumn = ({ day, maxXp, isToday }) => {
  const { colors } = useTheme();
  const { date, xp, isGoalMet } = day;
  const weekday = formatWeekday(date);
  const height = Math.max(
    isGoalMet ? MIN_CHECKED_BAR_HEIGHT : MIN_BAR_HEIGHT,
    (xp / maxXp) * MAX_BAR_HEIGHT,
  );
  return (
    <View
      accessible
      accessibilityLabel={`${weekday}, ${xp} XP${isGoalMet ? ', goal met' : ''}`}
      style={styles.column}
    >
      <AppText variant="small" color="textMuted">
        {xp}
      </AppText>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(7, height / 2)}
          fill={colors[getBarColor(day)]}
        />
        {isGoalMet && (
          <Path
            d={`M${BAR_WIDTH / 2 - 4.5} ${height - 9}l3 3 6-6`}
            fill="none"
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <AppText variant="small" color={isToday ? 'text' : 'textMuted'}>
        {weekday.slice(0, 3)}
      </AppText>
    </View>
  );
};

/** `days` ends with today. A check marks each day whose goal was met. */
export const WeeklyXpChart = ({ days }) => {
  const maxXp = Math.max(...days.flatMap(day => [day.xp, day.goalXp]));
  return (
    <FontScaleLimit>
      <View style={styles.chart}>
        {days.map((day, index) => (
          <DayColumn
            key={day.date}
            day={day}
            maxXp={maxXp}
            isToday={index === days.length - 1}
          />
        ))}
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
