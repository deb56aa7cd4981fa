import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { EdgeFade } from './EdgeFade';

/** A screen that starts with a green bar, which reaches under the status bar. */
export const BarScreen = ({ children }) => (
  <View style={useStyles().screen}>
    <StatusBar barStyle="light-content" />
    {children}
  </View>
);

/** A screen that shows its background under the status bar. */
export const PlainScreen = ({ children }) => {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
};

/** Ends a list that reaches the bottom edge, clear of the home bar. */
export const BottomInset = () => (
  <View style={{ height: useSafeAreaInsets().bottom }} />
);

export const ContentScroll = ({ contentStyle, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[useStyles().content, contentStyle]}
  >
    {children}
  </ScrollView>
);

/** `fadeColor` softens the edge where scrolling content meets the footer. */
export const ScreenFooter = ({ fadeColor, style, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.lg);
  return (
    <View style={style}>
      {fadeColor && (
        <View>
          <EdgeFade edge="bottom" color={fadeColor} />
        </View>
      )}
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.sm },
}));
