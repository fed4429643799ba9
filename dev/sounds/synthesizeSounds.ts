import { TRACK_SECONDS } from '@/shared/domain/meditation/bellTracks';

import { createRandom } from '../demo/random';

/** Every partial of the bell and all of the filtered noise lie far below half of this rate. */
export const SAMPLE_RATE_HZ = 16_000;

const BELL_PEAK = 0.7;
const BELL_ATTACK_SECONDS = 0.012;
const BELL_RELEASE_SECONDS = 4;
const BELL_FUNDAMENTAL_HZ = 294;

/** The modes of a singing bowl. Each is a pair of close frequencies, which beat. */
const BELL_MODES = [
  { ratio: 1, gain: 1, decaySeconds: 5.5, beatHz: 0.9 },
  { ratio: 2.77, gain: 0.55, decaySeconds: 3.4, beatHz: 2.3 },
  { ratio: 5.18, gain: 0.2, decaySeconds: 1.7, beatHz: 3.7 },
  { ratio: 8.16, gain: 0.07, decaySeconds: 0.7, beatHz: 5.1 },
];

const WAVES_PEAK = 0.2;
const WAVES_SEED = 1;
/** Each wave rises from silence and returns to it, which hides the gap that a looping player leaves. */
const WAVES = [
  { startSeconds: 0, durationSeconds: 11, gain: 0.9 },
  { startSeconds: 7.5, durationSeconds: 12, gain: 1 },
  { startSeconds: 16, durationSeconds: 11, gain: 0.75 },
];
const WAVES_SECONDS = 27;

function renderSamples(durationSeconds: number, getSample: (seconds: number) => number): number[] {
  const length = durationSeconds * SAMPLE_RATE_HZ;
  return Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE_HZ));
}

function scaleToPeak(samples: number[], peak: number): number[] {
  const maxMagnitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / maxMagnitude);
}

/** Rises from 0 to 1 as `fraction` does, with a slope of 0 at both ends. */
function getFadeGain(fraction: number): number {
  return Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, fraction))) ** 2;
}

function synthesizeBell(): number[] {
  const samples = renderSamples(TRACK_SECONDS, (seconds) => {
    const getSine = (frequencyHz: number) => Math.sin(2 * Math.PI * frequencyHz * seconds);
    const tone = BELL_MODES.reduce((sum, { ratio, gain, decaySeconds, beatHz }) => {
      const frequencyHz = ratio * BELL_FUNDAMENTAL_HZ;
      const pair = getSine(frequencyHz) + 0.45 * getSine(frequencyHz + beatHz);
      return sum + gain * Math.exp(-seconds / decaySeconds) * pair;
    }, 0);
    const attackGain = getFadeGain(seconds / BELL_ATTACK_SECONDS);
    return tone * attackGain * getFadeGain((TRACK_SECONDS - seconds) / BELL_RELEASE_SECONDS);
  });
  return scaleToPeak(samples, BELL_PEAK);
}

/** Returns the loudness of the surf, from 0 to about 1. A wave rises faster than it recedes. */
function getSwell(seconds: number): number {
  return WAVES.reduce((sum, { startSeconds, durationSeconds, gain }) => {
    const fraction = (seconds - startSeconds) / durationSeconds;
    return sum + gain * getFadeGain(fraction / 0.35) * getFadeGain((1 - fraction) / 0.65);
  }, 0);
}

/** White noise through two low-pass filters, which open as a wave breaks. */
function synthesizeWaves(): number[] {
  const random = createRandom(WAVES_SEED);
  let firstStage = 0;
  let secondStage = 0;
  const samples = renderSamples(WAVES_SECONDS, (seconds) => {
    const swell = getSwell(seconds);
    const cutoffHz = 450 + 850 * swell;
    const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
    firstStage += coefficient * (2 * random.getFraction() - 1 - firstStage);
    secondStage += coefficient * (firstStage - secondStage);
    return secondStage * Math.sqrt(swell);
  });
  return scaleToPeak(samples, WAVES_PEAK);
}

/** Each function returns mono samples from -1 to 1. The key is the name of the sound's file. */
export const SOUND_SYNTHESIZERS = {
  bell: synthesizeBell,
  silence: () => renderSamples(TRACK_SECONDS, () => 0),
  waves: synthesizeWaves,
};
