/**
 * Doubles the size of all text in `page`, as the system setting does on a
 * phone. Icons keep their size. Limits from maxFontSizeMultiplier, which
 * react-native-web drops, are read from the React element.
 */
export const doubleTextSize = page =>
  page.addInitScript(() => {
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

    const scaleElement = element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('DMSans')) {
        const scale = Math.min(2, getMaxScale(element));
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    };

    new MutationObserver(() =>
      document.body
        ?.querySelectorAll(
          ':is([dir=auto], span, input):not([style*=font-size])',
        )
        .forEach(scaleElement),
    ).observe(document, { childList: true, subtree: true });
  });
