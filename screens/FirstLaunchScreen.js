import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { GoalPicker } from '../components/GoalPicker';
import { InfoRow } from '../components/IconRow';
import { IntroPanel } from '../components/IntroPanel';
import { PageDots } from '../components/PageDots';
import { PillButton } from '../components/PillButton';
import { PlainScreen, ScreenFooter } from '../components/ScreenLayout';
import { RowCard } from '../components/SurfaceCard';
import { TapTarget } from '../components/TapTarget';
import { TransitionGuard } from '../components/TransitionGuard';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContent } from '../hooks/useDependencies';
import { useLearnerStore } from '../hooks/useLearner';
import { CENTERED, SPACING } from '../theme/layout';
import { DEFAULT_DAILY_GOAL_XP } from '../utils/constants';
import { formatCount } from '../utils/numbers';

const createPages = (content, goalPicker) => [
  {
    pose: 'idle',
    title: 'Speak fluent ESG',
    message: 'Net zero to CSRD, in minutes a day.',
    children: (
      <RowCard>
        <InfoRow
          icon="cards-outline"
          title={formatCount(content.terms.length, 'term')}
          detail="In plain words, with sources"
        />
        <InfoRow
          icon="compare-horizontal"
          title="Cards, quizzes and pairs"
          detail="Weak terms get more practice"
        />
      </RowCard>
    ),
  },
  {
    pose: 'celebrating',
    title: 'Free and private',
    message: 'No account, no ads and nothing to buy.',
    children: (
      <RowCard>
        <InfoRow
          icon="airplane"
          title="Works offline"
          detail="Every lesson is already here"
        />
        <InfoRow
          icon="shield-lock-outline"
          title="Stays on this phone"
          detail="Your progress is never shared"
        />
      </RowCard>
    ),
  },
  {
    pose: 'idle',
    title: 'Pick a daily goal',
    message: 'You can change it any time in Settings.',
    children: goalPicker,
  },
];

export const FirstLaunchScreen = () => {
  const store = useLearnerStore();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [goalXp, setGoalXp] = useState(DEFAULT_DAILY_GOAL_XP);
  const pages = createPages(
    useContent(),
    <GoalPicker selectedGoalXp={goalXp} onSelect={setGoalXp} />,
  );
  const isLastPage = pageIndex === pages.length - 1;
  useAnnouncement(pages[pageIndex].title);

  const finishOnboarding = dailyGoalXp =>
    store.updateProfile({ onboarded: true, dailyGoalXp });

  const showNextPage = () => {
    setPageIndex(pageIndex + 1);
    pagerRef.current.scrollTo({
      x: (pageIndex + 1) * pageWidth,
      animated: !isMotionReduced,
    });
  };

  // A swipe changes the page once the pager rests on it.
  const followScroll = ({ nativeEvent }) => {
    const position = nativeEvent.contentOffset.x / pageWidth;
    if (Math.abs(position - Math.round(position)) < 0.002) {
      setPageIndex(Math.round(position));
    }
  };

  return (
    <PlainScreen>
      <TapTarget
        accessibilityLabel="Skip"
        onPress={() => finishOnboarding(DEFAULT_DAILY_GOAL_XP)}
        style={styles.skip}
      >
        <AppText variant="bodyBold" color="textMuted">
          Skip
        </AppText>
      </TapTarget>
      <TransitionGuard transitionKey={pageIndex}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
          onScroll={followScroll}
        >
          {pages.map((page, index) => (
            <View
              key={page.title}
              aria-hidden={index !== pageIndex}
              style={[styles.page, { width: pageWidth }]}
            >
              <IntroPanel {...page} />
            </View>
          ))}
        </ScrollView>
        <ScreenFooter>
          <PageDots pageIndex={pageIndex} pageCount={pages.length} />
          <PillButton
            label={isLastPage ? 'Start learning' : 'Next'}
            onPress={isLastPage ? () => finishOnboarding(goalXp) : showNextPage}
          />
        </ScreenFooter>
      </TransitionGuard>
    </PlainScreen>
  );
};

const styles = StyleSheet.create({
  skip: {
    ...CENTERED,
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.screen,
  },
  page: { height: '100%', overflow: 'hidden' },
});
