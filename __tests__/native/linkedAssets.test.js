import {
  listFileNames,
  readBytes,
  readPlist,
  readText,
  readXml,
} from '../../scripts/native/projectFiles';

const ANDROID_MAIN = 'android/app/src/main';

const fontNames = listFileNames('assets/fonts', '.ttf');
const clipNames = listFileNames('assets/sounds', '.mp3');

test('assets/sounds contains the four clips', () => {
  expect(clipNames).toEqual([
    'correct.mp3',
    'finished.mp3',
    'level_up.mp3',
    'wrong.mp3',
  ]);
});

test('assets/fonts contains three weights of DM Sans', () => {
  expect(fontNames).toEqual([
    'DMSans-Bold.ttf',
    'DMSans-Medium.ttf',
    'DMSans-Regular.ttf',
  ]);
});

describe('Android', () => {
  test.each([
    ['assets/fonts', `${ANDROID_MAIN}/assets/fonts`, '.ttf'],
    ['assets/sounds', `${ANDROID_MAIN}/res/raw`, '.mp3'],
  ])(
    '%s is copied unchanged to %s',
    (sourceDirectory, linkedDirectory, extension) => {
      const fileNames = listFileNames(sourceDirectory, extension);
      expect(listFileNames(linkedDirectory, extension)).toEqual(fileNames);

      const staleFileNames = fileNames.filter(
        fileName =>
          !readBytes(`${sourceDirectory}/${fileName}`).equals(
            readBytes(`${linkedDirectory}/${fileName}`),
          ),
      );
      expect(staleFileNames).toEqual([]);
    },
  );

  test('the resource shrinker keeps every clip', () => {
    const { keep } = readXml(
      `${ANDROID_MAIN}/res/raw/app_lexleaf_keep.xml`,
    ).resources;

    expect(keep.split(',')).toEqual(
      clipNames.map(clipName => `@raw/${clipName.replace('.mp3', '')}`),
    );
  });
});

describe('iOS', () => {
  const xcodeProject = readText('ios/Lexleaf.xcodeproj/project.pbxproj');

  test('the project references exactly the fonts and clips in assets', () => {
    const referencedPaths = xcodeProject.match(
      /(?<=\.\.\/)assets\/[\w/-]+\.(ttf|mp3)/g,
    );

    expect(referencedPaths.sort()).toEqual([
      ...fontNames.map(fontName => `assets/fonts/${fontName}`),
      ...clipNames.map(clipName => `assets/sounds/${clipName}`),
    ]);
  });

  test.each([...fontNames, ...clipNames])(
    '%s is in the Resources phase',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  test('UIAppFonts lists DM Sans and the icon font', () => {
    const iconFontNames = listFileNames(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      '.ttf',
    );

    expect(readPlist('ios/Lexleaf/Info.plist').UIAppFonts).toEqual([
      ...fontNames,
      ...iconFontNames,
    ]);
  });
});
