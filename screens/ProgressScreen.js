import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AchievementDialog } from '../components/AchievementDialog';
import { AchievementTile } from '../components/AchievementTile';
import { AppText } from '../components/AppText';
import { CardSegment } from '../components/CardSegment';
import { DailyStats } from '../components/DailyStats';
import { PillButton } from '../components/PillButton';
import { BarScreen } from '../components/ScreenLayout';
import { StrengthBreakdown } from '../components/StrengthBreakdown';
import { CardHeading, SurfaceCard } from '../components/SurfaceCard';
import { StatChip, TopBar } from '../components/TopBar';
import { WeeklyXpChart } from '../components/WeeklyXpChart';
import { XpBar } from '../components/XpBar';
import { useContent } from '../hooks/useDependencies';
import { useLearner } from '../hooks/useLearner';
import { ROUTES } from '../navigation/routeNames';
import { listAchievements } from '../services/achievements';
import { getWeeklyProgress } from '../services/dailyGoal';
import { getDisplayedStreak } from '../services/streak';
import { countStrengths } from '../services/termStrength';
import { getLevelProgress } from '../services/xp';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { formatCount, formatNumber, sumXp } from '../utils/numbers';

// Window width, per unit of font scale, at which four achievement titles fit.
const MIN_WIDTH_FOR_FOUR_COLUMNS = 310;

const LevelBar = ({ totalXp }) => {
  const { level, remainingXp, fraction } = getLevelProgress(totalXp);
  return (
    <TopBar title="Progress" accessory={<StatChip label={`Level ${level}`} />}>
      <XpBar fraction={fraction} color="gold" trackColor="primaryTrack" />
      <View style={styles.levelTexts}>
        <AppText variant="caption" color="onPrimaryMuted">
          {formatNumber(totalXp)} XP
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {formatNumber(remainingXp)} XP to level {level + 1}
        </AppText>
      </View>
    </TopBar>
  );
};

const ProgressCards = ({ learnerData, today, onOpenWeakTerms }) => {
  const { termIds } = useContent();
  const { profile, cardStates } = learnerData;
  const days = getWeeklyProgress(learnerData, today);
  const counts = countStrengths(termIds, cardStates);
  return (
    <View style={styles.cards}>
      <DailyStats
        streak={getDisplayedStreak(profile, today)}
        longestStreak={profile.longestStreak}
        dailyProgress={days.at(-1)}
      />
      <SurfaceCard
        title="Last 7 days"
        detail={`${formatNumber(sumXp(days))} XP`}
      >
        <WeeklyXpChart days={days} />
      </SurfaceCard>
      <SurfaceCard
        title="Your terms"
        detail={`${formatNumber(termIds.length)} in all`}
      >
        <StrengthBreakdown counts={counts} />
        {counts.weak > 0 && (
          <PillButton
            label={`See ${formatCount(counts.weak, 'weak term')}`}
            variant="secondary"
            isCompact
            onPress={onOpenWeakTerms}
          />
        )}
      </SurfaceCard>
    </View>
  );
};

export const ProgressScreen = ({ navigation }) => {
  const { learnerData, today } = useLearner();
  const { width, fontScale } = useWindowDimensions();
  const [openAchievement, setOpenAchievement] = useState(null);
  const achievements = listAchievements(learnerData, useContent());
  const earnedCount = achievements.filter(item => item.unlockedAt).length;

  return (
    <BarScreen>
      <LevelBar totalXp={learnerData.profile.totalXp} />
      <View style={styles.column}>
        <FlashList
          data={achievements}
          numColumns={width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? 2 : 4}
          keyExtractor={item => item.id}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <CardSegment style={styles.cell}>
              <AchievementTile
                achievement={item}
                onPress={() => setOpenAchievement(item)}
              />
            </CardSegment>
          )}
          ListHeaderComponent={
            <>
              <ProgressCards
                learnerData={learnerData}
                today={today}
                onOpenWeakTerms={() =>
                  navigation.navigate(ROUTES.GLOSSARY, { filter: 'weak' })
                }
              />
              <CardSegment isFirst style={styles.gridHeading}>
                <CardHeading
                  title="Achievements"
                  detail={`${earnedCount} of ${achievements.length}`}
                />
              </CardSegment>
            </>
          }
          ListFooterComponent={<CardSegment isLast style={styles.gridEnd} />}
        />
      </View>
      {openAchievement && (
        <AchievementDialog
          achievement={openAchievement}
          onDismiss={() => setOpenAchievement(null)}
        />
      )}
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  levelTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  column: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: 0 },
  listContent: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
  cards: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  gridHeading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  cell: { flexGrow: 1 },
  gridEnd: { height: SPACING.screen },
});
