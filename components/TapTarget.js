import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/layout';

/** The base of every control: a role, a label, a minimum size and a pressed state. */
export const TapTarget = ({
  accessibilityRole = 'button',
  accessibilityLabel,
  style,
  ...pressableProps
}) => (
  <Pressable
    accessibilityRole={accessibilityRole}
    accessibilityLabel={accessibilityLabel}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
