import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/layout';
import { formatMonth } from '../utils/dates';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const Footnote = ({ icon, text }) => {
  const styles = useStyles();
  return (
    <View style={styles.footnote}>
      <AppIcon name={icon} size={17} />
      <AppText variant="caption" color="textMuted" style={styles.footnoteText}>
        {text}
      </AppText>
    </View>
  );
};

/** The definition, example, aliases, source and date of a term. */
export const TermDefinition = ({ term }) => {
  const styles = useStyles();
  const { definition, example, aliases, source, verifiedMonth } = term;
  return (
    <View style={styles.container}>
      <AppText variant="lead">{definition}</AppText>
      <View accessible style={styles.example}>
        <AppText variant="overline" color="textMuted">
          At work
        </AppText>
        <AppText>“{example}”</AppText>
      </View>
      <View style={styles.footnotes}>
        {aliases.length > 0 && (
          <Footnote icon="tag-outline" text={`Also: ${aliases.join(', ')}`} />
        )}
        {source && (
          <Footnote icon="book-open-variant" text={`Source: ${source}`} />
        )}
        {verifiedMonth && (
          <Footnote
            icon="calendar-check-outline"
            text={`As of ${formatMonth(verifiedMonth)}`}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, gap: SPACING.lg },
  example: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceRaised,
  },
  footnotes: { marginTop: 'auto', gap: SPACING.xs },
  footnote: { flexDirection: 'row', gap: SPACING.sm },
  footnoteText: { flex: 1 },
}));
