import { StyleSheet } from 'react-native';
import { AchievementBadge } from '../components/AchievementBadge';
import { AppText } from '../components/AppText';
import { InfoRow } from '../components/IconRow';
import { PillButton } from '../components/PillButton';
import {
  BarScreen,
  ContentScroll,
  ScreenFooter,
} from '../components/ScreenLayout';
import { RowCard, SurfaceCard } from '../components/SurfaceCard';
import { TopBar } from '../components/TopBar';
import { XpBar } from '../components/XpBar';
import { useContent } from '../hooks/useDependencies';
import { useLearner } from '../hooks/useLearner';
import { ROUTES } from '../navigation/routeNames';
import { isExpertChallengeOpen } from '../services/achievements';
import { countCompletedModules } from '../services/moduleProgress';
import { EXPERT_STEP } from '../services/nextStep';
import { describeLock } from '../services/pathRows';
import { CORRECT_ANSWER_XP } from '../services/xp';
import { CENTERED, SPACING } from '../theme/layout';
import { PASS_PCT } from '../utils/constants';
import { SESSION_LABELS, formatExpertScore } from '../utils/labels';

const CurriculumProgress = ({ learnerData }) => {
  const content = useContent();
  const { modules } = content;
  const count = countCompletedModules(modules, learnerData.moduleProgress);
  return (
    <SurfaceCard
      title="Modules completed"
      detail={`${count} of ${modules.length}`}
    >
      <XpBar fraction={count / modules.length} />
      <AppText variant="caption" color="textMuted">
        {describeLock(learnerData, content)}
      </AppText>
    </SurfaceCard>
  );
};

export const ExpertChallengeScreen = ({ navigation }) => {
  const content = useContent();
  const { learnerData } = useLearner();
  const isOpen = isExpertChallengeOpen(learnerData, content);
  return (
    <BarScreen>
      <TopBar title={SESSION_LABELS.expert} onBack={navigation.goBack} />
      <ContentScroll>
        <SurfaceCard style={styles.hero}>
          <AchievementBadge
            icon={isOpen ? 'crown' : 'lock'}
            isEarned={isOpen}
            size={104}
          />
          <AppText variant="display" isCentered isHeading>
            {isOpen ? 'The fine print' : 'Still locked'}
          </AppText>
          <AppText color="textMuted" isCentered>
            {isOpen
              ? 'The whole curriculum, at its hardest.'
              : 'It opens when every module is complete.'}
          </AppText>
          {isOpen && (
            <AppText variant="bodyBold" color="xp">
              {formatExpertScore(learnerData.profile.expertBestPct)}
            </AppText>
          )}
        </SurfaceCard>
        {!isOpen && <CurriculumProgress learnerData={learnerData} />}
        <RowCard>
          <InfoRow
            icon="scale-balance"
            title={`${content.expertQuestions.length} questions`}
            detail="Thresholds, edge cases and fine print"
          />
          <InfoRow
            icon="lightning-bolt"
            title={`${CORRECT_ANSWER_XP.expert} XP per right answer`}
            detail="No time limit. Retake it any time"
          />
          <InfoRow
            icon="crown"
            title={`Score ${PASS_PCT}% or more`}
            detail="To earn the expert achievement"
          />
        </RowCard>
      </ContentScroll>
      <ScreenFooter fadeColor="background">
        {isOpen ? (
          <PillButton
            label="Start the challenge"
            onPress={() => navigation.replace(ROUTES.QUESTIONS, EXPERT_STEP)}
          />
        ) : (
          <PillButton
            label="Back to the path"
            variant="secondary"
            onPress={navigation.goBack}
          />
        )}
      </ScreenFooter>
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  hero: {
    ...CENTERED,
    flexGrow: 1,
    gap: SPACING.sm,
  },
});
