// Writes the meditation sounds to assets/sounds/. iOS needs PCM for a notification's sound.
import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE_HZ, SOUND_SYNTHESIZERS } from '../sounds/synthesizeSounds';

const MAX_16_BIT_SAMPLE = 32_767;

for (const [name, synthesize] of Object.entries(SOUND_SYNTHESIZERS)) {
  const file = new WaveFile();
  const samples = synthesize().map((sample) => Math.round(sample * MAX_16_BIT_SAMPLE));
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, file.toBuffer());
}
