import { StyleSheet, View } from 'react-native';
import { CENTERED, SPACING } from '../theme/layout';
import { formatCount } from '../utils/numbers';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { GoalRing } from './GoalRing';
import { SurfaceCard } from './SurfaceCard';

const getStreakHint = (streak, longestStreak, todayXp) => {
  if (streak === 0) {
    return longestStreak === 0 ? 'One lesson starts it' : 'Start again today';
  }
  return todayXp > 0 ? 'Safe for today' : 'Study today to keep it';
};

export const DailyStats = ({ streak, longestStreak, dailyProgress }) => {
  const { xp, goalXp, isGoalMet } = dailyProgress;
  const goalLabel = isGoalMet ? 'Daily goal met' : 'Daily goal';
  return (
    <View style={styles.row}>
      <SurfaceCard accessible style={styles.card}>
        <AppIcon
          name="fire"
          size={32}
          color={streak > 0 ? 'streak' : 'textMuted'}
        />
        <AppText variant="title">{formatCount(streak, 'day')}</AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          Streak · longest {longestStreak}
        </AppText>
        <AppText variant="small" color="accent" isCentered>
          {getStreakHint(streak, longestStreak, xp)}
        </AppText>
      </SurfaceCard>
      <SurfaceCard style={styles.card}>
        <GoalRing
          fraction={xp / goalXp}
          value={xp}
          caption={`of ${goalXp}`}
          accessibilityLabel={`${goalLabel}, ${xp} of ${goalXp} XP`}
        />
        <AppText
          variant="caption"
          color={isGoalMet ? 'accent' : 'textMuted'}
          isCentered
        >
          {goalLabel}
        </AppText>
      </SurfaceCard>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: {
    ...CENTERED,
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
