import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../hooks/useDependencies';
import { useTheme } from '../hooks/useTheme';

const FADE_HEIGHT = 12;

/** Softens the `edge` ('top' or 'bottom') of its parent, where scrolling content is cut. */
export const EdgeFade = ({ edge, color = 'background' }) => {
  const { LinearGradient } = useDependencies();
  const opaque = useTheme().colors[color];
  const clear = `${opaque}00`;
  return (
    <View style={[styles.layer, styles[edge]]}>
      <LinearGradient
        colors={edge === 'top' ? [opaque, clear] : [clear, opaque]}
        style={styles.gradient}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  gradient: { height: FADE_HEIGHT },
});
