import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, ROW, SPACING } from '../theme/layout';
import { AcornMascot } from './AcornMascot';
import { AppText, FontScaleLimit } from './AppText';
import { DialogOverlay } from './DialogOverlay';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';
import { PlainScreen } from './ScreenLayout';
import { TransitionGuard } from './TransitionGuard';
import { XpBar } from './XpBar';

// Not a Modal: presenting one while iOS cancels a back swipe can freeze the app.
const QuitDialog = ({ message, onCancel, onConfirm }) => (
  <DialogOverlay
    illustration={<AcornMascot pose="thinking" size={88} />}
    title="Quit this lesson?"
    message={message}
    onDismiss={onCancel}
  >
    <PillButton label="Keep going" onPress={onCancel} />
    <PillButton label="Quit" variant="danger" onPress={onConfirm} />
  </DialogOverlay>
);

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
  <>
    <View
      aria-hidden={quitConfirmation.isVisible}
      collapsable={false}
      style={styles.session}
    >
      <PlainScreen>
        <View style={styles.header}>
          <View style={styles.closeButton}>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              onPress={onClose}
            />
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
      </PlainScreen>
    </View>
    {quitConfirmation.isVisible && (
      <QuitDialog message={quitMessage} {...quitConfirmation} />
    )}
  </>
);

const styles = StyleSheet.create({
  session: { flex: 1 },
  header: { ...CONTENT_COLUMN, ...ROW, paddingTop: SPACING.xs },
  closeButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  bar: { flex: 1 },
});
