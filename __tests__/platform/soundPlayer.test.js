import { NativeModules, Platform } from 'react-native';

// Stubs the native module only; the library's JavaScript layer runs unchanged.
const nativeSound = {
  getDirectories: () => ({ MainBundlePath: '/Lexleaf.app' }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setCategory: jest.fn(),
  prepare: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
};
NativeModules.RNSound = nativeSound;

// The library reads NativeModules.RNSound at import time.
const { createSoundPlayer } = require('../../platform/soundPlayer');

const completeLoading = loadError => {
  const [, , , onLoaded] = nativeSound.prepare.mock.lastCall;
  onLoaded(loadError);
};

const completePlayback = () => {
  const [, onEnded] = nativeSound.play.mock.lastCall;
  onEnded(true);
};

afterEach(() => {
  jest.clearAllMocks();
});

test('loads the clip from the app bundle', () => {
  createSoundPlayer().playClip('level_up');

  const [fileName] = nativeSound.prepare.mock.lastCall;
  expect(fileName).toBe(
    { ios: '/Lexleaf.app/level_up.mp3', android: 'level_up' }[Platform.OS],
  );
});

test('selects a category that mixes with audio from other apps', () => {
  createSoundPlayer().playClip('correct');

  expect(nativeSound.setCategory.mock.lastCall).toEqual(
    { ios: ['Ambient', false], android: ['Ambient', true] }[Platform.OS],
  );
});

test('plays the clip once it has loaded', () => {
  createSoundPlayer().playClip('correct');
  expect(nativeSound.play).toHaveBeenCalledTimes(0);

  completeLoading(null);

  expect(nativeSound.play).toHaveBeenCalledTimes(1);
});

test('releases the clip when playback ends', () => {
  createSoundPlayer().playClip('correct');
  completeLoading(null);
  expect(nativeSound.release).toHaveBeenCalledTimes(0);

  completePlayback();

  expect(nativeSound.release).toHaveBeenCalledTimes(1);
});

test('skips playback when the clip fails to load', () => {
  createSoundPlayer().playClip('correct');

  completeLoading({ code: -1, message: 'resource not found' });

  expect(nativeSound.play).toHaveBeenCalledTimes(0);
});

test('logs a warning instead of throwing when the native module throws', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  nativeSound.prepare.mockImplementationOnce(() => {
    throw new Error('Audio service unavailable');
  });

  createSoundPlayer().playClip('wrong');

  expect(warnSpy.mock.lastCall[0]).toBe('Failed to play clip "wrong"');
  warnSpy.mockRestore();
});
