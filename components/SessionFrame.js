import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, ROW, SPACING } from '../theme/layout';
import { AcornMascot } from './AcornMascot';
import { AppText, FontScaleLimit } from './AppText';
import { IconButton } from './IconButton';
import { ModalDialog } from './ModalDialog';
import { PillButton } from './PillButton';
import { PlainScreen } from './ScreenLayout';
import { TransitionGuard } from './TransitionGuard';
import { XpBar } from './XpBar';

/**
 * The close button, progress and quit confirmation of every session.
 * `phaseKey` changes whenever new controls appear.
 */
export const SessionFrame = ({
  position,
  completedCount,
  totalCount,
  phaseKey,
  quitMessage,
  quitConfirmation,
  onClose,
  children,
}) => (
  <PlainScreen>
    <View style={styles.header}>
      <View style={styles.closeButton}>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
      </View>
      <View style={styles.bar}>
        <XpBar fraction={completedCount / totalCount} />
      </View>
      <FontScaleLimit>
        <AppText
          variant="captionBold"
          color="textMuted"
          accessibilityLabel={`${position} of ${totalCount}`}
        >
          {position} / {totalCount}
        </AppText>
      </FontScaleLimit>
    </View>
    <TransitionGuard transitionKey={phaseKey}>{children}</TransitionGuard>
    {quitConfirmation.isVisible && (
      <ModalDialog
        illustration={<AcornMascot pose="thinking" size={88} />}
        title="Quit this lesson?"
        message={quitMessage}
        onDismiss={quitConfirmation.onCancel}
      >
        <PillButton label="Keep going" onPress={quitConfirmation.onCancel} />
        <PillButton
          label="Quit"
          variant="danger"
          onPress={quitConfirmation.onConfirm}
        />
      </ModalDialog>
    )}
  </PlainScreen>
);

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, ...ROW, paddingTop: SPACING.xs },
  closeButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  bar: { flex: 1 },
});
