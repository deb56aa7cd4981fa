import { useCallback } from 'react';
import { useDependencies } from './useDependencies';
import { useLearnerStore } from './useLearner';

/** Returns playSound(clipName), gated by the Sound setting. */
export const usePlaySound = () => {
  const { soundPlayer } = useDependencies();
  const store = useLearnerStore();
  return useCallback(
    clipName => {
      if (store.getState().learnerData.profile.sound) {
        soundPlayer.playClip(clipName);
      }
    },
    [soundPlayer, store],
  );
};
