import { TextInput, View } from 'react-native';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII, ROW, SPACING } from '../theme/layout';
import { FONTS, MAX_FIXED_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TapTarget } from './TapTarget';

const PLACEHOLDER = 'Look up any term or acronym';

/** Looks like the search field, and opens the screen that has it. */
export const SearchButton = ({ onPress }) => {
  const styles = useStyles();
  return (
    <TapTarget
      accessibilityLabel={PLACEHOLDER}
      onPress={onPress}
      style={styles.pill}
    >
      <AppIcon name="magnify" color="onFieldMuted" />
      <AppText
        color="onFieldMuted"
        numberOfLines={1}
        style={styles.placeholder}
      >
        {PLACEHOLDER}
      </AppText>
    </TapTarget>
  );
};

export const SearchField = ({ value, autoFocus, onChangeText }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.pill}>
      <AppIcon name="magnify" color="onField" />
      <TextInput
        accessibilityLabel="Search the glossary"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.onFieldMuted}
        returnKeyType="search"
        selectionColor={colors.fieldSelection}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel="Clear search"
          color="onFieldMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    ...ROW,
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.field,
  },
  placeholder: { flex: 1, marginRight: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.onField,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
