// The colour pairs are read from the rendered screens, so a new pair needs no entry here.
import { SCREEN_STATES } from '../support/screenStates';
import { listColorPairs } from '../support/screenTree';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG relative luminance of a #RRGGBB colour. */
const calculateLuminance = color => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => Number(`0x${color.slice(index, index + 2)}`) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrastRatio = (...colors) => {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('the contrast ratio of %s on white is %d', (color, ratio) => {
  expect(calculateContrastRatio(color, '#FFFFFF')).toBeCloseTo(ratio);
});

describe.each(['light', 'dark'])('%s theme', colorScheme => {
  test.each(SCREEN_STATES)(
    '$name: each text has a contrast of 4.5:1',
    ({ showState }) => {
      showState(colorScheme);

      const pairs = listColorPairs().map(pair => ({
        ...pair,
        ratio: calculateContrastRatio(pair.color, pair.backgroundColor),
      }));

      expect(pairs).not.toEqual([]);
      // A colour that is not #RRGGBB gives NaN, and fails too.
      expect(
        pairs.filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO)),
      ).toEqual([]);
    },
  );
});
