import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { formatCount } from '../utils/numbers';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { DisclosureRow } from './DisclosureRow';
import { RowCard } from './SurfaceCard';

const Mistake = ({ prompt, correctAnswer, explanation }) => (
  <View accessible style={styles.mistake}>
    {prompt && <AppText>{prompt}</AppText>}
    <View style={styles.answer}>
      <AppIcon name="check-circle" color="accent" />
      <AppText variant="bodyBold" color="accent" style={styles.answerText}>
        {correctAnswer}
      </AppText>
    </View>
    <AppText variant="caption" color="textMuted">
      {explanation}
    </AppText>
  </View>
);

export const MistakeList = ({ mistakes, onExpand }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View
      style={CONTENT_COLUMN}
      onLayout={event => isExpanded && onExpand(event.nativeEvent.layout.y)}
    >
      <RowCard>
        <DisclosureRow
          title={`Go over your ${formatCount(mistakes.length, 'mistake')}`}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          mistakes.map((mistake, index) => (
            <Mistake key={index} {...mistake} />
          ))}
      </RowCard>
    </View>
  );
};

const styles = StyleSheet.create({
  mistake: { gap: SPACING.sm, padding: SPACING.lg },
  answer: { flexDirection: 'row', gap: SPACING.sm },
  answerText: { flex: 1 },
});
