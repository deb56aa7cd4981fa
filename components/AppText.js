import { createContext, use } from 'react';
import { Text } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import {
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
} from '../theme/typography';

const MaxFontScaleContext = createContext(undefined);

/** Limits the system text size of every AppText inside it. */
export const FontScaleLimit = ({ children }) => (
  <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
    {children}
  </MaxFontScaleContext>
);

/** `variant` is a key of TEXT_STYLES, and `color` a theme colour name. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isHeading = false,
  style,
  ...textProps
}) => {
  const colorStyles = useColorStyles();
  const styles = useStyles();
  return (
    <Text
      accessibilityRole={isHeading ? 'header' : undefined}
      maxFontSizeMultiplier={
        use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant]
      }
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const useStyles = createStyleHook(() => ({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
}));
