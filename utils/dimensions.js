import { Dimensions } from 'react-native';

const BASE_WIDTH = 390;
const MIN_SCALE_FACTOR = 0.9;
const MAX_SCALE_FACTOR = 1.2;

const { width, height } = Dimensions.get('window');
const scaleFactor = Math.min(
  MAX_SCALE_FACTOR,
  Math.max(MIN_SCALE_FACTOR, Math.min(width, height) / BASE_WIDTH),
);

/** Converts a size designed for a 390-point screen, rounded to half a point. */
export const scaleSize = size => Math.round(size * scaleFactor * 2) / 2;
