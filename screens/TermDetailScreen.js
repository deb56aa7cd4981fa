import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { ActionRow } from '../components/IconRow';
import { PillButton } from '../components/PillButton';
import {
  BarScreen,
  BottomInset,
  ContentScroll,
  ScreenFooter,
} from '../components/ScreenLayout';
import { StrengthMeter } from '../components/StrengthMeter';
import { CardHeading, RowCard, SurfaceCard } from '../components/SurfaceCard';
import { TermDefinition } from '../components/TermDefinition';
import { TopBar } from '../components/TopBar';
import { useContent } from '../hooks/useDependencies';
import { useLearner, useLearnerStore } from '../hooks/useLearner';
import { useShowToast } from '../hooks/useToast';
import { ROUTES } from '../navigation/routeNames';
import { isDue } from '../services/cardScheduler';
import { describeLock } from '../services/pathRows';
import { describeNextReview, describeStrength } from '../services/termStrength';
import { ROW, SPACING } from '../theme/layout';

const StrengthCard = ({ cardState, today }) => {
  const { strength, strengthLabel } = describeStrength(cardState);
  return (
    <SurfaceCard accessible style={ROW}>
      <View style={styles.texts}>
        <AppText variant="bodyBold">{strengthLabel}</AppText>
        <AppText variant="caption" color="textMuted">
          {describeNextReview(cardState, today)}
        </AppText>
      </View>
      <StrengthMeter strength={strength} />
    </SurfaceCard>
  );
};

export const TermDetailScreen = ({ navigation, route }) => {
  const content = useContent();
  const store = useLearnerStore();
  const showToast = useShowToast();
  const { learnerData, today } = useLearner();
  const term = content.getTerm(route.params.termId);
  const module = content.getModule(term.moduleId);
  const unit = content.getUnit(module.unitId);
  const cardState = learnerData.cardStates.get(term.id);
  const isInReview = cardState !== undefined && isDue(cardState, today);
  const confusedTerms = content.listConfusedTerms(term.id);
  const isLocked =
    learnerData.moduleProgress.get(module.id).status === 'locked';

  // The toast comes first, so that a failed save replaces it.
  const addToReview = () => {
    showToast('Added to your review', 'check-circle');
    store.addToReview(term.id);
  };

  const openModule = () =>
    isLocked
      ? showToast(describeLock(learnerData, content), 'lock')
      : navigation.popTo(ROUTES.MODULE_DETAIL, { moduleId: module.id });

  return (
    <BarScreen>
      <TopBar title={term.term} onBack={navigation.goBack} />
      <ContentScroll>
        <SurfaceCard style={styles.definition}>
          {term.fullName && (
            <AppText variant="prompt" color="accent">
              {term.fullName}
            </AppText>
          )}
          <TermDefinition term={term} />
        </SurfaceCard>
        <StrengthCard cardState={cardState} today={today} />
        {confusedTerms.length > 0 && (
          <>
            <CardHeading title="Often confused with" />
            <RowCard>
              {confusedTerms.map(({ term: otherTerm, explanation }) => (
                <ActionRow
                  key={otherTerm.id}
                  title={otherTerm.term}
                  detail={explanation}
                  onPress={() =>
                    navigation.push(ROUTES.TERM_DETAIL, {
                      termId: otherTerm.id,
                    })
                  }
                />
              ))}
            </RowCard>
          </>
        )}
        <CardHeading title="Taught in" />
        <RowCard>
          <ActionRow
            icon={module.icon}
            title={module.title}
            detail={`Unit ${unit.order} · ${isLocked ? 'Locked' : unit.title}`}
            accessory={isLocked ? <AppIcon name="lock" /> : undefined}
            onPress={openModule}
          />
        </RowCard>
        {isInReview && <BottomInset />}
      </ContentScroll>
      {!isInReview && (
        <ScreenFooter fadeColor="background">
          <PillButton
            label="Add to my review"
            icon="plus"
            onPress={addToReview}
          />
        </ScreenFooter>
      )}
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  definition: { padding: SPACING.screen },

  texts: { flex: 1 },
});
