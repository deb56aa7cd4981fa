import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../components/AppText';
import { MistakeList } from '../components/MistakeList';
import { PillButton } from '../components/PillButton';
import { RewardCard } from '../components/RewardCard';
import { BarScreen, ScreenFooter } from '../components/ScreenLayout';
import { SummaryHeader } from '../components/SummaryHeader';
import { SummaryStats } from '../components/SummaryStats';
import { SurfaceCard } from '../components/SurfaceCard';
import { XpBar } from '../components/XpBar';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContent } from '../hooks/useDependencies';
import { useLearner } from '../hooks/useLearner';
import { usePlaySound } from '../hooks/usePlaySound';
import { ROUTES, STEP_ROUTES } from '../navigation/routeNames';
import { getFollowUpStep } from '../services/nextStep';
import { describeFollowUp } from '../services/stepTexts';
import { describeOutcome, listRewards } from '../services/summaryTexts';
import { GRADIENTS } from '../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';

export const SessionSummaryScreen = ({ navigation, route }) => {
  const { summary } = route.params;
  const { moduleId, dailyProgress, mistakes, newLevel } = summary;
  const content = useContent();
  const insets = useSafeAreaInsets();
  const playSound = usePlaySound();
  const { learnerData } = useLearner();
  const scrollRef = useRef(null);
  const outcome = describeOutcome(summary, content);
  const rewards = listRewards(summary);
  const followUpStep = getFollowUpStep(summary, learnerData, content);

  useEffect(() => {
    playSound(newLevel ? 'level_up' : 'finished');
  }, [playSound, newLevel]);

  useAnnouncement(
    [
      outcome.title,
      outcome.message,
      `${summary.xp} XP earned`,
      ...rewards.map(({ overline, title }) => `${overline}: ${title}`),
    ].join('. '),
  );

  // popTo replaces this screen when no Module Detail is in the stack.
  const openModule = id =>
    navigation.popTo(ROUTES.MODULE_DETAIL, { moduleId: id });

  const startFollowUp = () =>
    followUpStep.type === 'module'
      ? openModule(followUpStep.moduleId)
      : navigation.replace(STEP_ROUTES[followUpStep.type], followUpStep);

  const closeSummary = () =>
    content.getModule(moduleId) ? openModule(moduleId) : navigation.goBack();

  return (
    <BarScreen>
      <View style={[styles.statusBarFill, { height: insets.top }]} />

      <ScrollView
        ref={scrollRef}
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <SummaryHeader {...outcome} />
        <View style={styles.cards}>
          <SummaryStats {...summary} />
          <SurfaceCard
            accessible
            title={dailyProgress.isGoalMet ? 'Daily goal met' : 'Daily goal'}
            detail={`${dailyProgress.xp} / ${dailyProgress.goalXp} XP`}
          >
            <XpBar fraction={dailyProgress.xp / dailyProgress.goalXp} />
          </SurfaceCard>
          {rewards.map((reward, index) => (
            <RewardCard key={reward.title} {...reward} index={index} />
          ))}
        </View>
        {mistakes.length > 0 && (
          <MistakeList
            mistakes={mistakes}
            onExpand={y => scrollRef.current.scrollTo({ y: y - SPACING.md })}
          />
        )}
      </ScrollView>

      <ScreenFooter fadeColor="background">
        {followUpStep && (
          <FontScaleLimit>
            <PillButton
              label={describeFollowUp(followUpStep, summary, content)}
              variant="secondary"
              isCompact
              onPress={startFollowUp}
            />
          </FontScaleLimit>
        )}
        <PillButton label="Continue" onPress={closeSummary} />
      </ScreenFooter>
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  statusBarFill: { backgroundColor: GRADIENTS.summary[0] },

  scrollContent: { flexGrow: 1, gap: 10, paddingBottom: SPACING.lg },
  cards: { ...CONTENT_COLUMN, gap: 10, paddingTop: SPACING.xs },
});
