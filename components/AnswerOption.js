import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CENTERED, RADII, ROW, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const MARKS = {
  correct: { icon: 'check-circle', color: 'accent', label: 'correct answer' },
  wrong: { icon: 'close-circle', color: 'danger', label: 'your answer, wrong' },
};

/** `status` is 'open' before the answer, then 'correct', 'wrong' or 'other'. */
export const AnswerOption = ({ label, status, isTile, ...targetProps }) => {
  const styles = useStyles();
  const mark = MARKS[status];
  return (
    <TapTarget
      accessibilityLabel={mark ? `${label}, ${mark.label}` : label}
      disabled={status !== 'open'}
      style={[styles.option, isTile && styles.tile, styles[status]]}
      {...targetProps}
    >
      <AppText
        variant={isTile ? 'bodyBold' : 'body'}
        isCentered={isTile}
        color={status === 'other' ? 'textMuted' : 'text'}
        style={!isTile && styles.label}
      >
        {label}
      </AppText>
      <View style={styles.mark}>
        {mark && <AppIcon name={mark.icon} color={mark.color} />}
      </View>
    </TapTarget>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    ...ROW,
    gap: SPACING.xs,
    minHeight: scaleSize(56),
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    flexBasis: '40%',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.sm,
    paddingTop: scaleSize(30),
    borderRadius: RADII.card,
  },
  open: { borderColor: colors.progressTrack },
  correct: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  label: { flex: 1 },
  // Reserved before the answer, so that the mark does not re-wrap the label.
  mark: { ...CENTERED, width: scaleSize(22), height: scaleSize(24) },
}));
