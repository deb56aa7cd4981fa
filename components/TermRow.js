import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { StrengthMeter } from './StrengthMeter';
import { TapTarget } from './TapTarget';

/** A term with its strength. With `hasPreview`, the start of its definition replaces the strength's name. */
export const TermRow = memo(
  ({ term, strength, strengthLabel, hasPreview = false, onPress }) => (
    <TapTarget
      accessibilityLabel={`${term.term}, ${strengthLabel}`}
      onPress={() => onPress(term.id)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant={hasPreview ? 'bodyBold' : 'body'}>
          {term.term}
        </AppText>
        {hasPreview && term.fullName && (
          <AppText variant="caption" color="accent">
            {term.fullName}
          </AppText>
        )}
        {hasPreview && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {term.definition}
          </AppText>
        )}
      </View>
      {!hasPreview && (
        <AppText variant="caption" color="textMuted" style={styles.strength}>
          {strengthLabel}
        </AppText>
      )}
      <StrengthMeter strength={strength} />
    </TapTarget>
  ),
);

const styles = StyleSheet.create({
  row: { ...ROW, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  strength: { maxWidth: '42%', textAlign: 'right' },
});
