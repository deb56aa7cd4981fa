import { scaleSize } from '../utils/dimensions';

// Weights are selected by family: fontWeight picks the system font on Android.
export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize: scaleSize(fontSize),
  lineHeight: scaleSize(lineHeight),
});

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.bold, 28, 34),
  title: createTextStyle(FONTS.bold, 21, 28),
  prompt: createTextStyle(FONTS.bold, 19, 26),
  lead: createTextStyle(FONTS.regular, 17.5, 26),
  body: createTextStyle(FONTS.regular, 16, 23),
  bodyBold: createTextStyle(FONTS.bold, 16, 23),
  caption: createTextStyle(FONTS.regular, 13.5, 19),
  captionBold: createTextStyle(FONTS.bold, 13.5, 19),
  small: createTextStyle(FONTS.medium, 12, 16),
  overline: {
    ...createTextStyle(FONTS.bold, 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** Limit on the system text size in bars and charts, which cannot scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** Limits by variant, at which a long word still fits a phone's width. */
export const MAX_FONT_SCALES = { display: 1.4, title: 1.7 };
