import appConfig from '../../app.json';
import packageJson from '../../package.json';
import {
  readPngHeader,
  readText,
  readXml,
} from '../../scripts/native/projectFiles';

const RESOURCES = 'android/app/src/main/res';

const readManifest = sourceSet =>
  readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;

const { application } = readManifest('main');
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(
  'android/app/src/main/java/app/lexleaf/MainActivity.kt',
);

describe('identity', () => {
  test('the application id is app.lexleaf', () => {
    expect(buildScript).toContain('applicationId "app.lexleaf"');
  });

  test('the launcher label is Lexleaf', () => {
    expect(readXml(`${RESOURCES}/values/strings.xml`).resources.string).toEqual(
      { name: 'app_name', '#text': 'Lexleaf' },
    );
  });

  test('versionName equals the version in package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });

  test('MainActivity starts the component named in app.json', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appConfig.name}"`,
    );
  });

  test.each(['ic_launcher', 'ic_launcher_round'])(
    '%s is an adaptive icon with a monochrome layer',
    iconName => {
      expect(
        readXml(`${RESOURCES}/mipmap-anydpi-v26/${iconName}.xml`)[
          'adaptive-icon'
        ],
      ).toEqual({
        background: { drawable: '@color/ic_launcher_background' },
        foreground: { drawable: '@mipmap/ic_launcher_foreground' },
        monochrome: { drawable: '@mipmap/ic_launcher_monochrome' },
      });
    },
  );

  test.each([
    ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_round', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
    ['mipmap', 'ic_launcher_monochrome', [108, 162, 216, 324, 432]],
    ['drawable', 'launch_image', [144, 216, 288, 432, 576]],
  ])('%s/%s exists at every density', (type, name, expectedWidths) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density =>
        readPngHeader(`${RESOURCES}/${type}-${density}/${name}.png`).width,
    );

    expect(widths).toEqual(expectedWidths);
  });

  test.each([
    ['values', '#F4F6F1'],
    ['values-night', '#131313'],
  ])('the window background in %s is %s', (directory, expectedColor) => {
    expect(
      readXml(`${RESOURCES}/${directory}/colors.xml`).resources.color,
    ).toContainEqual({
      name: 'window_background',
      '#text': expectedColor,
    });
  });
});

describe('privacy', () => {
  test('the main manifest requests no permission', () => {
    expect(Object.keys(readManifest('main'))).toEqual(['application']);
  });

  test('the release manifest removes permissions merged from libraries', () => {
    expect(readManifest('release')).toEqual({
      'uses-permission': { node: 'removeAll' },
      permission: { node: 'removeAll' },
    });
  });

  test.each(['debug', 'debugOptimized'])(
    'the %s manifest requests only INTERNET',
    sourceSet => {
      expect(readManifest(sourceSet)['uses-permission']).toEqual({
        name: 'android.permission.INTERNET',
      });
    },
  );

  test('backup is disabled', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the directory that holds the MMKV files',
    section => {
      const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)[
        'data-extraction-rules'
      ];

      expect(rules[section].exclude).toContainEqual({
        domain: 'file',
        path: '.',
      });
    },
  );
});

describe('behaviour', () => {
  test('the activity is portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
  });

  test('the soft input mode is adjustResize', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  test('a theme change does not recreate the activity', () => {
    expect(application.activity.configChanges.split('|')).toContain('uiMode');
  });

  test('edge-to-edge is enabled', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  test('the fragment factory is set before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('signing', () => {
  test('the release build type uses the release signing config', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test.each([
    'LEXLEAF_KEYSTORE_PATH',
    'LEXLEAF_KEYSTORE_PASSWORD',
    'LEXLEAF_KEY_ALIAS',
    'LEXLEAF_KEY_PASSWORD',
  ])('%s is read from the environment', variableName => {
    expect(buildScript).toContain(`System.getenv("${variableName}")`);
  });
});
