import appConfig from '../../app.json';
import packageJson from '../../package.json';
import {
  listFileNames,
  readPlist,
  readPngHeader,
  readText,
  readXml,
} from '../../scripts/native/projectFiles';

const CATALOG = 'ios/Lexleaf/Images.xcassets';

const infoPlist = readPlist('ios/Lexleaf/Info.plist');
const xcodeProject = readText('ios/Lexleaf.xcodeproj/project.pbxproj');

/** Returns the distinct values of `settingName` across all build configurations. */
const readBuildSetting = settingName => {
  const matches = xcodeProject.matchAll(
    new RegExp(`\\b${settingName} = "?(.*?)"?;`, 'g'),
  );
  return [...new Set([...matches].map(([, value]) => value))];
};

describe('identity', () => {
  test('the bundle identifier is app.lexleaf', () => {
    expect(readBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'app.lexleaf',
    ]);
  });

  test('the display name is Lexleaf', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Lexleaf');
  });

  test('MARKETING_VERSION equals the version in package.json', () => {
    expect(readBuildSetting('MARKETING_VERSION')).toEqual([
      packageJson.version,
    ]);
  });

  test('SceneDelegate starts the component named in app.json', () => {
    expect(readText('ios/Lexleaf/SceneDelegate.swift')).toContain(
      `withModuleName: "${appConfig.name}"`,
    );
  });

  test('the app icon is 1024 pixels square with no alpha channel', () => {
    expect(readPngHeader(`${CATALOG}/AppIcon.appiconset/AppIcon.png`)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each(['AppIcon.appiconset', 'LaunchAcorn.imageset'])(
    '%s references exactly the images that it contains',
    setName => {
      const { images } = JSON.parse(
        readText(`${CATALOG}/${setName}/Contents.json`),
      );

      expect(images.map(image => image.filename)).toEqual(
        listFileNames(`${CATALOG}/${setName}`, '.png'),
      );
    },
  );

  test('the launch screen shows only the acorn on the Background colour', () => {
    const { view } = readXml('ios/Lexleaf/LaunchScreen.storyboard').document
      .scenes.scene.objects.viewController;

    expect(view.subviews).toEqual({
      imageView: expect.objectContaining({ image: 'LaunchAcorn' }),
    });
    expect(view.color).toEqual({ key: 'backgroundColor', name: 'Background' });
  });

  test('the Background colour has a light and a dark value', () => {
    const { colors } = JSON.parse(
      readText(`${CATALOG}/Background.colorset/Contents.json`),
    );

    expect(colors).toMatchObject([
      { color: { components: { red: '0xF4', green: '0xF6', blue: '0xF1' } } },
      {
        appearances: [{ value: 'dark' }],
        color: { components: { red: '0x13', green: '0x13', blue: '0x13' } },
      },
    ]);
  });
});

describe('privacy', () => {
  test('Info.plist has no permission usage description', () => {
    expect(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });

  test('the MMKV directory is excluded from backups', () => {
    expect(infoPlist.disableMMKVBackup).toBe(true);
  });

  test('the privacy manifest declares no collection or tracking', () => {
    expect(readPlist('ios/Lexleaf/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('the privacy manifest is copied into the app bundle', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });
});

describe('behaviour', () => {
  test('phones are portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('Info.plist does not override the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBeUndefined();
  });

  test('the StatusBar component controls the status bar', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(false);
  });

  test('the scene manifest names SceneDelegate', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

describe('build', () => {
  test.each(listFileNames('ios/Lexleaf', '.swift'))(
    '%s is in the Sources phase',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
    },
  );

  test('the signing team is read from the environment', () => {
    expect(readBuildSetting('DEVELOPMENT_TEAM')).toEqual([
      '$(LEXLEAF_APPLE_TEAM_ID)',
    ]);
  });
});
