import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { TRACK_SECONDS } from '@/shared/domain/meditation/bellTracks';

import { SAMPLE_RATE_HZ } from '../synthesizeSounds';

const WINDOW_LENGTH = SAMPLE_RATE_HZ / 50;

function readSamples(name) {
  const file = new WaveFile(readFileSync(`assets/sounds/${name}.wav`));
  return Array.from(file.getSamples(), (sample) => sample / 32_768);
}

const getPeak = (samples) => samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);

/** A click is a step between two samples that is far above the steps around it. */
function countClicks(samples) {
  const steps = samples.slice(1).map((sample, index) => sample - samples[index]);
  let clickCount = 0;
  for (let start = 0; start < steps.length; start += WINDOW_LENGTH) {
    const window = steps.slice(start, start + WINDOW_LENGTH);
    const rms = Math.sqrt(window.reduce((sum, step) => sum + step ** 2, 0) / window.length);
    clickCount += Number(getPeak(window) > Math.max(6 * rms, 0.001));
  }
  return clickCount;
}

describe.each(['bell', 'waves'])('%s.wav', (name) => {
  const samples = readSamples(name);

  it('is audible, with 3 dB of headroom', () => {
    expect(getPeak(samples)).toBeGreaterThan(0.1);
    expect(getPeak(samples)).toBeLessThan(0.708);
  });

  it('has no click, also where it repeats', () => {
    expect(countClicks([0, ...samples.slice(1), ...samples.slice(0, WINDOW_LENGTH)])).toBe(0);
  });

  it('starts and ends at zero', () => {
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });
});

it('detects a click', () => {
  expect(countClicks(readSamples('bell').with(10 * SAMPLE_RATE_HZ, 0.5))).toBeGreaterThan(0);
});

it('does not clip when the bell rings over the waves', () => {
  expect(getPeak(readSamples('bell')) + getPeak(readSamples('waves'))).toBeLessThan(1);
});

it.each(['bell', 'silence'])('%s.wav is exactly one track long', (name) => {
  expect(readSamples(name)).toHaveLength(TRACK_SECONDS * SAMPLE_RATE_HZ);
});
