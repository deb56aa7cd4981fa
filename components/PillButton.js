import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { CENTERED, RADII, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

export const BUTTON_VARIANTS = {
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'surfaceRaised', text: 'text' },
  danger: { background: 'dangerSoft', text: 'danger' },
};

export const PillButton = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  onPress,
}) => {
  const { colors } = useTheme();
  const { background, text } = BUTTON_VARIANTS[variant];
  return (
    <TapTarget
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <AppIcon name={icon} size={20} color={text} />}
      <AppText variant="bodyBold" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    ...CENTERED,
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: scaleSize(54) },
  label: { flexShrink: 1 },
});
