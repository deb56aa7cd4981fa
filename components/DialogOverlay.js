import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { TransitionGuard, useGuardOnUnmount } from './TransitionGuard';

/** A dialog that covers its parent while mounted. The VoiceOver escape calls onDismiss. */
export const DialogOverlay = ({
  illustration,
  title,
  message,
  onDismiss,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useGuardOnUnmount();
  return (
    <KeyboardAvoidingView
      accessibilityViewIsModal
      behavior="padding"
      onAccessibilityEscape={onDismiss}
      style={[styles.scrim, { paddingTop: insets.top }]}
    >
      <TransitionGuard transitionKey="open" isInitiallySettled={false}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <EntranceView style={styles.dialog}>
            {illustration && (
              <View style={styles.illustration}>{illustration}</View>
            )}
            <AppText variant="title" isCentered isHeading>
              {title}
            </AppText>
            <AppText color="textMuted" isCentered style={styles.message}>
              {message}
            </AppText>
            {children}
          </EntranceView>
          <View style={{ height: insets.bottom }} />
        </ScrollView>
      </TransitionGuard>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  dialog: {
    width: '100%',
    maxWidth: scaleSize(350),
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.screen,
    borderWidth: 1,
    borderColor: colors.progressTrack,
    borderRadius: RADII.largeCard,
    backgroundColor: colors.surface,
  },
  illustration: { alignItems: 'center' },
  message: { marginBottom: SPACING.sm },
}));
