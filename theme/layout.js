import { scaleSize } from '../utils/dimensions';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: scaleSize(12),
  lg: scaleSize(16),
  screen: scaleSize(20),
  xl: scaleSize(24),
};

export const RADII = { pill: 30, largeCard: 25, card: 18, tile: 14 };

export const MIN_TARGET_SIZE = 48;

/** Centres content in a readable column on wide screens. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: SPACING.screen,
};

export const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
};

export const CENTERED = { alignItems: 'center', justifyContent: 'center' };

export const DURATIONS_MS = { transition: 300, flip: 350, progress: 600 };
