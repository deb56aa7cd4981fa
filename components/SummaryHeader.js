import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDependencies } from '../hooks/useDependencies';
import { GRADIENTS } from '../theme/colors';
import { CENTERED, DURATIONS_MS, RADII, SPACING } from '../theme/layout';
import { AcornMascot } from './AcornMascot';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { DeferredContent } from './DeferredContent';
import { EntranceView } from './EntranceView';

const MASCOT_HEIGHT_RATIO = 0.165;
const CONFETTI_STAGGER_MS = 70;
const SPARKLE = { name: 'star-four-points', color: 'gold' };
const LEAF = { name: 'leaf', color: 'leaf' };
const CONFETTI = [
  { ...SPARKLE, size: 20, position: { left: '4%', top: '38%' } },
  { ...LEAF, size: 20, position: { right: '2%', top: '26%' } },
  { ...SPARKLE, size: 16, position: { left: '17%', top: '10%' } },
  { ...SPARKLE, size: 14, position: { right: '16%', top: '4%' } },
  { ...LEAF, size: 17, position: { left: '12%', top: '74%' } },
  { ...SPARKLE, size: 18, position: { right: '9%', top: '66%' } },
];

export const SummaryHeader = ({ title, message, pose }) => {
  const { LinearGradient } = useDependencies();
  const { height } = useWindowDimensions();
  return (
    <LinearGradient colors={GRADIENTS.summary} style={styles.header}>
      <View style={styles.stage}>
        <DeferredContent>
          {pose === 'celebrating' &&
            CONFETTI.map(({ position, ...iconProps }, index) => (
              <EntranceView
                key={index}
                movement="pop"
                delayMs={DURATIONS_MS.transition + index * CONFETTI_STAGGER_MS}
                style={[styles.confetti, position]}
              >
                <AppIcon {...iconProps} />
              </EntranceView>
            ))}
        </DeferredContent>
        <EntranceView movement="pop" durationMs={DURATIONS_MS.progress}>
          <AcornMascot pose={pose} size={height * MASCOT_HEIGHT_RATIO} />
        </EntranceView>
      </View>
      <AppText variant="display" color="onPrimary" isCentered isHeading>
        {title}
      </AppText>
      <AppText color="onPrimary" isCentered>
        {message}
      </AppText>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADII.largeCard,
    borderBottomRightRadius: RADII.largeCard,
  },
  stage: { ...CENTERED, width: '100%', maxWidth: 400, alignSelf: 'center' },
  confetti: { position: 'absolute' },
});
