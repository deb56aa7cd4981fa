import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const loadAndPlayClip = clipName => {
  // Ambient obeys silent mode. Without mixWithOthers, Android takes audio focus
  // from other apps. On iOS, Ambient always mixes, and mixWithOthers adds a
  // Bluetooth option that is invalid for this category.
  Sound.setCategory('Ambient', Platform.OS === 'android');

  const sound = new Sound(`${clipName}.mp3`, Sound.MAIN_BUNDLE, loadError => {
    if (!loadError) {
      // iOS replays an unreleased clip when an audio interruption ends.
      sound.play(() => sound.release());
    }
  });
};

/**
 * Creates a player for the clips in assets/sounds. `playClip(clipName)` takes
 * the file name without its extension, and never throws.
 */
export const createSoundPlayer = () => ({
  playClip: clipName => {
    try {
      loadAndPlayClip(clipName);
    } catch (error) {
      console.warn(`Failed to play clip "${clipName}"`, error);
    }
  },
});
