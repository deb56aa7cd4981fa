import { FeedbackPanel, VERDICTS } from '../components/FeedbackPanel';
import { PillButton } from '../components/PillButton';
import { QuestionView } from '../components/QuestionView';
import { BottomInset, ScreenFooter } from '../components/ScreenLayout';
import { SessionFrame } from '../components/SessionFrame';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContent } from '../hooks/useDependencies';
import { useQuestionSession } from '../hooks/useQuestionSession';
import { createStyleHook } from '../hooks/useTheme';
import { ROUTES } from '../navigation/routeNames';
import { CORRECT_ANSWER_XP } from '../services/xp';
import { SESSION_LABELS } from '../utils/labels';

/** Runs a quiz, Confusable Pairs or the Expert Challenge. */
export const QuestionScreen = ({ navigation, route }) => {
  const { type, moduleId } = route.params;
  const styles = useStyles();
  const content = useContent();
  const session = useQuestionSession(route.params, summary =>
    navigation.replace(ROUTES.SUMMARY, { summary }),
  );
  const { item, itemIndex, selectedIndex } = session;
  const isAnswered = selectedIndex !== null;
  const isCorrect = selectedIndex === item.correctIndex;
  const verdict = isCorrect ? VERDICTS.correct : VERDICTS.wrong;
  useAnnouncement(
    isAnswered
      ? `${verdict.title}. The answer is: ${item.options[item.correctIndex]}. ${item.explanation}`
      : item.prompt,
  );

  return (
    <SessionFrame
      position={itemIndex + 1}
      completedCount={session.answeredCount}
      totalCount={session.itemCount}
      phaseKey={`${itemIndex}:${isAnswered}`}
      quitMessage="Your earlier progress is kept. The answers and XP from this lesson are lost."
      quitConfirmation={session.quitConfirmation}
      onClose={navigation.goBack}
    >
      <QuestionView
        key={itemIndex}
        overline={
          type === 'quiz'
            ? content.getModule(moduleId).title
            : SESSION_LABELS[type]
        }
        item={item}
        isPair={type === 'pairs'}
        selectedIndex={selectedIndex}
        feedback={
          isAnswered && (
            <FeedbackPanel
              verdict={verdict}
              earnedXp={isCorrect ? CORRECT_ANSWER_XP[type] : 0}
              explanation={item.explanation}
            />
          )
        }
        onSelect={session.selectOption}
      />
      {isAnswered ? (
        <ScreenFooter fadeColor="surface" style={styles.footer}>
          <PillButton label="Next" onPress={session.showNextItem} />
        </ScreenFooter>
      ) : (
        <BottomInset />
      )}
    </SessionFrame>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  footer: { backgroundColor: colors.surface },
}));
