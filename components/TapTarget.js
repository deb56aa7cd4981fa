import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/layout';

/** The base of every control: a role, a label, a minimum size and a pressed state. */
export const TapTarget = ({
  accessibilityRole = 'button',
  accessibilityLabel,
  style,
  onPress,
  ...pressableProps
}) => {
  // Undefined on the error screen, which is outside the navigator.
  const navigation = use(NavigationContext);

  // Focus moves at once, so a second press cannot navigate again before the next render.
  const handlePress = () => {
    if (navigation?.isFocused() ?? true) {
      onPress();
    }
  };

  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
