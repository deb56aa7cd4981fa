// Writes screenshots/<device>-<theme>/<tour>-<index>-<state>.png.
import { test } from './support/fixtures';

import { ERROR_TOURS, KEYBOARD_TOURS, TOURS } from './support/screenTours';

const ANIMATION_TIMEOUT_MS = 1600;

const SMALL_PHONE = {
  width: 320,
  height: 568,
  keyboardHeight: 253,
  insets: { top: 20 },
};
const PHONE = {
  width: 390,
  height: 844,
  keyboardHeight: 336,
  insets: { top: 47, bottom: 34 },
};
const TABLET = {
  width: 820,
  height: 1180,
  keyboardHeight: 340,
  insets: { top: 24, bottom: 20 },
};
const DEVICES = {
  small: SMALL_PHONE,
  phone: PHONE,
  tablet: TABLET,
  'large-text': { ...PHONE, pagePath: '/?fontScale=2' },
};

const defineTours = (tours, directoryName, device, options) => {
  test.describe(directoryName, () => {
    test.use(options);
    for (const [tourName, runTour] of Object.entries(tours)) {
      test(tourName, async ({ app, page }) => {
        const cdpSession = await page.context().newCDPSession(page);
        await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
          insets: device.insets,
        });

        let captureCount = 0;
        await runTour(app, async stateName => {
          captureCount += 1;
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: `screenshots/${directoryName}/${tourName}-${captureCount}-${stateName}.png`,
          });
        });
      });
    }
  });
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    const { width, height, keyboardHeight, pagePath = '/' } = device;
    const directoryName = `${deviceName}-${colorScheme}`;
    const options = {
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: 2,
      pagePath,
    };
    defineTours(TOURS, directoryName, device, options);
    defineTours(ERROR_TOURS, directoryName, device, {
      ...options,
      allowsConsoleErrors: true,
    });
    defineTours(KEYBOARD_TOURS, directoryName, device, {
      ...options,
      viewport: { width, height: height - keyboardHeight },
    });
  }
}
