import { Modal } from 'react-native';
import { DialogOverlay } from './DialogOverlay';

/** A dialog in its own window, which covers the tab bar and takes Android back. */
export const ModalDialog = dialogProps => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    onRequestClose={dialogProps.onDismiss}
  >
    <DialogOverlay {...dialogProps} />
  </Modal>
);
