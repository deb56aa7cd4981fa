import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme/layout';
import { AcornMascot } from './AcornMascot';
import { AppText } from './AppText';
import { ContentScroll } from './ScreenLayout';

// The mascot takes the height that the text and controls leave.
const RESERVED_HEIGHT = 465;
const MAX_MASCOT_SIZE = 170;
const MIN_MASCOT_SIZE = 64;

export const IntroPanel = ({ pose, title, message, children }) => {
  const { height } = useWindowDimensions();
  const mascotSize = Math.min(
    MAX_MASCOT_SIZE,
    Math.max(MIN_MASCOT_SIZE, height - RESERVED_HEIGHT),
  );
  return (
    <ContentScroll contentStyle={styles.panel}>
      <View style={styles.mascot}>
        <AcornMascot pose={pose} size={mascotSize} />
      </View>
      <AppText variant="display" color="accent" isCentered isHeading>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </ContentScroll>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxWidth: 480,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  mascot: { alignItems: 'center' },
  message: { marginBottom: SPACING.md },
});
