import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { AnswerOption } from './AnswerOption';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { SurfaceCard } from './SurfaceCard';

// Characters, at font scale 1, of the longest word that fits half a small phone.
const MAX_TILE_WORD_LENGTH = 14;
// On a taller window the question moves down, toward the feedback.
const MAX_PHONE_HEIGHT = 940;

const canUseTiles = (options, fontScale) =>
  options
    .flatMap(option => option.split(/[ -]/))
    .every(word => word.length * fontScale <= MAX_TILE_WORD_LENGTH);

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
  const { height, fontScale } = useWindowDimensions();
  const hasTiles = isPair && canUseTiles(item.options, fontScale);
  const paddingTop = Math.max(0, height - MAX_PHONE_HEIGHT) / 2;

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
      <EntranceView
        movement="slide"
        style={[styles.question, hasTiles && styles.tiles]}
      >
        <View style={[styles.prompt, { paddingTop }]}>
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
            isTile={hasTiles}
            onPress={() => onSelect(index)}
            onLayout={event => {
              optionOffsetsRef.current[index] = event.nativeEvent.layout.y;
            }}
          />
        ))}
      </EntranceView>
      {feedback}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  question: { ...CONTENT_COLUMN, gap: 10, paddingVertical: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  prompt: { width: '100%', gap: SPACING.sm, marginBottom: SPACING.xs },
  clue: { padding: SPACING.screen, marginTop: SPACING.xs },
});
