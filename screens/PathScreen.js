import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PathList } from '../components/PathList';
import { BarScreen } from '../components/ScreenLayout';
import { SearchButton } from '../components/SearchPill';
import { TodayCard } from '../components/TodayCard';
import { StatChip, TopBar } from '../components/TopBar';
import { useContent } from '../hooks/useDependencies';
import { useLearner } from '../hooks/useLearner';
import { useShowToast } from '../hooks/useToast';
import { ROUTES, STEP_ROUTES } from '../navigation/routeNames';
import { getDailyProgress } from '../services/dailyGoal';
import { getTodayPlan } from '../services/nextStep';
import { buildPathRows, describeLock } from '../services/pathRows';
import { describeTodayPlan } from '../services/stepTexts';
import { getDisplayedStreak } from '../services/streak';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { EXPERT_MODULE_ID } from '../utils/constants';

const StatChips = ({ learnerData, today }) => {
  const streak = getDisplayedStreak(learnerData.profile, today);
  const { xp, goalXp, isGoalMet } = getDailyProgress(learnerData, today);
  return (
    <>
      <StatChip
        icon="fire"
        iconColor={streak > 0 ? 'flame' : 'onPrimaryMuted'}
        label={streak}
        accessibilityLabel={`${streak}-day streak`}
      />
      <StatChip
        icon={isGoalMet ? 'check-circle' : 'lightning-bolt'}
        iconColor="gold"
        label={`${xp} / ${goalXp} XP`}
        accessibilityLabel={`${xp} of ${goalXp} XP today`}
      />
    </>
  );
};

export const PathScreen = ({ navigation }) => {
  const content = useContent();
  const showToast = useShowToast();
  const { learnerData, today } = useLearner();
  const rows = useMemo(
    () => buildPathRows(learnerData, content),
    [learnerData, content],
  );
  const lockMessage = describeLock(learnerData, content);
  const plan = getTodayPlan(learnerData, content, today);

  const openNode = useCallback(
    (id, status) => {
      if (id === EXPERT_MODULE_ID) {
        navigation.navigate(ROUTES.EXPERT_CHALLENGE);
      } else if (status === 'locked') {
        showToast(lockMessage, 'lock');
      } else {
        navigation.navigate(ROUTES.MODULE_DETAIL, { moduleId: id });
      }
    },
    [navigation, showToast, lockMessage],
  );

  return (
    <BarScreen>
      <TopBar
        title="Lexleaf"
        accessory={<StatChips learnerData={learnerData} today={today} />}
      >
        <SearchButton onPress={() => navigation.navigate(ROUTES.GLOSSARY)} />
      </TopBar>
      <View style={styles.today}>
        <TodayCard
          {...describeTodayPlan(plan, content)}
          onStart={step => navigation.navigate(STEP_ROUTES[step.type], step)}
        />
      </View>
      <PathList rows={rows} onNodePress={openNode} />
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  today: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
