// Renders the launcher icons and launch images from assets/icon. Requires
// `chromium` on PATH, or its location in CHROMIUM_PATH.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../findChromium');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Lexleaf/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// Must equal ic_launcher_background in the Android colors.xml.
const ICON_BACKGROUND = '#CFE5CC';

// `size` is in points. `artworkRatio` is the width of the artwork relative to
// its background; 0.54 keeps it inside the safe zone of an adaptive icon.
const ADAPTIVE_LAYER = { size: 108, artworkRatio: 0.54 };
const LEGACY_ICON = {
  size: 48,
  artworkRatio: 0.8,
  background: ICON_BACKGROUND,
  margin: 2,
};
const LAUNCH_IMAGE = { size: 144, artworkRatio: 1 };

const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher_foreground', ...ADAPTIVE_LAYER },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    ...ADAPTIVE_LAYER,
    artwork: 'acorn-monochrome.svg',
  },
  { type: 'mipmap', name: 'ic_launcher', ...LEGACY_ICON, borderRadius: '18%' },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    ...LEGACY_ICON,
    borderRadius: '50%',
  },
  { type: 'drawable', name: 'launch_image', ...LAUNCH_IMAGE },
];

const IMAGES = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, ...image }) => ({
      ...image,
      scale,
      outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    })),
  ),
  ...[2, 3].map(scale => ({
    ...LAUNCH_IMAGE,
    scale,
    outputPath: `${IOS_CATALOG}/LaunchAcorn.imageset/LaunchAcorn@${scale}x.png`,
  })),
  {
    size: 1024,
    scale: 1,
    artworkRatio: 0.84,
    background: ICON_BACKGROUND,
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  },
];

const renderImage = async (
  browser,
  {
    size,
    scale,
    artworkRatio,
    outputPath,
    artwork = 'acorn.svg',
    background = 'none',
    borderRadius = 0,
    margin = 0,
  },
) => {
  const svg = fs.readFileSync(
    path.join(PROJECT_ROOT, 'assets/icon', artwork),
    'utf8',
  );
  const page = await browser.newPage({
    viewport: { width: size * scale, height: size * scale },
  });
  await page.setContent(`
    <style>
      div {
        position: fixed;
        inset: ${margin * scale}px;
        display: grid;
        place-items: center;
        background: ${background};
        border-radius: ${borderRadius};
      }
      svg { width: ${artworkRatio * 100}%; }
    </style>
    <div>${svg}</div>`);
  await page.screenshot({
    path: path.join(PROJECT_ROOT, outputPath),
    omitBackground: true,
  });
  await page.close();
};

const generateIcons = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    await renderImage(browser, image);
  }
  await browser.close();
};

generateIcons();
