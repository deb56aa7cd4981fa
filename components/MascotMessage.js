import { StyleSheet, View } from 'react-native';
import { CENTERED, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AcornMascot } from './AcornMascot';
import { AppText } from './AppText';

/** An empty or error state. `children` are its actions. */
export const MascotMessage = ({ pose, title, message, children }) => (
  <View style={styles.container}>
    <AcornMascot pose={pose} size={112} />
    <AppText variant="title" isCentered isHeading>
      {title}
    </AppText>
    <AppText color="textMuted" isCentered style={styles.message}>
      {message}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { ...CENTERED, gap: SPACING.sm, paddingVertical: SPACING.screen },
  message: { maxWidth: scaleSize(320), marginBottom: SPACING.sm },
});
