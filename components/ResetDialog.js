import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, SPACING } from '../theme/layout';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { AppText } from './AppText';
import { ModalDialog } from './ModalDialog';
import { PillButton } from './PillButton';

const RESET_WORD = 'RESET';
const FIELD_LABEL = `Type ${RESET_WORD} to confirm`;

/** onReset returns false when the reset failed. */
export const ResetDialog = ({ onReset, onDismiss }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [typedText, setTypedText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const inputRef = useRef(null);
  useAnnouncement(errorMessage);

  // With autoFocus, Android requests the keyboard before the dialog's window can take it.
  useEffect(() => {
    const timer = setTimeout(
      () => inputRef.current.focus(),
      DURATIONS_MS.transition,
    );
    return () => clearTimeout(timer);
  }, []);

  const changeText = text => {
    setTypedText(text);
    setErrorMessage(null);
  };

  const submitReset = () => {
    if (typedText.trim().toUpperCase() !== RESET_WORD) {
      setErrorMessage(`Type the word ${RESET_WORD} first.`);
    } else if (!onReset()) {
      setErrorMessage("Progress couldn't be reset. Please try again.");
    }
  };

  return (
    <ModalDialog
      title="Reset all progress?"
      message="Your streak, XP and lessons will be erased for good."
      onDismiss={onDismiss}
    >
      <AppText variant="captionBold">{FIELD_LABEL}</AppText>
      <TextInput
        ref={inputRef}
        accessibilityLabel={FIELD_LABEL}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        cursorColor={colors.accent}
        selectionColor={colors.accentMuted}
        value={typedText}
        onChangeText={changeText}
        onSubmitEditing={submitReset}
        style={[styles.input, errorMessage && styles.invalidInput]}
      />
      {errorMessage && (
        <AppText variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      <View style={styles.actions}>
        <View style={styles.action}>
          <PillButton
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={onDismiss}
          />
        </View>
        <View style={styles.action}>
          <PillButton
            label="Reset"
            variant="danger"
            isCompact
            onPress={submitReset}
          />
        </View>
      </View>
    </ModalDialog>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  invalidInput: { borderColor: colors.danger },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  action: { flexGrow: 1 },
}));
