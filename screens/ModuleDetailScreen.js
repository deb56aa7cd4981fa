import { useCallback } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { DeferredContent } from '../components/DeferredContent';
import { GoalRing } from '../components/GoalRing';
import { ActionRow } from '../components/IconRow';
import {
  BarScreen,
  BottomInset,
  ContentScroll,
} from '../components/ScreenLayout';
import { CardHeading, RowCard } from '../components/SurfaceCard';
import { TermRow } from '../components/TermRow';
import { TopBar } from '../components/TopBar';
import { useContent } from '../hooks/useDependencies';
import { useLearner } from '../hooks/useLearner';
import { createStyleHook } from '../hooks/useTheme';
import { ROUTES, STEP_ROUTES } from '../navigation/routeNames';
import { getModuleStepType } from '../services/nextStep';
import { listModuleActions } from '../services/stepTexts';
import {
  calculateMasteryPct,
  describeStrength,
} from '../services/termStrength';
import { ROW, SPACING } from '../theme/layout';
import { formatCount } from '../utils/numbers';

const ModuleHeading = ({ module, learnerData }) => {
  const styles = useStyles();
  const unit = useContent().getUnit(module.unitId);
  const { status, bestQuizPct } = learnerData.moduleProgress.get(module.id);
  const masteryPct = calculateMasteryPct(
    module.termIds,
    learnerData.cardStates,
  );
  const facts = [
    formatCount(module.termIds.length, 'term'),
    bestQuizPct > 0 && `Best quiz ${bestQuizPct}%`,
    status === 'completed' && 'Completed',
  ];
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText variant="overline" color="onPrimaryMuted">
          Unit {unit.order} · {unit.title}
        </AppText>
        <AppText
          variant={module.title.length > 16 ? 'title' : 'display'}
          color="onPrimary"
          isHeading
        >
          {module.title}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <GoalRing
        background="primary"
        fraction={masteryPct / 100}
        value={`${masteryPct}%`}
        caption="mastered"
        accessibilityLabel={`${masteryPct}% mastered`}
      />
    </View>
  );
};

export const ModuleDetailScreen = ({ navigation, route }) => {
  const styles = useStyles();
  const content = useContent();
  const { learnerData, today } = useLearner();
  const module = content.getModule(route.params.moduleId);
  const nextStepType = getModuleStepType(module, learnerData);
  const actions = listModuleActions(module, learnerData, content, today);

  const openTerm = useCallback(
    termId => navigation.navigate(ROUTES.TERM_DETAIL, { termId }),
    [navigation],
  );

  // The next module replaces this one, so that Back still leads to the Path.
  const startStep = step =>
    step.type === 'module'
      ? navigation.replace(ROUTES.MODULE_DETAIL, step)
      : navigation.navigate(STEP_ROUTES[step.type], step);

  return (
    <BarScreen>
      <TopBar onBack={navigation.goBack}>
        <ModuleHeading module={module} learnerData={learnerData} />
      </TopBar>
      <ContentScroll key={module.id}>
        <AppText variant="caption" color="textMuted">
          {module.description}
        </AppText>
        {actions.map(({ step, ...texts }) => {
          const isNext = step.type === nextStepType;
          return (
            <RowCard
              key={step.type}
              style={[styles.action, isNext && styles.nextAction]}
            >
              <ActionRow
                {...texts}
                overline={isNext ? 'Up next' : null}
                onPress={() => startStep(step)}
              />
            </RowCard>
          );
        })}
        <View style={styles.termsHeading}>
          <CardHeading title="Terms" />
        </View>
        <DeferredContent>
          <RowCard>
            {module.termIds.map(termId => (
              <TermRow
                key={termId}
                term={content.getTerm(termId)}
                {...describeStrength(learnerData.cardStates.get(termId))}
                onPress={openTerm}
              />
            ))}
          </RowCard>
        </DeferredContent>
        <BottomInset />
      </ContentScroll>
    </BarScreen>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  heading: { ...ROW, marginTop: -SPACING.xs },
  titles: { flex: 1, gap: SPACING.xs },
  action: { borderWidth: 2, borderColor: colors.surface },
  nextAction: { borderColor: colors.accent },
  termsHeading: { marginTop: SPACING.sm },
}));
