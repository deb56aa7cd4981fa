import { Dimensions } from 'react-native';

const UNSCALED_TEXT_SELECTOR =
  ':is([dir=auto], span, input):not([style*=font-size])';

// react-native-web drops maxFontSizeMultiplier, so it is read from the React tree.
const getMaxScale = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
};

const scaleElement = (element, fontScale) => {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  if (fontFamily.includes('DMSans')) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
};

/** Imitates a phone's text size setting, which browsers do not pass to the app. */
export const simulateFontScale = fontScale => {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() =>
    document.body
      .querySelectorAll(UNSCALED_TEXT_SELECTOR)
      .forEach(element => scaleElement(element, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
};
