import { StyleSheet, View } from 'react-native';
import { AppText, FontScaleLimit } from '../components/AppText';
import { CardBack, CardFront } from '../components/CardFaces';
import { EntranceView } from '../components/EntranceView';
import { FlipCard } from '../components/FlipCard';
import { PillButton } from '../components/PillButton';
import { RatingButtons } from '../components/RatingButtons';
import { ScreenFooter } from '../components/ScreenLayout';
import { SessionFrame } from '../components/SessionFrame';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContent } from '../hooks/useDependencies';
import { useFlashcardSession } from '../hooks/useFlashcardSession';
import { ROUTES } from '../navigation/routeNames';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';

const getBadge = ({ isNew, isRepeat, intervals }) => {
  if (isRepeat) {
    return { icon: 'refresh', label: 'One more try' };
  }
  if (isNew) {
    return { icon: 'sprout', label: 'New term' };
  }
  return intervals.good === null
    ? { icon: 'dumbbell', label: 'Extra practice' }
    : null;
};

export const FlashcardScreen = ({ navigation, route }) => {
  const content = useContent();
  const session = useFlashcardSession(route.params, summary =>
    navigation.replace(ROUTES.SUMMARY, { summary }),
  );
  const { term, cardIndex, isFlipped } = session;
  const module = content.getModule(term.moduleId);
  useAnnouncement(
    isFlipped
      ? [term.fullName, term.definition].filter(Boolean).join('. ')
      : term.term,
  );

  return (
    <SessionFrame
      position={cardIndex + 1}
      completedCount={session.ratedCount}
      totalCount={session.cardCount}
      phaseKey={`${cardIndex}:${isFlipped}`}
      quitMessage="Your card ratings are kept. The XP from this lesson is lost."
      quitConfirmation={session.quitConfirmation}
      onClose={navigation.goBack}
    >
      <View style={styles.stage}>
        <EntranceView key={cardIndex} movement="slide" style={styles.card}>
          <FlipCard
            front={
              <CardFront
                term={term}
                module={module}
                badge={getBadge(session)}
              />
            }
            back={<CardBack term={term} module={module} />}
            accessibilityLabel={term.term}
            isFlipped={isFlipped}
            onFlip={session.flipCard}
          />
        </EntranceView>
      </View>
      <ScreenFooter>
        <FontScaleLimit>
          <AppText variant="caption" color="textMuted" isCentered>
            {isFlipped ? 'How well did you know it?' : 'What does it mean?'}
          </AppText>
        </FontScaleLimit>
        {isFlipped ? (
          <RatingButtons
            intervals={session.intervals}
            onRate={session.rateCard}
          />
        ) : (
          <PillButton label="Show definition" onPress={session.flipCard} />
        )}
      </ScreenFooter>
    </SessionFrame>
  );
};

const styles = StyleSheet.create({
  stage: {
    ...CONTENT_COLUMN,
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  card: { flex: 1, maxHeight: 720 },
});
