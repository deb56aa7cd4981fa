import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CONTENT_COLUMN, RADII, ROW, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AcornMascot } from './AcornMascot';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';

const MASCOT_SIZE = 76;
const MASCOT_OVERHANG = scaleSize(30);

export const VERDICTS = {
  correct: {
    title: 'Correct',
    icon: 'check-circle',
    color: 'accent',
    pose: 'celebrating',
  },
  wrong: {
    title: 'Not quite',
    icon: 'close-circle',
    color: 'danger',
    pose: 'thinking',
  },
};

export const FeedbackPanel = ({ verdict, earnedXp, explanation }) => {
  const styles = useStyles();
  return (
    <EntranceView style={styles.container}>
      <View style={styles.panel}>
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppIcon name={verdict.icon} size={24} color={verdict.color} />
            <AppText variant="title" color={verdict.color} isHeading>
              {verdict.title}
            </AppText>
            {earnedXp > 0 && (
              <AppText variant="captionBold" color="xp">
                +{earnedXp} XP
              </AppText>
            )}
          </View>
          <AppText>{explanation}</AppText>
        </View>
      </View>
      <View style={styles.mascotLayer}>
        <View style={styles.mascot}>
          <AcornMascot pose={verdict.pose} size={MASCOT_SIZE} />
        </View>
      </View>
    </EntranceView>
  );
};

const useStyles = createStyleHook(({ colors, raisedShadow }) => ({
  container: { marginTop: 'auto', paddingTop: MASCOT_OVERHANG },
  panel: {
    borderTopLeftRadius: RADII.largeCard,
    borderTopRightRadius: RADII.largeCard,
    backgroundColor: colors.surface,
    boxShadow: raisedShadow,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingTop: SPACING.screen,
    paddingBottom: SPACING.md,
  },
  heading: {
    ...ROW,
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingRight: scaleSize(MASCOT_SIZE),
  },
  mascotLayer: { position: 'absolute', top: 0, left: 0, right: 0 },
  mascot: { ...CONTENT_COLUMN, alignItems: 'flex-end' },
}));
