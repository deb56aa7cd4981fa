import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { TransitionGuard, useGuardOnUnmount } from './TransitionGuard';

/** Shown while mounted. Android back and the VoiceOver escape call onDismiss. */
export const ModalDialog = ({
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
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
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
    </Modal>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  dialog: {
    width: '100%',
    maxWidth: 350,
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
