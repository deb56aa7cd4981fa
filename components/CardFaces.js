import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CENTERED, RADII, ROW, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TermDefinition } from './TermDefinition';

const EMBLEM_SIZE = scaleSize(92);

export const CardFront = ({ term, module, badge }) => {
  const styles = useStyles();
  return (
    <>
      <AppText variant="overline" color="accent">
        {module.title}
      </AppText>
      <View style={styles.frontCenter}>
        <View style={styles.emblem}>
          <AppIcon name={module.icon} size={44} color="accent" />
        </View>
        <AppText variant="display" isCentered style={styles.frontTerm}>
          {term.term}
        </AppText>
        {badge && (
          <View style={styles.badge}>
            <AppIcon name={badge.icon} size={16} color="accent" />
            <AppText variant="captionBold" color="accent">
              {badge.label}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.hint}>
        <AppIcon name="gesture-tap" size={20} />
        <AppText variant="caption" color="textMuted" style={styles.hintText}>
          Tap the card to turn it over
        </AppText>
      </View>
    </>
  );
};

export const CardBack = ({ term, module }) => {
  const styles = useStyles();
  return (
    <>
      <View style={styles.backHeading}>
        <AppText variant="overline" color="accent">
          {module.title}
        </AppText>
        <AppText variant="display" isHeading>
          {term.term}
        </AppText>
        {term.fullName && <AppText color="textMuted">{term.fullName}</AppText>}
      </View>
      <View style={styles.rule} />
      <TermDefinition term={term} />
    </>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  frontCenter: { ...CENTERED, flexGrow: 1, gap: SPACING.lg },
  emblem: {
    ...CENTERED,
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    backgroundColor: colors.accentSoft,
  },
  frontTerm: { alignSelf: 'stretch' },
  badge: {
    ...ROW,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.progressTrack,
  },
  rule: {
    width: 40,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  hint: { ...ROW, justifyContent: 'center', gap: SPACING.sm },
  hintText: { flexShrink: 1 },
  backHeading: { gap: SPACING.xs },
}));
