import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { AnswerOption } from './AnswerOption';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { SurfaceCard } from './SurfaceCard';

const getOptionStatus = (optionIndex, correctIndex, selectedIndex) => {
  if (selectedIndex === null) {
    return 'open';
  }
  if (optionIndex === correctIndex) {
    return 'correct';
  }
  return optionIndex === selectedIndex ? 'wrong' : 'other';
};

/**
 * One question. `feedback` follows the options in the scroll content, so it
 * never covers them; on a short screen the first marked option scrolls to the top.
 */
export const QuestionView = ({
  overline,
  item,
  isPair,
  selectedIndex,
  feedback,
  onSelect,
}) => {
  const scrollRef = useRef(null);
  const optionOffsetsRef = useRef([]);

  const revealFeedback = () => {
    if (selectedIndex !== null) {
      const markedIndex = Math.min(selectedIndex, item.correctIndex);
      scrollRef.current.scrollTo({
        y: optionOffsetsRef.current[markedIndex] - SPACING.sm,
      });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      contentContainerStyle={styles.scrollContent}
      onContentSizeChange={revealFeedback}
    >
      <View style={CONTENT_COLUMN}>
        <EntranceView
          movement="slide"
          style={[styles.question, isPair && styles.pairQuestion]}
        >
          <View style={styles.prompt}>
            <AppText variant="overline" color="accent">
              {overline}
            </AppText>
            <AppText variant={isPair ? 'title' : 'prompt'} isHeading>
              {isPair ? 'Which term is this?' : item.prompt}
            </AppText>
            {isPair && (
              <SurfaceCard style={styles.clue}>
                <AppText variant="lead">{item.prompt}</AppText>
              </SurfaceCard>
            )}
          </View>
          {item.options.map((option, index) => (
            <AnswerOption
              key={option}
              label={option}
              status={getOptionStatus(index, item.correctIndex, selectedIndex)}
              isTile={isPair}
              onPress={() => onSelect(index)}
              onLayout={event => {
                optionOffsetsRef.current[index] = event.nativeEvent.layout.y;
              }}
            />
          ))}
        </EntranceView>
      </View>
      {feedback}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  // No horizontal padding here: Yoga ignores it in a child's percentage minWidth.
  question: { gap: 10, paddingVertical: SPACING.sm },
  // Two tiles share a row, unless their names need a row each.
  pairQuestion: { flexDirection: 'row', flexWrap: 'wrap' },
  prompt: { width: '100%', gap: SPACING.sm, marginBottom: SPACING.xs },
  clue: { padding: SPACING.screen, marginTop: SPACING.xs },
});
