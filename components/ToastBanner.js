import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/useTheme';
import { useCurrentToast } from '../hooks/useToast';
import { RADII, ROW, SPACING } from '../theme/layout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

export const ToastBanner = () => {
  const styles = useStyles();
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <EntranceView key={toast.message} style={styles.toast}>
        <AppIcon name={toast.icon} size={20} color="onPrimary" />
        <AppText variant="bodyBold" color="onPrimary" style={styles.message}>
          {toast.message}
        </AppText>
      </EntranceView>
    </View>
  );
};

const useStyles = createStyleHook(({ colors, raisedShadow }) => ({
  layer: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...ROW,
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: raisedShadow,
  },
  message: { flexShrink: 1 },
}));
