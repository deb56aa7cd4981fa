// Synthesises the clips in assets/sounds. Requires `lame` on PATH.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 44100;
const ATTACK_SECONDS = 0.008;
const FADE_OUT_SECONDS = 0.12;

// A mallet-like timbre: higher harmonics are quieter and decay faster.
const HARMONICS = [
  { multiple: 1, gain: 1 },
  { multiple: 2, gain: 0.22 },
  { multiple: 4, gain: 0.06 },
];

// `notes` are MIDI note numbers, started `stepSeconds` apart.
const CLIPS = {
  correct: {
    notes: [76, 81],
    stepSeconds: 0.085,
    decaySeconds: 0.09,
    peakDb: -10,
  },
  wrong: {
    notes: [67, 64],
    stepSeconds: 0.12,
    decaySeconds: 0.08,
    peakDb: -13,
  },
  finished: {
    notes: [69, 73, 76, 81],
    stepSeconds: 0.11,
    decaySeconds: 0.16,
    peakDb: -9,
  },
  level_up: {
    notes: [69, 73, 76, 81, 83, 85, 88],
    stepSeconds: 0.085,
    decaySeconds: 0.2,
    peakDb: -9,
  },
};

/** Returns a raised-cosine ramp from 0 to 1, with `progress` capped at 1. */
const calculateRamp = progress =>
  (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;

const calculateNoteSample = (midiNote, seconds, decaySeconds) => {
  if (seconds < 0) {
    return 0;
  }
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  let sample = 0;
  for (const { multiple, gain } of HARMONICS) {
    const decay = Math.exp((-seconds * multiple) / decaySeconds);
    sample +=
      gain * decay * Math.sin(2 * Math.PI * frequency * multiple * seconds);
  }
  return sample * calculateRamp(seconds / ATTACK_SECONDS);
};

const synthesiseSamples = ({ notes, stepSeconds, decaySeconds }) => {
  const durationSeconds = (notes.length - 1) * stepSeconds + 4.5 * decaySeconds;
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE);

  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE;
    let sample = 0;
    notes.forEach((midiNote, noteIndex) => {
      sample += calculateNoteSample(
        midiNote,
        seconds - noteIndex * stepSeconds,
        decaySeconds,
      );
    });
    return (
      sample * calculateRamp((durationSeconds - seconds) / FADE_OUT_SECONDS)
    );
  });
};

/** Returns 16-bit PCM whose peak is `peakDb` relative to full scale. */
const normaliseToPcm = (samples, peakDb) => {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const gain = (32767 * 10 ** (peakDb / 20)) / peak;
  return Int16Array.from(samples, sample => Math.round(sample * gain));
};

for (const [clipName, clip] of Object.entries(CLIPS)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${clipName}.mp3`);
  execFileSync(
    'lame',
    [
      '--quiet',
      '-r',
      '-s',
      `${SAMPLE_RATE / 1000}`,
      '-m',
      'm',
      '-b',
      '96',
      '-',
      outputPath,
    ],
    { input: normaliseToPcm(synthesiseSamples(clip), clip.peakDb) },
  );
}
