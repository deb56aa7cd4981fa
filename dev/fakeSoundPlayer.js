export const createFakeSoundPlayer = () => {
  const playedClips = [];
  return {
    playedClips,
    playClip: clipName => {
      playedClips.push(clipName);
    },
  };
};
